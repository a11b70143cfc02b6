import type { GrayImage } from './grayImage';

export const CELL_SIZE = 8;

/**
 * Sums over the edges in an area, each weighted by its squared gradient. Edge angles are doubled, so that the
 * two sides of a bar add up, and quadrupled, so that the four sides of a square add up.
 */
export type EdgeSums = { energy: number; cos2: number; sin2: number; cos4: number; sin4: number };

export type EdgeCell = EdgeSums & { column: number; row: number };

/** `cells` is in row order, with null for a cell that has no edge. */
export type EdgeGrid = { columnCount: number; cells: (EdgeCell | null)[] };

/** A central difference spans two pixels, so sampling every second pixel misses no edge. */
const SAMPLE_STEP = 2;
/** The smallest luminance difference that counts as an edge; sensor noise stays below it. */
const MIN_EDGE_CONTRAST = 32;

function measureCell({ width, height, pixels }: GrayImage, column: number, row: number): EdgeCell | null {
  const cell = { column, row, energy: 0, cos2: 0, sin2: 0, cos4: 0, sin4: 0 };
  const endX = Math.min((column + 1) * CELL_SIZE, width - 1);
  const endY = Math.min((row + 1) * CELL_SIZE, height - 1);
  for (let y = row * CELL_SIZE + 1; y < endY; y += SAMPLE_STEP) {
    for (let x = column * CELL_SIZE + 1; x < endX; x += SAMPLE_STEP) {
      const index = y * width + x;
      const horizontal = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
      const vertical = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      if (horizontal * horizontal + vertical * vertical < MIN_EDGE_CONTRAST * MIN_EDGE_CONTRAST) continue;

      // The Scharr operator, whose angle is accurate in every direction.
      const diagonal = (pixels[index + width + 1] ?? 0) - (pixels[index - width - 1] ?? 0);
      const antidiagonal = (pixels[index - width + 1] ?? 0) - (pixels[index + width - 1] ?? 0);
      const gradientX = 10 * horizontal + 3 * (diagonal + antidiagonal);
      const gradientY = 10 * vertical + 3 * (diagonal - antidiagonal);
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy === 0) continue;

      const cos2 = gradientX * gradientX - gradientY * gradientY;
      const sin2 = 2 * gradientX * gradientY;
      cell.energy += energy;
      cell.cos2 += cos2;
      cell.sin2 += sin2;
      cell.cos4 += (cos2 * cos2 - sin2 * sin2) / energy;
      cell.sin4 += (2 * cos2 * sin2) / energy;
    }
  }
  return cell.energy > 0 ? cell : null;
}

/** Divides `image` into square cells and measures the strength and direction of the edges in each. */
export function measureEdges(image: GrayImage): EdgeGrid {
  const columnCount = Math.ceil(image.width / CELL_SIZE);
  const rowCount = Math.ceil(image.height / CELL_SIZE);
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) =>
    measureCell(image, index % columnCount, Math.floor(index / columnCount)),
  );
  return { columnCount, cells };
}

export function sumEdges(cells: EdgeCell[]): EdgeSums {
  const sums = { energy: 0, cos2: 0, sin2: 0, cos4: 0, sin4: 0 };
  for (const cell of cells) {
    sums.energy += cell.energy;
    sums.cos2 += cell.cos2;
    sums.sin2 += cell.sin2;
    sums.cos4 += cell.cos4;
    sums.sin4 += cell.sin4;
  }
  return sums;
}

/** Groups the cells with at least `minEnergy` that are connected by steps of at most `maxDistance` cells. */
export function groupCells(grid: EdgeGrid, minEnergy: number, maxDistance: number): EdgeCell[][] {
  const { columnCount } = grid;
  const ungroupedCells = grid.cells.map((cell) => (cell && cell.energy >= minEnergy ? cell : null));
  const groups: EdgeCell[][] = [];
  ungroupedCells.forEach((firstCell, firstIndex) => {
    if (!firstCell) return;
    const group = [firstCell];
    ungroupedCells[firstIndex] = null;
    // The loop also visits the cells that it appends.
    for (const { column, row } of group) {
      const firstColumn = Math.max(0, column - maxDistance);
      const lastColumn = Math.min(columnCount - 1, column + maxDistance);
      for (let nearRow = Math.max(0, row - maxDistance); nearRow <= row + maxDistance; nearRow += 1) {
        for (let nearColumn = firstColumn; nearColumn <= lastColumn; nearColumn += 1) {
          const neighbor = ungroupedCells[nearRow * columnCount + nearColumn];
          if (!neighbor) continue;
          group.push(neighbor);
          ungroupedCells[nearRow * columnCount + nearColumn] = null;
        }
      }
    }
    groups.push(group);
  });
  return groups;
}
