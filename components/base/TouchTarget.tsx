import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { isDoubleTap, type Tap } from '@/utils/doubleTap';
import { MIN_TOUCH_SIZE } from '@/utils/theme';

type TouchTargetProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/**
 * Shared by all controls. Screens change without animation, so the second tap of a double tap would otherwise
 * press whatever the next screen has at that position, such as a lookup button.
 */
let lastTap: Tap | null = null;

function acceptTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
  const tap = { time: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  if (lastTap !== null && isDoubleTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

/** The base of every control: a button role, the minimum touch size, a haptic tap and a pressed state. */
export function TouchTarget({ style, onPress, ...props }: TouchTargetProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptTap(event)) return;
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
