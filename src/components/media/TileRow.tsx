import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '../ui';

export const TILES_PER_ROW = 3;

interface TileRowProps<Value> {
  /** The first `columnCount` are shown. */
  values: readonly Value[];
  columnCount?: number;
  renderTile: (value: Value, index: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Equal columns. They are keyed by index, so that a recycled row reuses its tiles. */
export function TileRow<Value>({
  values,
  columnCount = TILES_PER_ROW,
  renderTile,
  style,
}: TileRowProps<Value>): ReactElement {
  return (
    <Row gap="xs" align="flex-start" style={style}>
      {Array.from({ length: columnCount }, (_, index) => {
        const value = values[index];
        return (
          <View key={index} style={styles.column}>
            {value !== undefined && renderTile(value, index)}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
