import { isDoubleTap } from '@/utils/doubleTap';

test.each([undefined, 0])('two quick presses with the coordinates %s are not a double tap', (coordinate) => {
  const position = { x: coordinate, y: coordinate };

  expect(isDoubleTap({ time: 0, ...position }, { time: 50, ...position })).toBe(false);
});
