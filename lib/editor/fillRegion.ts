import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";

import type { Brush } from "./paintLine";
import { getSymmetricCellIndexes } from "./symmetry";

function floodInPlace(cells: Uint16Array, width: number, startIndex: number, value: number): void {
  const target = cells[startIndex];
  if (target === value) return;

  const pendingIndexes: number[] = [];
  const visitCell = (index: number): void => {
    // An index above or below the grid reads as undefined, which never equals `target`.
    if (cells[index] !== target) return;
    cells[index] = value;
    pendingIndexes.push(index);
  };

  visitCell(startIndex);
  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    const column = index % width;
    if (column > 0) visitCell(index - 1);
    if (column < width - 1) visitCell(index + 1);
    visitCell(index - width);
    visitCell(index + width);
  }
}

/** Returns the cells after a 4-neighbor flood fill from `start` and from its mirror images. */
export function fillRegion(grid: Grid, start: CellPosition, brush: Brush): Uint16Array {
  const cells = grid.cells.slice();
  for (const startIndex of getSymmetricCellIndexes(grid, start, brush.symmetry)) {
    floodInPlace(cells, grid.width, startIndex, brush.value);
  }
  return cells;
}
