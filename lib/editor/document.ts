import type { Grid } from "@/lib/pattern/grid";
import type { SourcePlacement } from "@/lib/pattern/sourcePlacement";

/** The part of a pattern that the editor changes and can undo. It is never mutated once committed. */
export type EditorDocument = Grid & { sourcePlacement?: SourcePlacement };

export function extractDocument({
  width,
  height,
  cells,
  sourcePlacement,
}: EditorDocument): EditorDocument {
  return { width, height, cells, sourcePlacement };
}

export function areGridsEqual(first: Grid, second: Grid): boolean {
  if (first.width !== second.width || first.height !== second.height) return false;
  const [firstCells, secondCells] = [first.cells, second.cells];
  if (firstCells === secondCells) return true;
  const cellCount = firstCells.length;
  for (let index = 0; index < cellCount; index++) {
    if (firstCells[index] !== secondCells[index]) return false;
  }
  return true;
}
