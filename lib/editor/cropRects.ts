import { MIN_PATTERN_SIDE } from "@/constants/limits";
import type { CellRect } from "@/lib/pattern/cellPosition";
import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import { EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";
import { cropGrid } from "@/lib/pattern/transformGrid";

/** The point that stays fixed in a resize. On each axis 0 is the start, 0.5 the middle, 1 the end. */
export type ResizeAnchor = { x: number; y: number };

export function getResizeRect(current: GridSize, next: GridSize, anchor: ResizeAnchor): CellRect {
  return {
    // Rounding toward zero makes growing and then shrinking back restore the same cells.
    column: Math.trunc((current.width - next.width) * anchor.x),
    row: Math.trunc((current.height - next.height) * anchor.y),
    width: next.width,
    height: next.height,
  };
}

/** Widens the range `first` to `last` evenly to the minimum side, within `cellCount` cells. */
function padRange(first: number, last: number, cellCount: number): [start: number, length: number] {
  const length = Math.max(MIN_PATTERN_SIDE, last - first + 1);
  const start = Math.ceil((first + last + 1 - length) / 2);
  return [Math.min(Math.max(0, start), cellCount - length), length];
}

/** The smallest allowed rectangle that holds every bead, or undefined if trimming changes nothing. */
export function findTrimRect({ width, height, cells }: Grid): CellRect | undefined {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] === EMPTY_CELL) continue;
    const column = index % width;
    if (column < left) left = column;
    if (column > right) right = column;
    bottom = (index - column) / width;
    if (bottom < top) top = bottom;
  }
  if (right < 0) return undefined;

  const [column, trimmedWidth] = padRange(left, right, width);
  const [row, trimmedHeight] = padRange(top, bottom, height);
  if (trimmedWidth === width && trimmedHeight === height) return undefined;
  return { column, row, width: trimmedWidth, height: trimmedHeight };
}

/** The number of beads outside `rect`. */
export function countCroppedBeads(grid: Grid, rect: CellRect): number {
  const countAll = ({ cells }: Grid): number => sumBeadCounts(countBeads(cells));
  return countAll(grid) - countAll(cropGrid(grid, rect));
}
