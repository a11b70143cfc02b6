/** Positions are fractions of the timeline's width. */
type TimelineLayout = {
  phase: 'before' | 'during' | 'after';
  startPosition: number;
  endPosition: number;
  nowPosition: number;
};

/** The middle mark keeps this distance from both ends, so that the three labels never overlap. */
const MIN_MARK_DISTANCE = 0.35;

function getMiddlePosition(first: number | null, middle: number, last: number): number {
  const position = first === null || last <= first ? 0.5 : (middle - first) / (last - first);
  return Math.min(Math.max(position, MIN_MARK_DISTANCE), 1 - MIN_MARK_DISTANCE);
}

/** Positions a period and the present on one line. `start` is null for a period with no known start. */
export function layOutTimeline(start: number | null, end: number, now: number): TimelineLayout {
  if (now >= end)
    return {
      phase: 'after',
      startPosition: 0,
      endPosition: getMiddlePosition(start, end, now),
      nowPosition: 1,
    };
  if (start !== null && now < start) {
    return {
      phase: 'before',
      nowPosition: 0,
      startPosition: getMiddlePosition(now, start, end),
      endPosition: 1,
    };
  }
  return {
    phase: 'during',
    startPosition: 0,
    nowPosition: getMiddlePosition(start, now, end),
    endPosition: 1,
  };
}
