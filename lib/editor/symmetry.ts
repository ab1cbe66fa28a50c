import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { GridSize } from "@/lib/pattern/grid";

/** The center lines about which drawing is mirrored. `vertical` mirrors left and right. */
export type Symmetry = { vertical: boolean; horizontal: boolean };

export const NO_SYMMETRY: Symmetry = { vertical: false, horizontal: false };

/** The indexes of a cell and its mirror images. A cell on a center line is listed twice. */
export function getSymmetricCellIndexes(
  { width, height }: GridSize,
  { column, row }: CellPosition,
  { vertical, horizontal }: Symmetry,
): number[] {
  const columns = vertical ? [column, width - 1 - column] : [column];
  const rows = horizontal ? [row, height - 1 - row] : [row];
  return rows.flatMap((eachRow) => columns.map((eachColumn) => eachRow * width + eachColumn));
}
