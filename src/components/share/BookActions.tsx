import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { useBookSharing } from '../../hooks/share/useBookSharing';
import type { BookRequest } from '../../services/book/loadBook';
import { AppText, Button, ProgressBar, Row } from '../ui';

interface BookActionsProps {
  request: BookRequest;
}

export function BookActions({ request }: BookActionsProps): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const styles = useStyles();
  const { status, shareBook, previewBook, cancelLoading } = useBookSharing(request);
  const isBusy = status.phase !== 'idle';

  return (
    <>
      {isBusy && <ProgressBar label={t('book.preparing')} progress={status.progress} />}
      {previewBook === null && (
        <AppText variant="caption" color="muted" align="center">
          {t('book.browserHint')}
        </AppText>
      )}
      <Row align="stretch">
        {status.phase === 'loading' && (
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={cancelLoading}
            style={styles.button}
          />
        )}
        {status.phase !== 'loading' && previewBook !== null && (
          <Button
            variant="secondary"
            label={t('book.preview')}
            disabled={isBusy}
            onPress={previewBook}
            style={styles.button}
          />
        )}
        <Button
          label={t('book.sharePdf')}
          icon="share-outline"
          loading={isBusy}
          onPress={shareBook}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(() => ({
  button: { flex: 1 },
}));
