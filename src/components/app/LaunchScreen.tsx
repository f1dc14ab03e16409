import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { Logo } from '../brand/Logo';

/** Equals the splash screen's `imageWidth` in app.config.js, so that the logo does not move at the handover. */
const LOGO_SIZE = 120;

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.page}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
