import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGameMedia } from '../../hooks/media/useGameMedia';
import { useCanUpload } from '../../hooks/media/useUploads';
import { AppText, Button, SectionLabel } from '../ui';
import { AttachmentStrip } from './AttachmentStrip';

/** The section is not a recycling list, so a game with many items shows its tiles a page at a time. */
const TILES_PER_PAGE = 12;

interface GameMediaSectionProps {
  game: Game;
}

export function GameMediaSection({ game }: GameMediaSectionProps): ReactElement {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const items = useGameMedia(game.id);
  const canUpload = useCanUpload();
  const [shownCount, setShownCount] = useState(TILES_PER_PAGE);
  const addAction = { label: t('add'), onPress: () => navigation.navigate('MediaUpload', { gameId: game.id }) };

  return (
    <View style={styles.section}>
      <SectionLabel label={t('attachments.label')} action={canUpload ? addAction : undefined} />
      <AttachmentStrip mediaIds={items.slice(0, shownCount).map((item) => item.id)} query={{ gameId: game.id }} />
      {items.length > shownCount && (
        <Button variant="text" label={t('game.showMore')} onPress={() => setShownCount(shownCount + TILES_PER_PAGE)} />
      )}
      {(items.length === 0 || !canUpload) && (
        <AppText color="muted">{t(canUpload ? 'game.empty' : 'unavailable.title')}</AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { gap: spacing.sm } }));
