import type { MatchMethod } from "@/lib/recognition/types";

import { CELL_STATUS, createReviewState, type CellGroup, type ReviewState } from "./reviewState";
import type { ReviewEdit, Scan } from "./scanDraft";

function copyState(state: ReviewState): ReviewState {
  const { cells, statuses, groupsByValue } = state;
  return {
    ...state,
    cells: cells.slice(),
    statuses: statuses.slice(),
    groupsByValue: new Map([...groupsByValue].map(([value, group]) => [value, { ...group }])),
  };
}

/** Adds edited cells to the group of their value, which they start if there is none. */
function addToGroup(
  { groupsByValue }: ReviewState,
  { value, count, sampleCellIndex }: Omit<CellGroup, "outlinedCount">,
): void {
  const group = groupsByValue.get(value);
  if (group) group.count += count;
  else groupsByValue.set(value, { value, count, outlinedCount: 0, sampleCellIndex });
}

function setCell(state: ReviewState, cellIndex: number, value: number): void {
  const { cells, statuses, groupsByValue } = state;
  const group = groupsByValue.get(cells[cellIndex]);
  if (!group) throw new RangeError(`cellIndex ${cellIndex} is outside ${cells.length} cells`);
  if (statuses[cellIndex] === CELL_STATUS.outlined) group.outlinedCount--;
  statuses[cellIndex] = CELL_STATUS.edited;
  if (value === group.value) return;

  cells[cellIndex] = value;
  addToGroup(state, { value, count: 1, sampleCellIndex: cellIndex });
  group.count--;
  if (group.count === 0) groupsByValue.delete(group.value);
  else if (group.sampleCellIndex === cellIndex)
    group.sampleCellIndex = cells.lastIndexOf(group.value);
}

function replaceColor(state: ReviewState, previousValue: number, value: number): void {
  const { cells, statuses, groupsByValue } = state;
  const group = groupsByValue.get(previousValue);
  if (!group) return;
  const { edited } = CELL_STATUS;
  let cellIndex = 0;
  for (let remainingCount = group.count; remainingCount > 0; remainingCount--) {
    if (cells[cellIndex] !== previousValue) cellIndex = cells.indexOf(previousValue, cellIndex);
    cells[cellIndex] = value;
    statuses[cellIndex++] = edited;
  }
  groupsByValue.delete(previousValue);
  addToGroup(state, { ...group, value });
}

/** A copy of `initialState` in which the edited cells of `state` keep their values. */
function carryOverEdits({ cells, statuses }: ReviewState, initialState: ReviewState): ReviewState {
  const state = copyState(initialState);
  let cellIndex = statuses.indexOf(CELL_STATUS.edited);
  while (cellIndex !== -1) {
    setCell(state, cellIndex, cells[cellIndex]);
    cellIndex = statuses.indexOf(CELL_STATUS.edited, cellIndex + 1);
  }
  return state;
}

function applyEdits(
  start: ReviewState,
  edits: readonly ReviewEdit[],
  initialStates: Record<MatchMethod, ReviewState>,
): ReviewState {
  let state = copyState(start);
  for (const edit of edits) {
    if (edit.type === "cell") setCell(state, edit.cellIndex, edit.value);
    else if (edit.type === "color") replaceColor(state, edit.previousValue, edit.value);
    else state = carryOverEdits(state, initialStates[edit.method]);
  }
  const { statuses } = state;
  const { outlined } = CELL_STATUS;
  const outlinedCells = state.outlinedCells.filter((index) => statuses[index] === outlined);
  return { ...state, outlinedCells };
}

/**
 * Returns a function that gives the scan's state after `edits`. If they continue the edits of its
 * previous call, it applies only the new ones, so a correction takes no pass over the grid.
 */
export function createEditReplayer(scan: Scan): (edits: readonly ReviewEdit[]) => ReviewState {
  const color = createReviewState(scan, "color");
  const label = scan.matches.label ? createReviewState(scan, "label") : color;
  const initialStates = { color, label };
  const initial = { state: initialStates[scan.method], edits: [] as readonly ReviewEdit[] };
  let previous = initial;
  return (edits) => {
    const start = previous.edits.every((edit, index) => edit === edits[index]) ? previous : initial;
    const newEdits = edits.slice(start.edits.length);
    previous = { state: applyEdits(start.state, newEdits, initialStates), edits };
    return previous.state;
  };
}
