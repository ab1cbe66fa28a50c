"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { addDifferences, getScatteredFraction, scanColors, transposeAxes } from "./scanLine";

/** Bins across the window, and scan lines through it. */
const BIN_COUNT = 240;
const SCAN_LINE_COUNT = 28;

/** The scan lines cover this share of the window's height. Fewer rows allow coarser slope steps. */
const HEIGHT_SHARE = 0.4;

/** A step moves the last scan line by one bin against the first. */
const SLOPE_STEP = 1 / (HEIGHT_SHARE * BIN_COUNT);

/** About 35 degrees. At 45, the diagonals of a lattice line up as well as its columns. */
const MAX_STEP = Math.round(0.7 / SLOPE_STEP);

/** About 12 degrees, by which perspective may skew rows against columns. */
const MAX_SHEAR_STEP = Math.round(0.21 / SLOPE_STEP);

/** Color levels (0 to 255). A weaker edge is left out to save time. */
const MIN_EDGE = 2;

/** The strongest edges are kept, so that the search takes the same time in any picture. */
const MAX_EDGE_COUNT = 700;

type Edge = { x: number; y: number; weight: number };

function listEdges(image: RgbaImage, toImage: Homography): Edge[] {
  const colors = new Float32Array((BIN_COUNT + 1) * 3);
  const differences = new Float32Array(BIN_COUNT);
  const edges: Edge[] = [];
  for (let line = 0; line < SCAN_LINE_COUNT; line++) {
    const y = ((line + getScatteredFraction(line)) / SCAN_LINE_COUNT - 0.5) * HEIGHT_SHARE;
    scanColors(image, toImage, -0.5, y, 1 / BIN_COUNT, colors);
    addDifferences(colors, 1, differences.fill(0));
    for (let x = 1; x < BIN_COUNT - 1; x++) {
      const difference = differences[x];
      if (
        difference < MIN_EDGE ||
        difference < differences[x - 1] ||
        difference <= differences[x + 1]
      )
        continue;
      edges.push({ x, y: y * BIN_COUNT, weight: difference ** 0.5 });
    }
  }
  return edges.sort((first, second) => second.weight - first.weight).slice(0, MAX_EDGE_COUNT);
}

/** For each slope step, how sharply the near-vertical edges pile up along it, relative to the mean. */
function measureSharpness(image: RgbaImage, toImage: Homography): number[] {
  const edges = listEdges(image, toImage);
  const sums = new Float32Array(BIN_COUNT);
  const sharpnesses = Array.from({ length: 2 * MAX_STEP + 1 }, (_, step) => {
    const slope = (step - MAX_STEP) * SLOPE_STEP;
    sums.fill(0);
    let sharpness = 0;
    for (let index = 0; index < edges.length; index++) {
      const { x, y, weight } = edges[index];
      const bin = ((x - slope * y + BIN_COUNT + 0.5) | 0) % BIN_COUNT;
      sharpness += weight * sums[bin];
      sums[bin] += weight;
    }
    return sharpness;
  });
  const mean = sharpnesses.reduce((sum, sharpness) => sum + sharpness, 1) / sharpnesses.length;
  return sharpnesses.map((sharpness) => sharpness / mean);
}

/**
 * The directions of the columns (x for each y) and the rows (y for each x) in the window from -0.5
 * to 0.5 of a plane: the nearly perpendicular pair along which edges pile up most sharply.
 */
export function measureTilt(
  image: RgbaImage,
  toImage: Homography,
): { columnSlope: number; rowSlope: number } {
  const columns = measureSharpness(image, toImage);
  const rows = measureSharpness(image, transposeAxes(toImage));
  const best = { columnStep: 0, rowStep: 0, sharpness: 0 };
  for (let columnStep = -MAX_STEP; columnStep <= MAX_STEP; columnStep++) {
    const lastRowStep = Math.min(MAX_STEP, MAX_SHEAR_STEP - columnStep);
    for (
      let rowStep = Math.max(-MAX_STEP, -MAX_SHEAR_STEP - columnStep);
      rowStep <= lastRowStep;
      rowStep++
    ) {
      const sharpness = columns[columnStep + MAX_STEP] * rows[rowStep + MAX_STEP];
      if (sharpness > best.sharpness) Object.assign(best, { columnStep, rowStep, sharpness });
    }
  }
  return { columnSlope: best.columnStep * SLOPE_STEP, rowSlope: best.rowStep * SLOPE_STEP };
}
