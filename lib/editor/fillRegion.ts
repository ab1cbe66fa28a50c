import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";

import type { Brush } from "./paintLine";
import { getSymmetricCellIndexes } from "./symmetry";

/** A scanline fill: it fills one horizontal run, then searches the rows above and below that run. */
function floodInPlace(cells: Uint16Array, width: number, startIndex: number, value: number): void {
  const target = cells[startIndex];
  if (target === value) return;

  const cellCount = cells.length;
  const pendingRanges = [{ start: startIndex, end: startIndex + 1 }];
  for (let range = pendingRanges.pop(); range; range = pendingRanges.pop()) {
    const rowStart = range.start - (range.start % width);
    const rowEnd = rowStart + width;
    for (let index = range.start, rangeEnd = range.end; index < rangeEnd; index++) {
      if (cells[index] !== target) continue;
      let runStart = index;
      while (runStart > rowStart && cells[runStart - 1] === target) runStart--;
      while (index < rowEnd && cells[index] === target) index++;
      cells.fill(value, runStart, index);
      if (rowStart > 0) pendingRanges.push({ start: runStart - width, end: index - width });
      if (rowEnd < cellCount) pendingRanges.push({ start: runStart + width, end: index + width });
    }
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
