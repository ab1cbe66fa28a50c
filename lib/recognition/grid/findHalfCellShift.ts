"worklet";

import { composeHomographies } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { computeBlockHomography, type LatticeModel } from "./latticeModel";
import type { Observation } from "./observeTile";
import { measureColorDistance, samplePoints } from "./scanLine";

/** Cells on a side of the block that is compared around an observation. */
const BLOCK_SIZE = 4;

/** Tracking starts where fills change most, so the first observations are the telling ones. */
const MAX_BLOCK_COUNT = 30;

/** Fills must change this much more within the cells than between them before the lattice moves. */
const MIN_RATIO = 1.15;

/**
 * The shift, 0 or half a cell on each axis, that puts the changes of fill on the boundaries. Round
 * beads are as symmetric about their centers as about their gaps, so tracking can follow either.
 */
export function findHalfCellShift(
  image: RgbaImage,
  model: LatticeModel,
  observations: Observation[],
): ImagePoint {
  const side = 2 * BLOCK_SIZE + 1;
  // At even indexes, the differences within a cell; at odd indexes, those across a boundary.
  const across = [0, 0];
  const down = [0, 0];
  for (const { column, row } of observations.slice(0, MAX_BLOCK_COUNT)) {
    const left = Math.round(column - BLOCK_SIZE / 2);
    const top = Math.round(row - BLOCK_SIZE / 2);
    const block = computeBlockHomography(model, {
      left,
      top,
      right: left + BLOCK_SIZE,
      bottom: top + BLOCK_SIZE,
    });
    const toImage = composeHomographies(block, [1, 0, 0.25, 0, 1, 0.25, 0, 0, 1]);
    const samples = samplePoints(image, toImage, side, side, 0.5);
    for (let y = 0; y < side - 1; y++) {
      for (let x = 0; x < side - 1; x++) {
        const offset = (y * side + x) * 3;
        across[x % 2] += measureColorDistance(samples, offset, samples, offset + 3);
        down[y % 2] += measureColorDistance(samples, offset, samples, offset + side * 3);
      }
    }
  }
  return {
    x: across[0] > MIN_RATIO * across[1] ? 0.5 : 0,
    y: down[0] > MIN_RATIO * down[1] ? 0.5 : 0,
  };
}
