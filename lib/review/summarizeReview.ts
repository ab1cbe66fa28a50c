import { LOW_CONFIDENCE_THRESHOLD } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import type { CellMatches } from "@/lib/recognition/types";

/** The cells that share one palette index, or the empty ones. */
export type CellGroup = {
  value: number;
  count: number;
  outlinedCount: number;
  /** The cell with the highest confidence, whose crop stands for the group. */
  sampleCellIndex: number;
};

export type ReviewSummary = {
  /** By count descending. */
  colorGroups: CellGroup[];
  emptyGroup?: CellGroup;
  beadCount: number;
  /** In row-major order. */
  outlinedCells: number[];
};

export function summarizeReview({ cells, confidences }: CellMatches): ReviewSummary {
  const emptyGroupIndex = PALETTE.length;
  const groups = new Array<CellGroup | undefined>(emptyGroupIndex + 1).fill(undefined);
  const outlinedCells: number[] = [];
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const value = cells[cellIndex];
    const confidence = confidences[cellIndex];
    const groupIndex = value === EMPTY_CELL ? emptyGroupIndex : value;
    groups[groupIndex] ??= { value, count: 0, outlinedCount: 0, sampleCellIndex: cellIndex };
    const group = groups[groupIndex];
    group.count++;
    if (confidence > confidences[group.sampleCellIndex]) group.sampleCellIndex = cellIndex;
    if (confidence < LOW_CONFIDENCE_THRESHOLD) {
      group.outlinedCount++;
      outlinedCells.push(cellIndex);
    }
  }
  const emptyGroup = groups.pop();
  const colorGroups = groups
    .filter((group) => group !== undefined)
    .sort((first, second) => second.count - first.count);
  const beadCount = cells.length - (emptyGroup?.count ?? 0);
  return { colorGroups, emptyGroup, beadCount, outlinedCells };
}

/** The outlined cell after or before `cellIndex`, wrapping around. Undefined if there is none. */
export function findAdjacentCell(
  outlinedCells: readonly number[],
  cellIndex: number | undefined,
  direction: "next" | "previous",
): number | undefined {
  return direction === "next"
    ? (outlinedCells.find((index) => index > (cellIndex ?? -1)) ?? outlinedCells.at(0))
    : (outlinedCells.findLast((index) => index < (cellIndex ?? 0)) ?? outlinedCells.at(-1));
}
