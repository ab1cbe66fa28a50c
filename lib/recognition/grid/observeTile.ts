"worklet";

import { type Homography, projectPoint } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { interpolatePeak } from "./findPeriods";
import { computeBlockHomography, type LatticeModel } from "./latticeModel";
import {
  addDifferences,
  getScatteredFraction,
  measureUnitLength,
  scanColors,
  subtractMean,
  transposeAxes,
} from "./scanLine";

/** The lattice position (`column`, `row`) was seen at `point`. Confidences run from 0 to 1. */
export type Observation = {
  column: number;
  row: number;
  point: ImagePoint;
  xConfidence: number;
  yConfidence: number;
};

/** Cells from a cell's top and bottom. A scan line there clears both the label and the line. */
export const MARGIN_OFFSET = 0.19;

const MIN_BINS_PER_CELL = 6;
const MAX_BINS_PER_CELL = 16;

/** Cells. A cell is symmetric about its center too, so the search stays under a quarter cell. */
const MAX_OFFSET = 0.22;

/** The symmetry that an offset of `MAX_OFFSET` must gain, so that a tie goes to the prediction. */
const OFFSET_PENALTY = 0.15;

/** Noise alone reaches about this correlation, so confidence starts here. */
const MIN_SYMMETRY = 0.5;

/** Color levels (0 to 255) a sample. Much fainter structure is rounding or compression. */
const MIN_CONTRAST = 0.3;

/** The correlation of `upper` with `lower` mirrored about the bin `doubledAxis` / 2. */
function correlateMirrored(upper: Float32Array, lower: Float32Array, doubledAxis: number): number {
  const count = upper.length;
  let sum = 0;
  for (let bin = 0; bin < count; bin++) {
    sum += upper[bin] * lower[(doubledAxis - bin + 2 * count) % count];
  }
  return sum;
}

function sumSquares(profile: Float32Array): number {
  let sum = 0;
  for (let bin = 0; bin < profile.length; bin++) sum += profile[bin] * profile[bin];
  return sum;
}

/**
 * How far, in cells, the vertical boundaries of a tile lie from whole numbers. A line, a change of
 * fill and the gap between round beads all give edges that are symmetric about the boundary.
 */
function measureOffset(image: RgbaImage, toImage: Homography, tileSize: number, dither: number) {
  const cellPixels = measureUnitLength(toImage, tileSize / 2, tileSize / 2);
  const binCount = Math.max(MIN_BINS_PER_CELL, Math.min(MAX_BINS_PER_CELL, Math.floor(cellPixels)));
  const colors = new Float32Array((tileSize * binCount + 1) * 3);
  const upper = new Float32Array(binCount);
  const lower = new Float32Array(binCount);
  // Each tile shifts its bins by another fraction, so that rounding to pixels averages out.
  const origin = (dither - 0.5) / binCount;
  const halfBinCount = binCount >> 1;
  const startX = origin - (halfBinCount + 1) / binCount;
  for (let row = 0; row < tileSize; row++) {
    scanColors(image, toImage, startX, row + MARGIN_OFFSET, 1 / binCount, colors);
    addDifferences(colors, 1, upper);
    scanColors(image, toImage, startX, row + 1 - MARGIN_OFFSET, 1 / binCount, colors);
    addDifferences(colors, 1, lower);
  }
  subtractMean(upper);
  subtractMean(lower);
  const floor = binCount * (MIN_CONTRAST * tileSize ** 2) ** 2;
  const norm = Math.sqrt((sumSquares(upper) + floor) * (sumSquares(lower) + floor));
  const getSymmetry = (step: number): number =>
    correlateMirrored(upper, lower, 2 * halfBinCount + step) / norm;

  const maxStep = Math.floor(2 * binCount * MAX_OFFSET);
  let bestStep = 0;
  let bestScore = -Infinity;
  for (let step = -maxStep; step <= maxStep; step++) {
    const score = getSymmetry(step) - OFFSET_PENALTY * (step / maxStep) ** 2;
    if (score > bestScore) {
      bestStep = step;
      bestScore = score;
    }
  }
  const symmetry = getSymmetry(bestStep);
  const fraction = interpolatePeak(getSymmetry(bestStep - 1), symmetry, getSymmetry(bestStep + 1));
  return {
    offset: origin + (bestStep + fraction) / (2 * binCount),
    confidence: (Math.max(0, symmetry - MIN_SYMMETRY) / (1 - MIN_SYMMETRY)) ** 2,
  };
}

/** Measures the tile of `tileSize` × `tileSize` cells whose top left is at (`left`, `top`). */
export function observeTile(
  image: RgbaImage,
  model: LatticeModel,
  left: number,
  top: number,
  tileSize: number,
): Observation {
  const bounds = { left, top, right: left + tileSize, bottom: top + tileSize };
  const toImage = computeBlockHomography(model, bounds);
  const dither = getScatteredFraction(Math.abs(left * 7 + top * 13));
  const across = measureOffset(image, toImage, tileSize, dither);
  const down = measureOffset(image, transposeAxes(toImage), tileSize, dither);
  const center = tileSize / 2;
  return {
    column: left + center,
    row: top + center,
    point: projectPoint(toImage, center + across.offset, center + down.offset),
    xConfidence: across.confidence,
    yConfidence: down.confidence,
  };
}
