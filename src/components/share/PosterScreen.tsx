import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import type { PhotoChoice } from '../../hooks/share/usePhotoChoice';
import { usePosterSharing } from '../../hooks/share/usePosterSharing';
import { useSquarePhotoUri } from '../../hooks/share/useSquarePhotoUri';
import { Button, FormHeader, Notice, Row, Screen, type LabelledAction } from '../ui';
import { PhotoChooser } from './PhotoChooser';
import { Poster } from './Poster';
import { describePoster, type PosterContent } from './posterContent';
import { calculateCaptureWidth, POSTER_ASPECT_RATIO } from './posterStyles';

/** Leaves the start of the options in view below the preview. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.54;

interface PosterScreenProps {
  title: string;
  content: PosterContent;
  photoChoice: PhotoChoice;
  bookAction?: LabelledAction;
  /** The options below the photo chooser. */
  children: ReactNode;
}

export function PosterScreen({ title, content, photoChoice, bookAction, children }: PosterScreenProps): ReactElement {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const { posterRef, isSharing, shareImage } = usePosterSharing();
  const photoUri = useSquarePhotoUri(photoChoice.photo);
  const previewWidth = Math.floor(
    Math.min(availableWidth, windowHeight * MAX_PREVIEW_HEIGHT_RATIO * POSTER_ASPECT_RATIO),
  );

  const footer = (
    <Row align="stretch">
      {bookAction && <Button {...bookAction} variant="secondary" icon="book-outline" style={styles.fill} />}
      <Button
        label={t('shareImage')}
        icon="share-outline"
        loading={isSharing}
        disabled={photoUri === undefined}
        onPress={() => shareImage(content.fileBaseName)}
        style={styles.fill}
      />
    </Row>
  );

  return (
    <View style={styles.page}>
      {/* The captured copy lies behind the screen, at the width that gives every device the same image size. */}
      <View ref={posterRef} collapsable={false} style={styles.captureTarget}>
        <Poster content={content} photoUri={photoUri ?? null} width={calculateCaptureWidth(PixelRatio.get())} />
      </View>
      <Screen header={<FormHeader title={title} />} footer={footer}>
        <View
          accessible
          role="img"
          aria-label={t('previewLabel', { description: describePoster(content) })}
          onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
          style={styles.preview}
        >
          {previewWidth > 0 && (
            <View style={styles.frame}>
              <Poster content={content} photoUri={photoUri ?? null} width={previewWidth} />
            </View>
          )}
        </View>
        {photoChoice.photo !== null && photoUri === null && <Notice tone="warning" message={t('photo.missing')} />}
        <PhotoChooser label={t('photo.label')} player={content.player} choice={photoChoice} />
        {children}
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, radii }) => ({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  captureTarget: { position: 'absolute' },
  preview: { alignItems: 'center' },
  frame: { borderRadius: radii.sheet, borderWidth: borders.thin, borderColor: colors.lineStrong, overflow: 'hidden' },
}));
