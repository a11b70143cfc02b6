import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/base/AppText';
import { TouchTarget } from '@/components/base/TouchTarget';
import { useTheme } from '@/contexts/ThemeContext';

type SwipeToDeleteProps = PropsWithChildren<{
  testID: string;
  /** Whether the row rests beside its Delete button. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
}>;

const BUTTON_WIDTH = 96;
const MAX_BUTTON_SCALE = 1.5;

/** A drag becomes a swipe after this horizontal distance, and a scroll after this vertical one. */
const ACTIVATION_DISTANCE = 14;

/** A swipe across this fraction of the screen deletes without a press. */
const FULL_SWIPE_FRACTION = 0.6;

/** A short swipe to the left uncovers a Delete button, and a long one deletes. A tap closes an open row. */
export function SwipeToDelete({
  testID,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [dragDistance, setDragDistance] = useState<number | null>(null);
  const buttonWidth = BUTTON_WIDTH * Math.min(fontScale, MAX_BUTTON_SCALE);
  const restingDistance = isOpen ? buttonWidth : 0;
  const distance = dragDistance ?? restingDistance;

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => setDragDistance(Math.max(restingDistance - translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      setDragDistance(null);
      if (!isCompleted) return;
      if (-translationX >= width * FULL_SWIPE_FRACTION) onDelete();
      else onOpenChange(restingDistance - translationX >= buttonWidth / 2);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.container} collapsable={false}>
        {distance > 0 && (
          <TouchTarget
            onPress={onDelete}
            style={[styles.button, { width: Math.max(distance, buttonWidth), backgroundColor: colors.error }]}
          >
            <AppText color="background" numberOfLines={1}>
              Delete
            </AppText>
          </TouchTarget>
        )}
        <View style={{ backgroundColor: colors.background, transform: [{ translateX: -distance }] }}>
          {children}
          {isOpen && (
            <Pressable
              accessible={false}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  button: { position: 'absolute', top: 0, right: 0, bottom: 0, alignItems: 'center' },
});
