/** The smallest contrast between a space and a bar, as a share of the line's whole range and in luminance. */
const MIN_CONTRAST_RATIO = 0.14;
const MIN_CONTRAST = 10;

/** Returns the indexes of the alternating light and dark extremes of `line`, starting with a light one. */
function findExtremes(line: Uint8ClampedArray): number[] {
  const range = Math.max(...line) - Math.min(...line);
  const minContrast = Math.max(MIN_CONTRAST, range * MIN_CONTRAST_RATIO);
  const extremes: number[] = [];
  let extremeIndex = 0;
  for (let index = 1; index < line.length; index += 1) {
    const direction = extremes.length % 2 === 0 ? 1 : -1;
    const change = ((line[index] ?? 0) - (line[extremeIndex] ?? 0)) * direction;
    if (change < -minContrast) extremes.push(extremeIndex);
    if (change >= 0 || change < -minContrast) extremeIndex = index;
  }
  return [...extremes, extremeIndex];
}

/**
 * Returns the widths of the alternating spaces and bars along `line`, starting with a space. Each edge lies
 * halfway between the extremes beside it, so a blurred narrow bar survives where one threshold would lose it.
 */
export function measureRuns(line: Uint8ClampedArray): number[] {
  const extremes = findExtremes(line);
  const runs: number[] = [];
  let runStart = 0;
  for (let index = 1; index < extremes.length; index += 1) {
    const [start = 0, end = 0] = [extremes[index - 1], extremes[index]];
    const threshold = ((line[start] ?? 0) + (line[end] ?? 0)) / 2;
    const isLight = (position: number): boolean => (line[position] ?? 0) > threshold;
    const isSpace = index % 2 === 1;
    let edge = start + 1;
    while (edge < end && isLight(edge) === isSpace) edge += 1;
    runs.push(edge - runStart);
    runStart = edge;
  }
  return [...runs, line.length - runStart];
}
