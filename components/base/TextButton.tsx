import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/utils/theme';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

/** The approximate width of a capital letter at the `action` size. */
const ACTION_LETTER_WIDTH = 27;

/** The large action in capitals at the bottom of a full-screen message or confirmation. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { width } = useWindowDimensions();
  const fitsOnOneLine = label.length * ACTION_LETTER_WIDTH <= width - 2 * SPACING.screenMargin;
  return (
    <TouchTarget onPress={onPress} style={styles.button}>
      <AppText size={fitsOnOneLine ? 'action' : 'headline'} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.medium },
  label: { textAlign: 'center', textTransform: 'uppercase' },
});
