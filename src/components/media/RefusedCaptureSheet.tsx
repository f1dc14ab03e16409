import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusedCaptureActions } from '../../hooks/media/useCaptures';
import type { RefusedCapture } from '../../stores/media/mediaState';
import { AppText, BottomSheet, Button, Notice } from '../ui';
import { RefusalNotice } from './RefusalNotice';

interface RefusedCaptureSheetProps {
  capture: RefusedCapture;
}

/** Every way of closing it asks first, because closing it deletes the only copy. */
export function RefusedCaptureSheet({ capture }: RefusedCaptureSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { saveStatus, isCopyShared, saveCopy, keepWaiting, discardCapture } = useRefusedCaptureActions(capture);
  const footer = (
    <>
      <Button
        icon="share-outline"
        label={t('capture.saveElsewhere')}
        loading={saveStatus === 'pending'}
        onPress={saveCopy}
      />
      {capture.refusal.reason === 'storageFull' && (
        <Button variant="secondary" label={t('capture.keepWaiting')} onPress={keepWaiting} />
      )}
      <Button variant="text" color="error" label={t('common:actions.delete')} onPress={discardCapture} />
    </>
  );

  return (
    <BottomSheet
      visible
      title={t(`capture.refusedTitle.${capture.kind}`)}
      footer={footer}
      isCovered={saveStatus === 'pending'}
      onClose={discardCapture}
    >
      <RefusalNotice fileName={t(`kinds.${capture.kind}`)} refusal={capture.refusal} />
      <AppText>{t(isCopyShared ? 'capture.copyShared' : 'capture.onlyCopy')}</AppText>
      {saveStatus === 'error' && <Notice tone="error" message={t('viewer.shareFailed')} />}
    </BottomSheet>
  );
}
