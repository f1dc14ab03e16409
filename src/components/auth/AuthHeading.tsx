import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText, Icon, type IconName } from '../ui';

interface AuthHeadingProps {
  icon: IconName;
  title: string;
  message: string;
  /** Emphasised under the message, such as an address. */
  detail?: string;
}

export function AuthHeading({ icon, title, message, detail }: AuthHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Icon name={icon} size="xl" color="primary" />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {detail ? (
        <AppText variant="bodyStrong" align="center" selectable style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  detail: { alignSelf: 'stretch' },
}));
