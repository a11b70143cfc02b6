import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/utils/theme';

type TitleBarProps = { title: string; left: ReactNode; right: ReactNode };

export function TitleBar({ title, left, right }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.side, styles.left]}>{left}</View>
      <AppText role="heading" size="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: SPACING.tiny },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
