import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';

const MAX_TITLE_SCALE = 1.4;
const LEFT_SHRINK_FACTOR = 100_000;

interface HeaderBarProps {
  title?: string;
  titleVariant?: 'title' | 'heading';
  /** One icon button. */
  left?: ReactNode;
  right?: ReactNode;
  borderless?: boolean;
}

export function HeaderBar({
  title,
  titleVariant = 'heading',
  left,
  right,
  borderless = false,
}: HeaderBarProps): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles();
  // The left side mirrors the measured right side, so that the title stays centred whatever the actions are.
  const [rightWidth, setRightWidth] = useState(sizes.touchTarget);
  return (
    <View style={[styles.bar, !borderless && styles.border]}>
      <View style={[styles.side, styles.left, { width: rightWidth }]}>{left}</View>
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            aria-level={1}
            variant={titleVariant}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, sizes, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, paddingHorizontal: spacing.xs },
  border: { borderBottomWidth: borders.thin, borderBottomColor: colors.line },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  // A long title takes the left side's spare width before it is truncated.
  left: { flexShrink: LEFT_SHRINK_FACTOR },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
}));
