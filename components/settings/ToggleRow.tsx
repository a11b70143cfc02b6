import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/utils/theme';

type ToggleRowProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

const DOT_SIZE = 12;
const STROKE_WIDTH = 2;

/** A switch drawn as a line and a dot: filled at the right when on, hollow at the left when off. */
export function ToggleRow({ label, isOn, onChange }: ToggleRowProps): ReactElement {
  const color = useTheme().colors.text;
  return (
    <TouchTarget role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <View style={[styles.toggle, { flexDirection: isOn ? 'row' : 'row-reverse' }]}>
        <View style={[styles.line, { backgroundColor: color }]} />
        <View style={[styles.dot, { borderColor: color }, isOn && { backgroundColor: color }]} />
      </View>
      <AppText size="row" style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 12 },
  toggle: { alignItems: 'center' },
  line: { width: SPACING.medium, height: STROKE_WIDTH },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: STROKE_WIDTH },
  label: { flex: 1 },
});
