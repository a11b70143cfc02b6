/** Allows for a generator, or a phone, whose clock is wrong. */
const MAX_CLOCK_SKEW_MILLISECONDS = 30 * 24 * 60 * 60 * 1000;

/** Returns the time embedded in an identifier, or null if it precedes `firstYear` or lies in the future. */
export function findCreationTime(unixMilliseconds: number, firstYear: number, now: Date): Date | null {
  const isPlausible =
    unixMilliseconds >= Date.UTC(firstYear, 0) &&
    unixMilliseconds <= now.getTime() + MAX_CLOCK_SKEW_MILLISECONDS;
  return isPlausible ? new Date(unixMilliseconds) : null;
}
