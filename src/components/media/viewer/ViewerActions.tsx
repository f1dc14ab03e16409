import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../../../domain/records';
import { createStyles } from '../../../hooks/createStyles';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMediaActions } from '../../../hooks/media/useMediaActions';
import { useMediaSharing } from '../../../hooks/media/useMediaSharing';
import { IconButton, Row } from '../../ui';

interface ViewerActionsProps {
  item: MediaItem;
  /** Omit each at its end of the list. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function ViewerActions({ item, onPrevious, onNext }: ViewerActionsProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { deleteItem } = useMediaActions();
  const { shareItem, isSharing } = useMediaSharing();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.bar}>
      <IconButton icon="chevron-back" label={t('viewer.previous')} disabled={!onPrevious} onPress={onPrevious} />
      <IconButton
        icon={isSharing ? 'hourglass-outline' : 'share-outline'}
        label={t('common:actions.share')}
        aria-busy={isSharing}
        onPress={isSharing ? undefined : () => shareItem(item)}
      />
      <IconButton
        icon="create-outline"
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('MediaEdit', { mediaId: item.id })}
      />
      <IconButton icon="trash-outline" label={t('common:actions.delete')} onPress={() => deleteItem(item)} />
      <IconButton icon="chevron-forward" label={t('viewer.next')} disabled={!onNext} onPress={onNext} />
    </Row>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  bar: { padding: spacing.xs, borderTopWidth: borders.thin, borderTopColor: colors.line },
}));
