import type { ReactElement } from 'react';
import { createStyles } from '../../hooks/createStyles';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { AppText, Icon, Row, MAX_COLUMN_FONT_SCALE } from '../ui';
import { SYNC_STATUS_APPEARANCES } from './statusAppearance';

/** One line of constant height in every state, so that nothing moves when the state changes. */
export function SyncStatusLine(): ReactElement {
  const styles = useStyles();
  const { kind, label } = useSyncStatus();
  const { icon, color } = SYNC_STATUS_APPEARANCES[kind];
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size="sm" color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        style={styles.shrink}
      >
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({ shrink: { flexShrink: 1 } }));
