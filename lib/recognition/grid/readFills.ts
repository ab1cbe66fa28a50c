"worklet";

import { composeHomographies, type Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { measureColorDistance, samplePoints } from "./scanLine";

/** The color of a cell beside its label. */
export type Fill = {
  /** Red, green and blue. */
  color: Uint8Array;
  /** Whether an edge runs through the cell, as in text or a legend's swatch. */
  isMixed: boolean;
};

/** Cells from a cell's edges to the four points that give its fill. */
const FILL_INSET = 0.22;

/** Levels, summed over the channels. Noise and compression keep one fill closer than this. */
const SAME_FILL_DISTANCE = 32;
const MIXED_DISTANCE = 60;

function readFill(image: RgbaImage, toImage: Homography): Fill {
  const inset = composeHomographies(toImage, [1, 0, FILL_INSET, 0, 1, FILL_INSET, 0, 0, 1]);
  const samples = samplePoints(image, inset, 2, 2, 1 - 2 * FILL_INSET);
  // The sample that is closest to the others is on the fill even if a label covers one of them.
  const [best] = [0, 3, 6, 9]
    .map((offset) => {
      const distances = [0, 3, 6, 9].map((other) =>
        measureColorDistance(samples, offset, samples, other),
      );
      return {
        offset,
        sum: distances[0] + distances[1] + distances[2] + distances[3],
        max: Math.max(...distances),
      };
    })
    .sort((first, second) => first.sum - second.sum);
  return {
    color: samples.subarray(best.offset, best.offset + 3),
    isMixed: best.max > MIXED_DISTANCE,
  };
}

/** The fill of each of `cells` (see `listStripCells`). */
export function readFills(image: RgbaImage, cells: Homography[]): Fill[] {
  return cells.map((toImage) => readFill(image, toImage));
}

export function isSameFill(first: Fill, second: Fill): boolean {
  return measureColorDistance(first.color, 0, second.color, 0) <= SAME_FILL_DISTANCE;
}
