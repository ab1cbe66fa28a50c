"worklet";

import { type Homography, projectPoint } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";
import { clamp } from "@/lib/recognition/cells/statistics";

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
  /** The confidences, lowered where labels and not boundaries make most of the edges. */
  xWeight: number;
  yWeight: number;
};

/**
 * Which edges on a cell's two scan lines count. "shared" are those that cross both, which leaves out
 * a label in a corner. "all" also uses centered labels, which a chart without lines depends on.
 */
export type EdgeMode = "all" | "shared";

/** Cells from a cell's top and bottom. A scan line there clears both the label and the line. */
const MARGIN_OFFSETS = [0.19, 0.13];

/** Edges count fully up to `near` cells from the boundary, and less at `far`, where labels are. */
const EDGE_WINDOW = { near: 0.2, far: 0.4, minWeight: 0.3 };

/** Labels sit a little off center, so a tile with a smaller share of edges on its boundaries counts less. */
const CLEAR_BOUNDARY_SHARE = 0.6;
const MIN_LABEL_WEIGHT = 0.02;

const MIN_BINS_PER_CELL = 6;
const MAX_BINS_PER_CELL = 16;

/** Cells. A cell is symmetric about its center too, so the search stays under a quarter cell. */
const MAX_OFFSET = 0.22;

/** The symmetry that an offset of `MAX_OFFSET` must gain, so that a tie goes to the prediction. */
const OFFSET_PENALTY = 0.15;

/** Noise alone reaches about this correlation, so confidence starts here. */
const MIN_SYMMETRY = 0.5;

/** The spread of the square roots of a tile's edges. Fainter structure is rounding or compression. */
const MIN_CONTRAST = 0.08;

/** The correlation of `evenRows` with `oddRows` mirrored about the bin `doubledAxis` / 2. */
function correlateMirrored(
  evenRows: Float32Array,
  oddRows: Float32Array,
  doubledAxis: number,
): number {
  const count = evenRows.length;
  let sum = 0;
  for (let bin = 0; bin < count; bin++) {
    sum += evenRows[bin] * oddRows[(doubledAxis - bin + 2 * count) % count];
  }
  return sum;
}

function sumSquares(profile: Float32Array): number {
  let sum = 0;
  for (let bin = 0; bin < profile.length; bin++) sum += profile[bin] * profile[bin];
  return sum;
}

/** From `MIN_LABEL_WEIGHT` to 1: whether the edges lie near the boundary, or where labels are. */
function rateBoundaryEdges(evenRows: Float32Array, oddRows: Float32Array): number {
  const binCount = evenRows.length;
  let near = 0;
  let total = Number.MIN_VALUE;
  for (let bin = 0; bin < binCount; bin++) {
    const edge = evenRows[bin] + oddRows[bin];
    if (Math.abs(bin - (binCount >> 1)) < binCount / 4) near += edge;
    total += edge;
  }
  return clamp((near / total / CLEAR_BOUNDARY_SHARE) ** 4, MIN_LABEL_WEIGHT, 1);
}

/** Prepares edges that were summed over `sampleCount` cells, with the boundary in the middle bin. */
function weighEdges(profile: Float32Array, sampleCount: number): void {
  const binCount = profile.length;
  // The square root evens out a strong edge on one side of a boundary and a weak one on the other.
  for (let bin = 0; bin < binCount; bin++) profile[bin] = (profile[bin] / sampleCount) ** 0.5;
  subtractMean(profile);
  const { near, far, minWeight } = EDGE_WINDOW;
  for (let bin = 0; bin < binCount; bin++) {
    const distance = Math.abs(bin - (binCount >> 1)) / binCount;
    profile[bin] *= clamp((far - distance) / (far - near), minWeight, 1);
  }
}

/**
 * How far, in cells, the vertical boundaries of a tile lie from whole numbers. A line, a change of
 * fill and the gap between round beads all give edges that are symmetric about the boundary.
 * Even rows are compared with mirrored odd rows, so that noise cannot agree with itself.
 */
function measureOffset(
  image: RgbaImage,
  toImage: Homography,
  tileSize: number,
  dither: number,
  edgeMode: EdgeMode,
) {
  const cellPixels = measureUnitLength(toImage, tileSize / 2, tileSize / 2);
  const binCount = clamp(Math.floor(cellPixels), MIN_BINS_PER_CELL, MAX_BINS_PER_CELL);
  const colors = new Float32Array((tileSize * binCount + 1) * 3);
  // Each tile shifts its bins by another fraction, so that rounding to pixels averages out.
  const origin = (dither - 0.5) / binCount;
  const halfBinCount = binCount >> 1;
  const startX = origin - (halfBinCount + 1) / binCount;
  const [evenRows, oddRows] = [0, 1].map((firstRow) => {
    const upperEdges = new Float32Array(binCount);
    const lowerEdges = new Float32Array(binCount);
    for (let row = firstRow; row < tileSize; row += 2) {
      const margin = MARGIN_OFFSETS[(row >> 1) % MARGIN_OFFSETS.length];
      scanColors(image, toImage, startX, row + margin, 1 / binCount, colors);
      addDifferences(colors, 1, upperEdges);
      scanColors(image, toImage, startX, row + 1 - margin, 1 / binCount, colors);
      addDifferences(colors, 1, lowerEdges);
    }
    return upperEdges.map((edge, bin) =>
      edgeMode === "all" ? edge + lowerEdges[bin] : 2 * Math.min(edge, lowerEdges[bin]),
    );
  });
  const boundaryRating = rateBoundaryEdges(evenRows, oddRows);
  weighEdges(evenRows, tileSize ** 2);
  weighEdges(oddRows, tileSize ** 2);
  const floor = binCount * MIN_CONTRAST ** 2;
  const norm = Math.sqrt((sumSquares(evenRows) + floor) * (sumSquares(oddRows) + floor));
  const getSymmetry = (step: number): number =>
    correlateMirrored(evenRows, oddRows, 2 * halfBinCount + step) / norm;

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
  const confidence = (Math.max(0, symmetry - MIN_SYMMETRY) / (1 - MIN_SYMMETRY)) ** 2;
  return {
    offset: origin + (bestStep + fraction) / (2 * binCount),
    confidence,
    weight: confidence * boundaryRating,
  };
}

/** Measures the tile of `tileSize` × `tileSize` cells whose top left is at (`left`, `top`). */
export function observeTile(
  image: RgbaImage,
  model: LatticeModel,
  left: number,
  top: number,
  tileSize: number,
  edgeMode: EdgeMode,
): Observation {
  const bounds = { left, top, right: left + tileSize, bottom: top + tileSize };
  const toImage = computeBlockHomography(model, bounds);
  const dither = getScatteredFraction(Math.abs(left * 7 + top * 13));
  const across = measureOffset(image, toImage, tileSize, dither, edgeMode);
  const down = measureOffset(image, transposeAxes(toImage), tileSize, dither, edgeMode);
  const center = tileSize / 2;
  return {
    column: left + center,
    row: top + center,
    point: projectPoint(toImage, center + across.offset, center + down.offset),
    xConfidence: across.confidence,
    yConfidence: down.confidence,
    xWeight: across.weight,
    yWeight: down.weight,
  };
}
