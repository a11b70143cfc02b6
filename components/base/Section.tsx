import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** Content below a thin divider. */
export function Section({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.section, { borderTopColor: colors.divider }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { borderTopWidth: 1 },
});
