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

/** The placements with one byte a cell beside them: 1 if its bead is placed. */
export type PlacedBeads = { placements: Placements; placedFlags: Uint8Array };

/** Returns copies with one more step. `cellIndexes` must not be empty. */
export function appendStep(
  previous: PlacedBeads,
  cellIndexes: Uint16Array,
  colorIndex: number,
): PlacedBeads {
  const stepStart = previous.placements.length;
  const stepLength = cellIndexes.length;
  const placements = new Uint32Array(stepStart + stepLength);
  placements.set(previous.placements);
  const placedFlags = previous.placedFlags.slice();

  const stepPlacements = placements.subarray(stepStart);
  const colorBits = colorIndex << COLOR_INDEX_SHIFT;
  for (let index = 0; index < stepLength; index++) {
    const cellIndex = cellIndexes[index];
    stepPlacements[index] = cellIndex | colorBits;
    placedFlags[cellIndex] = 1;
  }
  stepPlacements[0] |= STEP_START_FLAG;
  return { placements, placedFlags };
}

/** Returns the beads without their last step, and leaves `previous` unchanged. */
export function removeLastStep(previous: PlacedBeads): PlacedBeads {
  const { placements } = previous;
  const placedFlags = previous.placedFlags.slice();
  let count = placements.length;
  while (count > 0) {
    const placement = placements[--count];
    placedFlags[placement & CELL_INDEX_MASK] = 0;
    if (placement & STEP_START_FLAG) break;
  }
  return { placements: placements.subarray(0, count), placedFlags };
}

/** Keeps the placements whose cell still has the placed color. A resized grid keeps none. */
export function keepUnchangedPlacements(
  placements: Placements,
  previousSize: GridSize,
  { width, height, cells }: Grid,
): Placements {
  if (width !== previousSize.width || height !== previousSize.height) return new Uint32Array();
  const count = placements.length;
  const kept = new Uint32Array(count);
  let keptCount = 0;
  let pendingStepFlag = 0;
  for (let index = 0; index < count; index++) {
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
