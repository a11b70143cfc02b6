import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/utils/theme';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

type BlockButtonProps = {
  label: string;
  size: 'action' | 'headline';
  /** An icon or text at the right, in the `background` color. */
  accessory: ReactNode;
  disabled?: boolean;
  onPress: () => void;
};

const VERTICAL_PADDINGS = { action: 32, headline: 18 };

/** The inverted block for a screen's main action. */
export function BlockButton({ label, size, accessory, disabled, onPress }: BlockButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchTarget
      disabled={disabled}
      onPress={onPress}
      style={[styles.block, { backgroundColor: colors.text, paddingVertical: VERTICAL_PADDINGS[size] }]}
    >
      <AppText size={size} color="background" style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.large },
  label: { flex: 1 },
});
