import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Player } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { PhotoChoice } from '../../hooks/share/usePhotoChoice';
import { MediaImage } from '../media/MediaImage';
import { SectionLabel, Touchable } from '../ui';
import { Artwork } from './Artwork';

const THUMBNAIL_SIZE = 52;

interface PhotoOptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

function PhotoOption({ label, isSelected, onSelect, children }: PhotoOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View aria-hidden style={styles.thumbnail}>
        {children}
      </View>
    </Touchable>
  );
}

interface PhotoChooserProps {
  label: string;
  player: Player;
  choice: PhotoChoice;
}

/** Renders nothing when there is no photo to choose. */
export function PhotoChooser({ label, player, choice }: PhotoChooserProps): ReactElement | null {
  const { t } = useTranslation('share');
  const { formatMediumDate } = useFormatters();
  const styles = useStyles();
  const { options, photo, selectPhoto } = choice;
  if (options.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      <ScrollView horizontal role="radiogroup" aria-label={label} showsHorizontalScrollIndicator={false}>
        <PhotoOption label={t('photo.none')} isSelected={photo === null} onSelect={() => selectPhoto(null)}>
          <Artwork player={player} photoUri={null} size={THUMBNAIL_SIZE} />
        </PhotoOption>
        {options.map(({ id, date }, index) => (
          <PhotoOption
            key={id}
            label={t('photo.option', { position: index + 1, date: formatMediumDate(date) })}
            isSelected={id === photo?.id}
            onSelect={() => selectPhoto(id)}
          >
            <MediaImage mediaId={id} style={styles.thumbnail} />
          </PhotoOption>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  section: { gap: spacing.sm },
  option: { padding: spacing.xxs, borderRadius: radii.card, borderWidth: borders.thick, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.picture, overflow: 'hidden' },
}));
