import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { MIN_TOUCH_SIZE } from '@/utils/theme';

type TouchTargetProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** The base of every control: a button role, the minimum touch size, a haptic tap and a pressed state. */
export function TouchTarget({ style, onPress, ...props }: TouchTargetProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playTap();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
