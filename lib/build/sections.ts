import { getCellPosition, type CellPosition, type CellRect } from "@/lib/pattern/cellPosition";
import { EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";

/** The part of a pattern that is on the board at one time. */
export type Section = CellRect & { beadCount: number };

type Span = { start: number; length: number };

/** The largest offset that gives a different split of one axis. */
export function getMaxSectionOffset(patternSide: number, boardSide: number): number {
  return patternSide > boardSide ? boardSide - 1 : 0;
}

/** A full-length span starts at `offset`, and the cells before it form a shorter span. */
function splitAxis(patternSide: number, boardSide: number, offset: number): Span[] {
  const firstStart = Math.min(offset, getMaxSectionOffset(patternSide, boardSide));
  const spans = firstStart > 0 ? [{ start: 0, length: firstStart }] : [];
  for (let start = firstStart; start < patternSide; start += boardSide) {
    spans.push({ start, length: Math.min(boardSide, patternSide - start) });
  }
  return spans;
}

/** Counts the cells of `rect` whose value differs from `ignoredValue`. */
function countCells(
  values: Uint8Array | Uint16Array,
  gridWidth: number,
  rect: CellRect,
  ignoredValue: number,
): number {
  let count = 0;
  for (let row = rect.row; row < rect.row + rect.height; row++) {
    const start = row * gridWidth + rect.column;
    const end = start + rect.width;
    for (let index = start; index < end; index++) if (values[index] !== ignoredValue) count++;
  }
  return count;
}

export function countPlacedBeads(grid: GridSize, placedFlags: Uint8Array, rect: CellRect): number {
  return countCells(placedFlags, grid.width, rect, 0);
}

/** Row-major windows of at most `boardSize`, without those that hold no bead. */
export function splitIntoSections(
  grid: Grid,
  boardSize: GridSize | null,
  offset: CellPosition,
): Section[] {
  const { width, height } = boardSize ?? grid;
  const columnSpans = splitAxis(grid.width, width, offset.column);
  return splitAxis(grid.height, height, offset.row)
    .flatMap((rows) =>
      columnSpans.map(({ start, length }) => {
        const rect = { column: start, row: rows.start, width: length, height: rows.length };
        return { ...rect, beadCount: countCells(grid.cells, grid.width, rect, EMPTY_CELL) };
      }),
    )
    .filter(({ beadCount }) => beadCount > 0);
}

export function findSectionIndex(grid: GridSize, sections: Section[], cellIndex: number): number {
  const { column, row } = getCellPosition(grid, cellIndex);
  return sections.findIndex(
    (section) =>
      column >= section.column &&
      column < section.column + section.width &&
      row >= section.row &&
      row < section.row + section.height,
  );
}
