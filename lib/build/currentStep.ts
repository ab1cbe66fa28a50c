import { getCellPosition, type CellPosition } from "@/lib/pattern/cellPosition";

import { getCurrentColor, getCurrentSection, type BuildState } from "./buildState";

/** Adjacent pegs of one row, from the leftmost. */
export type PegRun = CellPosition & { length: number };

/** The current color's remaining cells in the first row that has any. */
function getRemainingRowCells(state: BuildState): Uint16Array {
  const { remainingCells } = getCurrentColor(state);
  const { width } = state.grid;
  const nextRowStart = remainingCells[0] - (remainingCells[0] % width) + width;
  let count = 0;
  while (count < remainingCells.length && remainingCells[count] < nextRowStart) count++;
  return remainingCells.subarray(0, count);
}

/** The cells that Next marks as placed, in build order. A finished session has none. */
export function getStepCells(state: BuildState): Uint16Array {
  const { remainingCells } = getCurrentColor(state);
  switch (state.session.stepSize) {
    case "bead":
      return remainingCells.subarray(0, 1);
    case "row":
      return getRemainingRowCells(state);
    case "color":
      return remainingCells;
  }
}

/** The peg that holds a cell of the current section, from the board's top left peg. */
export function getPegPosition(state: BuildState, cellIndex: number): CellPosition {
  const section = getCurrentSection(state);
  const { column, row } = getCellPosition(state.grid, cellIndex);
  const sectionColumn = column - section.column;
  return {
    column: state.session.isMirrored ? section.width - 1 - sectionColumn : sectionColumn,
    row: row - section.row,
  };
}

/** The runs of the current color that remain in the current row, from left to right. */
export function listRowRuns(state: BuildState): PegRun[] {
  const runs: PegRun[] = [];
  for (const cellIndex of getRemainingRowCells(state)) {
    const peg = getPegPosition(state, cellIndex);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.column + lastRun.length === peg.column) lastRun.length++;
    else runs.push({ ...peg, length: 1 });
  }
  return runs;
}
