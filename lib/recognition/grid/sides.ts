"worklet";

import { composeHomographies, type Homography } from "@/lib/image/homography";

import { type CellBounds, computeBlockHomography, type LatticeModel } from "./latticeModel";
import { transposeAxes } from "./scanLine";

export type Side = keyof CellBounds;

export const SIDES: Side[] = ["top", "left", "bottom", "right"];

/** Cells of a strip that share one homography. A curl bends such a run by far less than a pixel. */
const RUN_LENGTH = 4;

/** `bounds` with one side moved outward by `distance` cells, or inward if that is negative. */
export function moveSide(bounds: CellBounds, side: Side, distance: number): CellBounds {
  const direction = side === "left" || side === "top" ? -1 : 1;
  return { ...bounds, [side]: bounds[side] + direction * distance };
}

export function getSideLength({ left, top, right, bottom }: CellBounds, side: Side): number {
  return side === "top" || side === "bottom" ? right - left : bottom - top;
}

/**
 * Up to about `maxCellCount` cells of the outermost row or column of `bounds`, in runs that are
 * spread along it. Each maps the unit square to one cell, with x along the strip.
 */
export function listStripCells(
  model: LatticeModel,
  bounds: CellBounds,
  side: Side,
  maxCellCount: number,
): Homography[] {
  const isRow = side === "top" || side === "bottom";
  const position = side === "top" || side === "left" ? bounds[side] : bounds[side] - 1;
  const first = isRow ? bounds.left : bounds.top;
  const length = getSideLength(bounds, side);
  const runCount = Math.ceil(Math.min(length, maxCellCount) / RUN_LENGTH);
  const cells: Homography[] = [];
  for (let run = 0; run < runCount; run++) {
    const start = first + Math.round((run * length) / runCount);
    const end = Math.min(start + RUN_LENGTH, first + Math.round(((run + 1) * length) / runCount));
    const toImage = isRow
      ? computeBlockHomography(model, {
          left: start,
          top: position,
          right: end,
          bottom: position + 1,
        })
      : transposeAxes(
          computeBlockHomography(model, {
            left: position,
            top: start,
            right: position + 1,
            bottom: end,
          }),
        );
    for (let cell = 0; cell < end - start; cell++) {
      cells.push(composeHomographies(toImage, [1, 0, cell, 0, 1, 0, 0, 0, 1]));
    }
  }
  return cells;
}
