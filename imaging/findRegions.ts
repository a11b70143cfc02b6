import { CELL_SIZE, type EdgeCell, groupCells, measureEdges, sumEdges } from './edgeGrid';
import type { GrayImage } from './grayImage';
import type { Region } from './region';

/**
 * The first grouping separates a code from a textured background, the second finds a faint code, and the
 * third joins the bars of a large one. `minEnergyRatio` is relative to the strongest cell.
 */
const GROUPINGS = [
  { minEnergyRatio: 0.2, maxDistance: 1 },
  { minEnergyRatio: 0.01, maxDistance: 1 },
  { minEnergyRatio: 0.05, maxDistance: 4 },
];
const MAX_REGIONS_PER_GROUPING = 8;
const MIN_CELL_COUNT = 12;
const MIN_SIDE_LENGTH = 3 * CELL_SIZE;
/** The share of a region that has edges. An outline, such as that of a label, stays below it. */
const MIN_DENSITY = 0.25;
/** The share of edges on one rectangular grid. Foliage, fabric and most text stay below it. */
const MIN_GRID_COHERENCE = 0.3;
/** The share of edges in one direction. A two-dimensional code stays below it. */
const MIN_BAR_COHERENCE = 0.35;

type Candidate = { region: Region; score: number };

/** Returns the middle and length of `cells` along the unit vector (`directionX`, `directionY`). */
function projectCells(cells: EdgeCell[], directionX: number, directionY: number): [number, number] {
  let start = Infinity;
  let end = -Infinity;
  for (const { column, row } of cells) {
    const position = ((column + 0.5) * directionX + (row + 0.5) * directionY) * CELL_SIZE;
    if (position < start) start = position;
    if (position > end) end = position;
  }
  return [(start + end) / 2, end - start + CELL_SIZE];
}

function createCandidate(cells: EdgeCell[]): Candidate | null {
  if (cells.length < MIN_CELL_COUNT) return null;
  const { energy, cos2, sin2, cos4, sin4 } = sumEdges(cells);
  const gridCoherence = Math.hypot(cos4, sin4) / energy;
  if (gridCoherence < MIN_GRID_COHERENCE) return null;

  const hasBars = Math.hypot(cos2, sin2) / energy >= MIN_BAR_COHERENCE;
  const angle = hasBars ? Math.atan2(sin2, cos2) / 2 : Math.atan2(sin4, cos4) / 4;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [middleAlong, width] = projectCells(cells, cos, sin);
  const [middleAcross, height] = projectCells(cells, -sin, cos);
  const density = (cells.length * CELL_SIZE ** 2) / (width * height);
  if (Math.min(width, height) < MIN_SIDE_LENGTH || density < MIN_DENSITY) return null;

  const centerX = middleAlong * cos - middleAcross * sin;
  const centerY = middleAlong * sin + middleAcross * cos;
  return {
    region: { centerX, centerY, width, height, angle, hasBars },
    score: gridCoherence ** 2 * density * Math.sqrt(cells.length),
  };
}

function isSameRegion(first: Region, second: Region): boolean {
  const keys = ['centerX', 'centerY', 'width', 'height'] as const;
  return keys.every((key) => Math.abs(first[key] - second[key]) <= CELL_SIZE);
}

/** Returns the areas of `image` that are dense with parallel or perpendicular edges, as a barcode is. */
export function findRegions(image: GrayImage): Region[] {
  const grid = measureEdges(image);
  const maxEnergy = grid.cells.reduce((energy, cell) => Math.max(energy, cell?.energy ?? 0), 0);
  const regions = GROUPINGS.flatMap(({ minEnergyRatio, maxDistance }) =>
    groupCells(grid, maxEnergy * minEnergyRatio, maxDistance)
      .flatMap((cells) => createCandidate(cells) ?? [])
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_REGIONS_PER_GROUPING)
      .map(({ region }) => region),
  );
  return regions.filter(
    (region, index) => regions.findIndex((other) => isSameRegion(region, other)) === index,
  );
}
