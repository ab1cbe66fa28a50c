"worklet";

import { accumulateLuma, type ChartImage, countTapsPerSide, getCellFrame } from "./cellSampler";
import { type CellLayout, INTERIOR_EXTENT } from "./measureLayout";
import { clamp, computeSum } from "./statistics";

/** A thumbnail of each cell's label, small enough to compare every cell with several others. */
export type Inks = {
  /** `INK_LENGTH` values a cell: half the luma's difference from the thumbnail's mean. */
  values: Int8Array;
  /** The sum of each cell's squared values. It is 0 for a flat cell. */
  energies: Int32Array;
};

export const INK_COLUMNS = 14;
export const INK_ROWS = 6;
export const INK_LENGTH = INK_COLUMNS * INK_ROWS;

/** The thumbnail's size in label heights: three characters, with a margin. */
const WINDOW_SIZE = { width: 3.4, height: 1.25 };
/** In cells. A wider window would include the grid lines. */
const MAX_WINDOW_WIDTH = 0.8;
/** Luma levels along the label's middle row below which a cell has no label. */
const MIN_LABEL_CONTRAST = 10;
/** Bilinear taps for the whole chart, about 0.3 s without a JIT. It limits only the antialiasing. */
const TAP_BUDGET = 1_500_000;

function measureRange(values: Int32Array): number {
  let min = values[0];
  let max = min;
  for (let index = 1; index < values.length; index++) {
    const value = values[index];
    if (value < min) min = value;
    else if (value > max) max = value;
  }
  return max - min;
}

/** Writes the thumbnail for `sums` of `tapCount` taps into `values`, and returns its energy. */
function storeThumbnail(
  sums: Int32Array,
  tapCount: number,
  values: Int8Array,
  start: number,
): number {
  const { length } = sums;
  const mean = (computeSum(sums) / length) | 0;
  // A multiplication and a shift stand in for the division by 2 × `tapCount`.
  const factor = (32768 / tapCount) | 0;
  let energy = 0;
  for (let index = 0; index < length; index++) {
    const value = ((sums[index] - mean) * factor) >> 16;
    values[start + index] = value;
    energy += value * value;
  }
  return energy;
}

/** The nearest offset to `offset` at which a window of `length` stays off the grid lines. */
function clampToInterior(offset: number, length: number): number {
  const maxOffset = INTERIOR_EXTENT - length / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function sampleInks(chart: ChartImage, { label }: CellLayout): Inks {
  const { lattice } = chart;
  const cellCount = lattice.width * lattice.height;
  const width = Math.min(MAX_WINDOW_WIDTH, label.height * WINDOW_SIZE.width);
  const height = label.height * WINDOW_SIZE.height;
  const window = {
    x: clampToInterior(label.x, width),
    y: clampToInterior(label.y, height),
    width,
    height,
    columns: INK_COLUMNS,
    rows: INK_ROWS,
  };
  // Half a sample off the middle, where the squares of a checkerboard would cancel out.
  const middleRowWindow = {
    ...window,
    y: label.y + window.height / INK_ROWS / 2,
    height: 0,
    rows: 1,
  };
  const tapsPerSide = countTapsPerSide(
    lattice,
    window,
    Math.sqrt(TAP_BUDGET / cellCount / INK_LENGTH),
  );

  const values = new Int8Array(cellCount * INK_LENGTH);
  const energies = new Int32Array(cellCount);
  const middleRow = new Int32Array(INK_COLUMNS);
  const sums = new Int32Array(INK_LENGTH);

  for (let cell = 0; cell < cellCount; cell++) {
    const frame = getCellFrame(lattice, cell);
    accumulateLuma(chart, frame, middleRowWindow, 1, middleRow.fill(0));
    if (measureRange(middleRow) < MIN_LABEL_CONTRAST) continue;

    accumulateLuma(chart, frame, window, tapsPerSide, sums.fill(0));
    energies[cell] = storeThumbnail(sums, tapsPerSide * tapsPerSide, values, cell * sums.length);
  }
  return { values, energies };
}
