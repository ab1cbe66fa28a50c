import { getCellPosition } from "@/lib/pattern/cellPosition";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";
import { replaceColor } from "@/lib/pattern/transformGrid";

import { fillRegion } from "./fillRegion";
import { paintLine, type Brush } from "./paintLine";
import type { Tool } from "./tools";

/** The cells after a tap with `tool`. A read-only tool returns the grid's own array. */
export function applyTap(grid: Grid, cellIndex: number, tool: Tool, brush: Brush): Uint16Array {
  const cell = getCellPosition(grid, cellIndex);
  switch (tool) {
    case "pencil":
    case "eraser": {
      const draft = { ...grid, cells: grid.cells.slice() };
      paintLine(draft, cell, cell, brush);
      return draft.cells;
    }
    case "fill":
      return fillRegion(grid, cell, brush);
    case "replace": {
      const tappedValue = grid.cells[cellIndex];
      if (tappedValue === EMPTY_CELL) return grid.cells;
      return replaceColor(grid.cells, tappedValue, brush.value);
    }
    case "pan":
    case "eyedropper":
      return grid.cells;
  }
}
