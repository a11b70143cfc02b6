import { layOutTimeline } from '@/utils/timeline';

test('puts the present inside a current period', () => {
  expect(layOutTimeline(0, 100, 40)).toEqual({
    phase: 'during',
    startPosition: 0,
    nowPosition: 0.4,
    endPosition: 1,
  });
});

test('puts the present after an expired period', () => {
  expect(layOutTimeline(0, 60, 100)).toEqual({
    phase: 'after',
    startPosition: 0,
    endPosition: 0.6,
    nowPosition: 1,
  });
});

test('puts the present before a future period', () => {
  expect(layOutTimeline(50, 100, 0)).toEqual({
    phase: 'before',
    nowPosition: 0,
    startPosition: 0.5,
    endPosition: 1,
  });
});

test('keeps a short period wide enough for its labels', () => {
  expect(layOutTimeline(0, 1, 1000).endPosition).toBe(0.35);
});
