"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import { findNextStrip } from "./findNextStrip";
import type { CellBounds, LatticeModel } from "./latticeModel";
import { getSideLength, moveSide, type Side, SIDES } from "./sides";

/** Cells on a side. Growth stops well past the largest pattern, which is enough to refuse it. */
const MAX_SIDE_LENGTH = 420;

/** Widens `start` row by row and column by column, as far as the chart's cells reach. */
export function growBounds(image: RgbaImage, model: LatticeModel, start: CellBounds): CellBounds {
  let bounds = start;
  // A side that has stopped is tried again once all have, if it has become longer since.
  const stoppedLengths: Partial<Record<Side, number>> = {};
  let growingSides = SIDES;
  while (growingSides.length > 0) {
    growingSides = growingSides.filter((side) => {
      const isTooLarge = SIDES.some((other) => getSideLength(bounds, other) > MAX_SIDE_LENGTH);
      const distance = isTooLarge ? 0 : findNextStrip(image, model, bounds, side);
      bounds = moveSide(bounds, side, distance);
      stoppedLengths[side] = getSideLength(bounds, side);
      return distance > 0;
    });
    if (growingSides.length === 0) {
      growingSides = SIDES.filter((side) => stoppedLengths[side] !== getSideLength(bounds, side));
    }
  }
  return bounds;
}
