import { PALETTE } from "@/lib/palette/palette";
import type { CellRect } from "@/lib/pattern/cellPosition";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

/** The beads of one color in a section, as cell indexes in build order. */
export type SectionColor = {
  colorIndex: number;
  cells: Uint16Array;
  /** The cells that are not placed yet. */
  remainingCells: Uint16Array;
};

export function selectRemainingCells(cells: Uint16Array, placedFlags: Uint8Array): Uint16Array {
  const cellCount = cells.length;
  const remainingCells = new Uint16Array(cellCount);
  let count = 0;
  for (let index = 0; index < cellCount; index++) {
    const cellIndex = cells[index];
    if (placedFlags[cellIndex] === 0) remainingCells[count++] = cellIndex;
  }
  return remainingCells.subarray(0, count);
}

/**
 * The section's colors by count descending, with ties in palette order. Cells are row-major as they
 * lie on the board, so a mirrored row runs from the pattern's last column to its first.
 */
export function listSectionColors(
  grid: Grid,
  section: CellRect,
  isMirrored: boolean,
  placedFlags: Uint8Array,
): SectionColor[] {
  const { width: gridWidth, cells: gridCells } = grid;
  const cellsByColor = PALETTE.map((): number[] => []);
  const firstColumn = isMirrored ? section.column + section.width - 1 : section.column;
  const direction = isMirrored ? -1 : 1;
  for (let row = section.row; row < section.row + section.height; row++) {
    let cellIndex = row * gridWidth + firstColumn;
    for (let count = section.width; count > 0; count--, cellIndex += direction) {
      const colorIndex = gridCells[cellIndex];
      if (colorIndex !== EMPTY_CELL) cellsByColor[colorIndex].push(cellIndex);
    }
  }

  return cellsByColor
    .flatMap((cellIndexes, colorIndex) => {
      if (cellIndexes.length === 0) return [];
      const cells = new Uint16Array(cellIndexes);
      return { colorIndex, cells, remainingCells: selectRemainingCells(cells, placedFlags) };
    })
    .sort(
      (first, second) =>
        second.cells.length - first.cells.length || first.colorIndex - second.colorIndex,
    );
}

/**
 * The index of the first color with remaining cells, from `startIndex` on, or -1. The search wraps
 * around, which brings skipped colors back at the end.
 */
export function findUnfinishedColorIndex(colors: SectionColor[], startIndex: number): number {
  for (let offset = 0; offset < colors.length; offset++) {
    const index = (startIndex + offset) % colors.length;
    if (colors[index].remainingCells.length > 0) return index;
  }
  return -1;
}
