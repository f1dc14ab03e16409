import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';
import { TONES, type Tone } from './tones';
import type { LabelledAction } from './types';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
  /** One short action, at the right. Pass longer or several buttons as `children`. */
  action?: LabelledAction;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  iconColor,
  action,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { icon: toneIcon, color } = TONES[tone];
  const isUrgent = tone === 'error' || tone === 'warning';
  useAnnouncement(isUrgent ? message : undefined);
  return (
    <Card
      role={isUrgent ? 'alert' : undefined}
      aria-live={isUrgent ? 'polite' : undefined}
      accent={isUrgent ? color : undefined}
      padded={false}
      style={styles.card}
    >
      <View style={Boolean(children) && styles.topIcon}>
        <Icon name={icon ?? toneIcon} color={iconColor ?? color} />
      </View>
      <View style={styles.body}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText variant={title ? 'caption' : 'body'} color={title ? 'muted' : 'text'}>
          {message}
        </AppText>
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {action && <InlineAction {...action} style={styles.action} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.smd },
  topIcon: { alignSelf: 'flex-start', marginTop: spacing.smd },
  body: { flex: 1, padding: spacing.smd },
  children: { gap: spacing.sm, marginTop: spacing.sm },
  action: { maxWidth: '40%', paddingRight: spacing.smd },
}));
