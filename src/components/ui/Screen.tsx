import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/createStyles';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the status bar, header and content, such as a `HeroBackdrop`. It scrolls with the content. */
  backdrop?: ReactNode;
  /** Pass false for a screen that holds its own list or never scrolls. Its content is then unpadded. */
  scroll?: boolean;
  /** Lets a keyboard focus and scroll content that has no control of its own. */
  textOnly?: boolean;
  onRefresh?: RefreshHandler;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  scroll = true,
  textOnly = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(Math.max(0, event.contentOffset.y));
  });
  const backdropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollOffset.get() }] }));

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {backdrop ? <Animated.View style={[styles.backdrop, backdropStyle]}>{backdrop}</Animated.View> : null}
      <View role="main" style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        {header}
        {scroll ? (
          <Animated.ScrollView
            onScroll={backdrop ? trackScroll : undefined}
            tabIndex={textOnly ? 0 : undefined}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </Animated.ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ borders, colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: { position: 'absolute', inset: 0 },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderTopWidth: borders.thin,
    borderTopColor: colors.line,
  },
}));
