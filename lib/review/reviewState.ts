import { LOW_CONFIDENCE_THRESHOLD } from "@/constants/limits";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";
import type { MatchMethod } from "@/lib/recognition/types";

import type { Scan } from "./scanDraft";

/** An edited cell was set by the user, even if to the value that it had. */
export const CELL_STATUS = { matched: 0, outlined: 1, edited: 2 } as const;

/** The cells that share one palette index, or the empty ones. */
export type CellGroup = {
  value: number;
  count: number;
  outlinedCount: number;
  /** The cell whose crop stands for the group: at first, the one with the highest confidence. */
  sampleCellIndex: number;
};

/** A scan's cells after some edits, with the totals that the edits keep up to date. */
export type ReviewState = Grid & {
  method: MatchMethod;
  /** A `CELL_STATUS` for each cell. */
  statuses: Uint8Array;
  groupsByValue: Map<number, CellGroup>;
  /** In row-major order. */
  outlinedCells: number[];
};

export type ReviewSummary = {
  /** By count descending, with ties in palette order. */
  colorGroups: CellGroup[];
  emptyGroup?: CellGroup;
  beadCount: number;
};

/** The state before any edit. */
export function createReviewState(scan: Scan, method: MatchMethod): ReviewState {
  const { cells, confidences } = scan.matches[method] ?? scan.matches.color;
  const statuses = new Uint8Array(cells.length);
  const groupsByValue = new Map<number, CellGroup>();
  const outlinedCells: number[] = [];
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const value = cells[cellIndex];
    let group = groupsByValue.get(value);
    if (!group) {
      group = { value, count: 0, outlinedCount: 0, sampleCellIndex: cellIndex };
      groupsByValue.set(value, group);
    }
    group.count++;
    const confidence = confidences[cellIndex];
    if (confidence > confidences[group.sampleCellIndex]) group.sampleCellIndex = cellIndex;
    if (confidence < LOW_CONFIDENCE_THRESHOLD) {
      group.outlinedCount++;
      statuses[cellIndex] = CELL_STATUS.outlined;
      outlinedCells.push(cellIndex);
    }
  }
  const { width, height } = scan;
  return { width, height, cells, method, statuses, groupsByValue, outlinedCells };
}

export function summarizeReview({ cells, groupsByValue }: ReviewState): ReviewSummary {
  const emptyGroup = groupsByValue.get(EMPTY_CELL);
  const colorGroups = [...groupsByValue.values()]
    .filter((group) => group !== emptyGroup)
    .sort((first, second) => second.count - first.count || first.value - second.value);
  return { colorGroups, emptyGroup, beadCount: cells.length - (emptyGroup?.count ?? 0) };
}
