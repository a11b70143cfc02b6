import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/utils/theme';

/** Says whether a card offers a network lookup. */
export function NetworkBadge({ hasLookups }: { hasLookups: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: hasLookups ? colors.text : colors.inactive }]}>
      <AppText size="label" color={hasLookups ? 'text' : 'secondary'}>
        {hasLookups ? 'network' : 'offline'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: SPACING.large, paddingHorizontal: SPACING.small },
});
