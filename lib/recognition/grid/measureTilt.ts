"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { addDifferences, getScatteredFraction, scanColors } from "./scanLine";

const BIN_COUNT = 240;
const SCAN_LINE_COUNT = 28;

/** The scan lines cover this share of the window's height. Fewer rows allow coarser slope steps. */
const HEIGHT_SHARE = 0.4;

/** About 35 degrees. At 45, the diagonals of a lattice line up as well as its columns. */
const MAX_SLOPE = 0.7;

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

/**
 * The slope (x for each y) of the near-vertical edges in the window from -0.5 to 0.5 of a plane:
 * the one along which they pile up most sharply.
 */
export function measureTilt(image: RgbaImage, toImage: Homography): number {
  const edges = listEdges(image, toImage);
  const slopeStep = 1 / (HEIGHT_SHARE * BIN_COUNT);
  const maxStep = Math.round(MAX_SLOPE / slopeStep);
  const sums = new Float32Array(BIN_COUNT);
  let bestSlope = 0;
  let bestSharpness = 0;
  for (let step = -maxStep; step <= maxStep; step++) {
    const slope = step * slopeStep;
    sums.fill(0);
    let sharpness = 0;
    for (let index = 0; index < edges.length; index++) {
      const { x, y, weight } = edges[index];
      const bin = ((x - slope * y + BIN_COUNT + 0.5) | 0) % BIN_COUNT;
      sharpness += weight * sums[bin];
      sums[bin] += weight;
    }
    if (sharpness > bestSharpness) {
      bestSharpness = sharpness;
      bestSlope = slope;
    }
  }
  return bestSlope;
}
