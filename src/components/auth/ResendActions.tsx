import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, Notice, Row } from '../ui';

interface ResendActionsProps {
  /** Shown once the mail has been sent again. */
  confirmation?: string;
  onChangeAddress: () => void;
  /** The resend button. */
  children: ReactNode;
}

export function ResendActions({ confirmation, onChangeAddress, children }: ResendActionsProps): ReactElement {
  const { t } = useTranslation('auth');
  useAnnouncement(confirmation);
  return (
    <>
      <Row justify="center" wrap>
        {children}
        <Button label={t('changeAddress')} variant="text" onPress={onChangeAddress} />
      </Row>
      <View aria-live="polite">{confirmation ? <Notice tone="success" message={confirmation} /> : null}</View>
    </>
  );
}
