import { isInsideGrid, type CellPosition } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";

import { getSymmetricCellIndexes, type Symmetry } from "./symmetry";

/** `value` is a palette index or `EMPTY_CELL`. */
export type Brush = { value: number; symmetry: Symmetry };

/**
 * Paints an unbroken line into `draft`, in place, so that a step's cost does not depend on the
 * grid's size. Either end may lie outside the grid. Returns whether a cell changed.
 */
export function paintLine(
  draft: Grid,
  from: CellPosition,
  to: CellPosition,
  brush: Brush,
): boolean {
  const columnSpan = to.column - from.column;
  const rowSpan = to.row - from.row;
  const stepCount = Math.max(Math.abs(columnSpan), Math.abs(rowSpan), 1);
  let hasChanged = false;

  for (let step = 0; step <= stepCount; step++) {
    const cell = {
      column: from.column + Math.round((columnSpan * step) / stepCount),
      row: from.row + Math.round((rowSpan * step) / stepCount),
    };
    if (!isInsideGrid(draft, cell)) continue;
    for (const cellIndex of getSymmetricCellIndexes(draft, cell, brush.symmetry)) {
      hasChanged ||= draft.cells[cellIndex] !== brush.value;
      draft.cells[cellIndex] = brush.value;
    }
  }
  return hasChanged;
}
