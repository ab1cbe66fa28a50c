"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import {
  addDifferences,
  getScatteredFraction,
  measureUnitLength,
  scanColors,
  subtractMean,
} from "./scanLine";

/** How much the edges repeat from cell to cell along one row or column. */
export type Repetition = {
  /** From 0 to 1: the mean correlation of two cells' edges. A blank cell counts as 0. */
  coherence: number;
  /** `coherence` in standard deviations of what unrelated edges would give. */
  significance: number;
};

const MIN_BINS_PER_CELL = 5;
const MAX_BINS_PER_CELL = 12;

/** Cells from the strip's edge: beside the labels, through them, and beside them again. */
const SCAN_LINE_OFFSETS = [0.2, 0.5, 0.8];

/** The spread of the square roots of a cell's edges at which the cell counts half. */
const MIN_CONTRAST = 0.25;

/** Neighboring bins are not independent, so a profile has about this share of free values. */
const INDEPENDENT_BIN_SHARE = 0.25;

/** Bins: the distance between two samples of one bin. */
const MAX_SHIFT = 1 / 3;

/** Adds `edges` to `sums` as a profile of zero mean and at most unit length. Returns its energy. */
function addNormalized(edges: Float32Array, sums: Float32Array): number {
  const count = edges.length;
  for (let bin = 0; bin < count; bin++) edges[bin] **= 0.5;
  subtractMean(edges);
  let energy = 0;
  for (let bin = 0; bin < count; bin++) energy += edges[bin] * edges[bin];
  const norm = Math.sqrt(energy + count * MIN_CONTRAST ** 2);
  for (let bin = 0; bin < count; bin++) sums[bin] += edges[bin] / norm;
  return energy / norm ** 2;
}

function measureScanLine(image: RgbaImage, cells: Homography[], y: number): Repetition {
  const cellPixels = Math.floor(measureUnitLength(cells[0], 0.5, 0.5));
  const binCount = Math.max(MIN_BINS_PER_CELL, Math.min(MAX_BINS_PER_CELL, cellPixels));
  const colors = new Float32Array((binCount + 1) * 3);
  const edges = new Float32Array(binCount);
  const sums = new Float32Array(binCount);
  let energy = 0;
  for (let index = 0; index < cells.length; index++) {
    // In large cells the samples skip pixels. A small shift keeps them from skipping every line.
    const shift = MAX_SHIFT * getScatteredFraction(index);
    scanColors(image, cells[index], (shift - 1) / binCount, y, 1 / binCount, colors);
    addDifferences(colors, 1, edges.fill(0));
    energy += addNormalized(edges, sums);
  }
  // The squared sum, less each profile's product with itself, is the sum over all pairs of cells.
  const pairSum = sums.reduce((total, value) => total + value * value, 0) - energy;
  return {
    coherence: pairSum / cells.length ** 2,
    significance: (pairSum / (energy + 1)) * Math.sqrt(binCount * INDEPENDENT_BIN_SHARE),
  };
}

/** Scans `cells` (see `listStripCells`). Ticks that reach only into one edge of them don't count. */
export function measureRepetition(image: RgbaImage, cells: Homography[]): Repetition {
  const [near, middle, far] = SCAN_LINE_OFFSETS.map((y) => measureScanLine(image, cells, y));
  const weakerSide = near.significance < far.significance ? near : far;
  return middle.significance > weakerSide.significance ? middle : weakerSide;
}
