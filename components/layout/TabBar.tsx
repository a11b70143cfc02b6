import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/base/Icon';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/utils/theme';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'manage-search' },
  { routeName: 'history', label: 'History', icon: 'history' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }, index) => (
        <TouchTarget
          key={routeName}
          role="tab"
          aria-label={label}
          // iOS has no trait for the tab role, so VoiceOver would read only the label.
          accessibilityHint={Platform.select({ ios: `Tab ${index + 1} of ${TABS.length}` })}
          aria-selected={routeName === selectedRouteName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.tab}
        >
          <Icon name={icon} size="large" color={routeName === selectedRouteName ? 'text' : 'inactive'} />
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  tab: { paddingHorizontal: SPACING.screenMargin, paddingVertical: 14 },
});
