import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/ui';
import { createStyles } from '../hooks/createStyles';
import type { TabName } from '../types/navigation';
import { TABS } from './routes/tabs';

const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = TABS[route.name as TabName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';

          function selectTab(): void {
            // The selected tab's stack pops to its root on this event.
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
          }

          return (
            <Touchable key={route.key} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
              <Icon name={isSelected ? tab.activeIcon : tab.icon} size="lg" color={color} />
              <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {t(tab.labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, sizes, spacing }) => ({
  bar: { borderTopWidth: borders.thin, borderTopColor: colors.line, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', height: sizes.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
