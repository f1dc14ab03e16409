import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MAX_ATTACHMENTS_PER_ENTRY } from '../../../domain/limits';
import type { MediaItem } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useMediaText } from '../../hooks/media/useMediaText';
import { useMediaItems } from '../../hooks/data/useRecords';
import { addAlpha } from '../../utils/color';
import { AppText, BottomSheet, Button, EmptyState, Icon, Touchable } from '../ui';
import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';
import { BADGE_ALPHA } from './TileBadge';

interface ExistingMediaSheetProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** Attaches or detaches items that the account already has. */
export function ExistingMediaSheet({ selectedIds, onChange, onClose }: ExistingMediaSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { getItemName } = useMediaText();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const items = useMediaItems();

  function renderTile(item: MediaItem): ReactElement {
    const isSelected = selectedIds.includes(item.id);
    const mark = (
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="checkmark" size="sm" color="onPrimary" />}
      </View>
    );
    return (
      <Touchable
        role="checkbox"
        aria-label={getItemName(item)}
        aria-checked={isSelected}
        disabled={!isSelected && selectedIds.length >= MAX_ATTACHMENTS_PER_ENTRY}
        onPress={() => onChange(isSelected ? selectedIds.filter((id) => id !== item.id) : [...selectedIds, item.id])}
        style={styles.tile}
      >
        <MediaThumbnail item={item} corner={mark} />
      </Touchable>
    );
  }

  const footer = (
    <>
      <AppText variant="caption" color="muted" align="center">
        {t('attachments.selectedCount', { selected: selectedIds.length, limit: MAX_ATTACHMENTS_PER_ENTRY })}
      </AppText>
      <Button label={t('common:actions.done')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet visible title={t('source.uploads')} scroll={false} footer={footer} onClose={onClose}>
      <View style={[styles.grid, { height }]}>
        <MediaGrid
          items={items}
          renderTile={renderTile}
          empty={<EmptyState icon="images-outline" title={t('empty.title')} />}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ borders, colors, iconSizes, radii }) => ({
  grid: { flexShrink: 1 },
  tile: { outlineOffset: 0 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radii.full,
    borderWidth: borders.thick,
    borderColor: colors.onMedia,
    backgroundColor: addAlpha(colors.media, BADGE_ALPHA / 2),
  },
  selectedMark: { backgroundColor: colors.primary },
}));
