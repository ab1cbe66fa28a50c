"worklet";

import { type ChartImage, getCellFrame } from "./cellSampler";
import type { CellLayout } from "./measureLayout";
import { clamp } from "./statistics";

export type Fills = {
  /** Red, green and blue of each cell, from 0 to 255. */
  colors: Float32Array;
  /** The interquartile range of each cell's luma samples: 0 on a lossless chart. */
  spreads: Uint8Array;
};

const OPAQUE_WHITE = -1;
/** Low bits of a sort key that hold the sample's index. */
const INDEX_BITS = 8;

/** The mean of the middle half of each cell's samples by luma, which drops stray ink. */
export function sampleFills(
  chart: ChartImage,
  { fillPoints }: CellLayout,
  cellIndexes?: readonly number[],
): Fills {
  const { width, height, pixels, lattice } = chart;
  const cellCount = cellIndexes?.length ?? lattice.width * lattice.height;
  const colors = new Float32Array(3 * cellCount);
  const spreads = new Uint8Array(cellCount);
  const pointCount = fillPoints.length;
  const samples = new Int32Array(pointCount);
  const sortKeys = new Int32Array(pointCount);
  const start = pointCount >> 2;
  const end = pointCount - start;

  for (let cell = 0; cell < cellCount; cell++) {
    const { x, y, acrossX, acrossY, downX, downY } = getCellFrame(
      lattice,
      cellIndexes?.[cell] ?? cell,
    );
    for (let index = 0; index < pointCount; index++) {
      const point = fillPoints[index];
      const column = clamp((x + point.x * acrossX + point.y * downX) | 0, 0, width - 1);
      const row = clamp((y + point.x * acrossY + point.y * downY) | 0, 0, height - 1);
      let pixel = pixels[row * width + column];
      // The sign bit is alpha's high bit.
      if (pixel >= 0) pixel = OPAQUE_WHITE;
      samples[index] = pixel;
      const luma =
        ((pixel & 255) * 77 + ((pixel >> 8) & 255) * 150 + ((pixel >> 16) & 255) * 29) >> 8;
      sortKeys[index] = (luma << INDEX_BITS) | index;
    }
    sortKeys.sort();
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let rank = start; rank < end; rank++) {
      const pixel = samples[sortKeys[rank] & 255];
      red += pixel & 255;
      green += (pixel >> 8) & 255;
      blue += (pixel >> 16) & 255;
    }
    colors[3 * cell] = red / (end - start);
    colors[3 * cell + 1] = green / (end - start);
    colors[3 * cell + 2] = blue / (end - start);
    spreads[cell] = (sortKeys[end - 1] >> INDEX_BITS) - (sortKeys[start] >> INDEX_BITS);
  }
  return { colors, spreads };
}
