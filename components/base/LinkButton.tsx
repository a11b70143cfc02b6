import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextSize } from '@/utils/theme';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

type LinkButtonProps = { label: string; accessibilityLabel?: string; size?: TextSize; onPress: () => void };

/** A small underlined action beside other content. */
export function LinkButton({
  label,
  accessibilityLabel,
  size = 'label',
  onPress,
}: LinkButtonProps): ReactElement {
  return (
    <TouchTarget aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText size={size} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  label: { textDecorationLine: 'underline' },
});
