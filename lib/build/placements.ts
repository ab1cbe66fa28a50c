/**
 * The placed beads of a session, in the order of placement.
 *
 * Each is one 32-bit value, so that a step copies and saves them without a pass in JavaScript: the
 * cell index in bits 0-15, the palette index in bits 16-24, and bit 25 on the first bead of a step.
 */
import { PALETTE } from "@/lib/palette/palette";
import type { Grid, GridSize } from "@/lib/pattern/grid";

export type Placements = Uint32Array;

const CELL_INDEX_MASK = 0xffff;
const COLOR_INDEX_SHIFT = 16;
const COLOR_INDEX_MASK = 0x1ff;
const STEP_START_FLAG = 1 << 25;

export function getPlacedCellIndex(placement: number): number {
  return placement & CELL_INDEX_MASK;
}

export function getPlacedColorIndex(placement: number): number {
  return (placement >> COLOR_INDEX_SHIFT) & COLOR_INDEX_MASK;
}

/** `cellIndexes` must not be empty. */
export function appendStep(
  placements: Placements,
  cellIndexes: Uint16Array,
  colorIndex: number,
): Placements {
  const start = placements.length;
  const colorBits = colorIndex << COLOR_INDEX_SHIFT;
  const end = start + cellIndexes.length;
  const result = new Uint32Array(end);
  result.set(placements);
  result.set(cellIndexes, start);
  for (let index = start; index < end; index++) result[index] |= colorBits;
  result[start] |= STEP_START_FLAG;
  return result;
}

/** The index of the first placement of the last step, or 0 if there is none. */
export function findLastStepStart(placements: Placements): number {
  let index = placements.length - 1;
  while (index > 0 && (placements[index] & STEP_START_FLAG) === 0) index--;
  return Math.max(index, 0);
}

/** A copy of `placedFlags`, one byte a cell, with 0 for each cell of `placements`. */
export function clearPlacedFlags(placedFlags: Uint8Array, placements: Placements): Uint8Array {
  const result = placedFlags.slice();
  const count = placements.length;
  for (let index = 0; index < count; index++) result[placements[index] & CELL_INDEX_MASK] = 0;
  return result;
}

/** Keeps the placements whose cell still has the placed color. A resized grid keeps none. */
export function keepUnchangedPlacements(
  placements: Placements,
  previousSize: GridSize,
  { width, height, cells }: Grid,
): Placements {
  if (width !== previousSize.width || height !== previousSize.height) return new Uint32Array();
  const kept = new Uint32Array(placements.length);
  let keptCount = 0;
  let pendingStepFlag = 0;
  for (let index = 0; index < placements.length; index++) {
    const placement = placements[index];
    // A step whose first bead is dropped starts at its next kept bead.
    pendingStepFlag |= placement & STEP_START_FLAG;
    if (cells[getPlacedCellIndex(placement)] !== getPlacedColorIndex(placement)) continue;
    kept[keptCount++] = placement | pendingStepFlag;
    pendingStepFlag = 0;
  }
  return kept.slice(0, keptCount);
}

/** Whether each placement names a palette color and a different cell of the grid. */
export function arePlacementsValid(placements: Placements, { width, height }: GridSize): boolean {
  const seenFlags = new Uint8Array(width * height);
  return placements.every((placement) => {
    const cellIndex = getPlacedCellIndex(placement);
    if (cellIndex >= seenFlags.length || seenFlags[cellIndex] === 1) return false;
    seenFlags[cellIndex] = 1;
    return getPlacedColorIndex(placement) < PALETTE.length;
  });
}
