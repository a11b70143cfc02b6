/** `time` is in milliseconds. The coordinates are absent if a screen reader or a keyboard made the press. */
export type Tap = { time: number; x: number; y: number };

export const DOUBLE_TAP_MILLISECONDS = 300;

const MAX_DOUBLE_TAP_DISTANCE = 24;

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.time - first.time < DOUBLE_TAP_MILLISECONDS &&
    Math.hypot(second.x - first.x, second.y - first.y) < MAX_DOUBLE_TAP_DISTANCE
  );
}
