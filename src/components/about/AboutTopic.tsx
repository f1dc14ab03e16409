import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { AppText, Icon, Row } from '../ui';
import type { IconName } from '../ui/Icon';

interface AboutTopicProps {
  icon: IconName;
  title: string;
  text: string;
}

export function AboutTopic({ icon, title, text }: AboutTopicProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start" gap="smd">
      <Icon name={icon} color="primary" />
      <View style={styles.body}>
        <AppText role="heading" aria-level={2} variant="bodyStrong">
          {title}
        </AppText>
        <AppText color="muted">{text}</AppText>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { flex: 1, gap: spacing.xxs },
}));
