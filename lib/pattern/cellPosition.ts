"worklet";

import type { GridSize } from "./grid";

/** A cell's zero-based column and row. It may lie outside a grid. */
export type CellPosition = { column: number; row: number };

/** A rectangle of cells, from its top left cell. */
export type CellRect = CellPosition & GridSize;

export function isInsideGrid({ width, height }: GridSize, { column, row }: CellPosition): boolean {
  return column >= 0 && column < width && row >= 0 && row < height;
}

export function getCellIndex({ width }: GridSize, { column, row }: CellPosition): number {
  return row * width + column;
}

export function getCellPosition({ width }: GridSize, cellIndex: number): CellPosition {
  return { column: cellIndex % width, row: Math.floor(cellIndex / width) };
}
