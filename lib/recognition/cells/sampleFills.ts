"worklet";

import { type ChartImage, getCellFrame } from "./cellSampler";
import type { CellLayout } from "./measureLayout";

export type Fills = {
  /** Red, green and blue of each cell, from 0 to 255. */
  colors: Float32Array;
  /** The interquartile range of each cell's luma samples: 0 on a lossless chart. */
  spreads: Uint8Array;
};

const OPAQUE_WHITE = -1;
/** Offsets and cell vectors have 8 fraction bits, so their products have 16. */
const FIXED_POINT_ONE = 256;
/** Low bits of a sort key that hold the sample's index. */
const INDEX_BITS = 8;

/** The start of the `length` sorted keys with the smallest range of luma. The middle run wins a tie. */
function findTightestRun(sortKeys: Int32Array, length: number): number {
  let best = (sortKeys.length - length) >> 1;
  let bestRange = (sortKeys[best + length - 1] >> INDEX_BITS) - (sortKeys[best] >> INDEX_BITS);
  for (let start = 0; bestRange > 0 && start + length <= sortKeys.length; start++) {
    const range = (sortKeys[start + length - 1] >> INDEX_BITS) - (sortKeys[start] >> INDEX_BITS);
    if (range >= bestRange) continue;
    best = start;
    bestRange = range;
  }
  return best;
}

/** The mean of the half of each cell's samples that agree best in luma, which drops stray ink. */
export function sampleFills(
  chart: ChartImage,
  { fillPoints }: CellLayout,
  cellIndexes?: readonly number[],
): Fills {
  const { width, pixels, lattice } = chart;
  const cellCount = cellIndexes?.length ?? lattice.width * lattice.height;
  const colors = new Float32Array(3 * cellCount);
  const spreads = new Uint8Array(cellCount);
  const pointCount = fillPoints.length;
  const samples = new Int32Array(pointCount);
  const sortKeys = new Int32Array(pointCount);
  const keptCount = pointCount >> 1;
  const quartile = pointCount >> 2;

  const offsetsX = fillPoints.map(({ x }) => (x * FIXED_POINT_ONE) | 0);
  const offsetsY = fillPoints.map(({ y }) => (y * FIXED_POINT_ONE) | 0);

  for (let cell = 0; cell < cellCount; cell++) {
    const frame = getCellFrame(lattice, cellIndexes?.[cell] ?? cell);
    const x = (frame.x * FIXED_POINT_ONE * FIXED_POINT_ONE) | 0;
    const y = (frame.y * FIXED_POINT_ONE * FIXED_POINT_ONE) | 0;
    const acrossX = (frame.acrossX * FIXED_POINT_ONE) | 0;
    const acrossY = (frame.acrossY * FIXED_POINT_ONE) | 0;
    const downX = (frame.downX * FIXED_POINT_ONE) | 0;
    const downY = (frame.downY * FIXED_POINT_ONE) | 0;
    for (let index = 0; index < pointCount; index++) {
      const across = offsetsX[index];
      const down = offsetsY[index];
      const column = (x + across * acrossX + down * downX) >> 16;
      const row = (y + across * acrossY + down * downY) >> 16;
      let pixel = pixels[row * width + column] ?? OPAQUE_WHITE;
      // The sign bit is the high bit of alpha.
      if (pixel >= 0) pixel = OPAQUE_WHITE;
      samples[index] = pixel;
      const luma =
        ((pixel & 255) * 77 + ((pixel >> 8) & 255) * 150 + ((pixel >> 16) & 255) * 29) >> 8;
      sortKeys[index] = (luma << INDEX_BITS) | index;
    }
    sortKeys.sort();
    const start = findTightestRun(sortKeys, keptCount);
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let rank = start; rank < start + keptCount; rank++) {
      const pixel = samples[sortKeys[rank] & 255];
      red += pixel & 255;
      green += (pixel >> 8) & 255;
      blue += (pixel >> 16) & 255;
    }
    colors[3 * cell] = red / keptCount;
    colors[3 * cell + 1] = green / keptCount;
    colors[3 * cell + 2] = blue / keptCount;
    spreads[cell] =
      (sortKeys[quartile + keptCount - 1] >> INDEX_BITS) - (sortKeys[quartile] >> INDEX_BITS);
  }
  return { colors, spreads };
}
