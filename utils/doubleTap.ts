/** `time` is in milliseconds. A press from a screen reader or a keyboard has absent or zero coordinates. */
export type Tap = { time: number; x: number; y: number };

export const DOUBLE_TAP_MILLISECONDS = 300;

const MAX_DOUBLE_TAP_DISTANCE = 24;

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const hasCoordinates = second.x > 0 || second.y > 0;
  return (
    hasCoordinates &&
    second.time - first.time < DOUBLE_TAP_MILLISECONDS &&
    Math.hypot(second.x - first.x, second.y - first.y) < MAX_DOUBLE_TAP_DISTANCE
  );
}
