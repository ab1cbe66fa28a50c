import { PALETTE } from "@/lib/palette/palette";
import { getCellPosition } from "@/lib/pattern/cellPosition";
import { EMPTY_CELL, type GridSize } from "@/lib/pattern/grid";

/** The code of a palette index, or "Empty". */
export function describeValue(value: number): string {
  return value === EMPTY_CELL ? "Empty" : PALETTE[value].code;
}

/** Counts from 1, as the rulers do. */
export function describePosition(size: GridSize, cellIndex: number): string {
  const { column, row } = getCellPosition(size, cellIndex);
  return `Row ${row + 1}, column ${column + 1}`;
}
