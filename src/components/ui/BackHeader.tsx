import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title?: string;
  right?: ReactNode;
  borderless?: boolean;
}

export function BackHeader(props: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      left={<IconButton icon="arrow-back" label={t('actions.back')} onPress={() => navigation.goBack()} />}
    />
  );
}
