import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface FormHeaderProps {
  title: string;
  /** Omit it when the form has its own submit button. */
  onSave?: () => void;
  saveLabel?: string;
  saveDisabled?: boolean;
}

export function FormHeader({ title, onSave, saveLabel, saveDisabled }: FormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      title={title}
      left={<IconButton icon="close" label={t('actions.close')} onPress={() => navigation.goBack()} />}
      right={
        onSave && (
          <Button variant="text" label={saveLabel ?? t('actions.save')} onPress={onSave} disabled={saveDisabled} />
        )
      }
    />
  );
}
