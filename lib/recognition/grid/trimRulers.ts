"worklet";

import { MIN_PATTERN_SIDE } from "@/constants/limits";
import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { isRuler, type RulerThresholds } from "./isRuler";
import type { CellBounds, LatticeModel } from "./latticeModel";
import { getSideLength, listStripCells, moveSide, type Side, SIDES } from "./sides";

/** Consecutive cells of a strip that are compared: enough for three runs of ten numbers. */
const MAX_CELL_COUNT = 32;

/** Numbers in the margin may straddle two strips. */
const MAX_RULER_DEPTH = 2;

/** For a strip that the user put inside the crop, which seldom is a ruler. */
export const CLEAR_RULER: RulerThresholds = {
  minContrast: 12,
  minBlankShare: 0.55,
  minNeighborDifference: 0.1,
};

/** For the edge of a whole chart, which is a ruler about as often as not. */
export const LIKELY_RULER: RulerThresholds = {
  minContrast: 6,
  minBlankShare: 0.38,
  minNeighborDifference: 0.035,
};

function listMiddleCells(model: LatticeModel, bounds: CellBounds, side: Side): Homography[] {
  const excess = Math.max(0, getSideLength(bounds, side) - MAX_CELL_COUNT);
  const [start, end]: Side[] =
    side === "top" || side === "bottom" ? ["left", "right"] : ["top", "bottom"];
  const middle = moveSide(moveSide(bounds, start, -(excess >> 1)), end, (excess >> 1) - excess);
  return listStripCells(model, middle, side, MAX_CELL_COUNT);
}

/** `bounds` without the rows and columns of numbers along its sides. */
export function trimRulers(
  image: RgbaImage,
  model: LatticeModel,
  bounds: CellBounds,
  outerThresholds: RulerThresholds,
): CellBounds {
  let trimmed = bounds;
  for (const side of SIDES) {
    for (let depth = 0; depth < MAX_RULER_DEPTH; depth++) {
      const narrower = moveSide(trimmed, side, -1);
      if (SIDES.some((other) => getSideLength(narrower, other) < MIN_PATTERN_SIDE)) break;
      const cells = listMiddleCells(model, trimmed, side);
      const innerCells = listMiddleCells(model, narrower, side);
      if (!isRuler(image, cells, innerCells, depth === 0 ? outerThresholds : CLEAR_RULER)) break;
      trimmed = narrower;
    }
  }
  return trimmed;
}
