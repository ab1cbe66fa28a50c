import type { CellRect } from "@/lib/pattern/cellPosition";
import { countBeads } from "@/lib/pattern/countBeads";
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

function copySectionCells({ width, cells }: Grid, section: CellRect): Uint16Array {
  const sectionCells = new Uint16Array(section.width * section.height);
  for (let row = 0; row < section.height; row++) {
    const start = (section.row + row) * width + section.column;
    sectionCells.set(cells.subarray(start, start + section.width), row * section.width);
  }
  return sectionCells;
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
  const beadCounts = countBeads(copySectionCells(grid, section));
  const cellsByColor: number[][] = [];
  for (const { colorIndex } of beadCounts) cellsByColor[colorIndex] = [];

  const firstColumn = isMirrored ? section.column + section.width - 1 : section.column;
  const direction = isMirrored ? -1 : 1;
  for (let row = section.row; row < section.row + section.height; row++) {
    let cellIndex = row * grid.width + firstColumn;
    for (let count = section.width; count > 0; count--, cellIndex += direction) {
      const colorIndex = grid.cells[cellIndex];
      if (colorIndex !== EMPTY_CELL) cellsByColor[colorIndex].push(cellIndex);
    }
  }

  return beadCounts.map(({ colorIndex }) => {
    const cells = new Uint16Array(cellsByColor[colorIndex]);
    return { colorIndex, cells, remainingCells: selectRemainingCells(cells, placedFlags) };
  });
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
