import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { UploadState } from '../../hooks/media/useUploads';
import { AppText, Icon, ProgressBar, Row } from '../ui';
import { UPLOAD_STATUS_APPEARANCES } from './statusAppearance';

interface UploadStatusLineProps {
  name: string;
  state: UploadState;
}

export function UploadStatusLine({ name, state: { status, progress } }: UploadStatusLineProps): ReactElement {
  const { t } = useTranslation('media');
  const { formatPercent } = useFormatters();
  if (status === 'uploading') {
    return (
      <Row>
        <View style={styles.fill}>
          <ProgressBar label={t('upload.progress', { name })} progress={progress} />
        </View>
        <AppText variant="figureXs" color="muted" aria-hidden>
          {formatPercent(progress)}
        </AppText>
      </Row>
    );
  }

  const { icon, color } = UPLOAD_STATUS_APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="caption" color={color} style={styles.fill}>
        {t(`status.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
