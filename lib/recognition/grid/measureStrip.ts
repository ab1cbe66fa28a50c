"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { addDifferences, measureUnitLength, scanColors, subtractMean } from "./scanLine";

/** What one row or column of cells shows. */
export type StripEvidence = {
  /** From 0 to 1: how alike its cells' edges are, in the weaker of its two halves. */
  coherence: number;
  /** `coherence` in standard deviations of what unrelated edges would give. */
  significance: number;
  /** Cells with a clear edge that crosses the strip on a boundary. */
  alignedCount: number;
  /** Cells with a clear edge away from the boundaries. */
  strayCount: number;
  /** The share of its cells that reach outside the image. */
  outsideShare: number;
  /** The red, green and blue beside each cell's label. */
  colors: number[][];
};

const MIN_BINS_PER_CELL = 5;
const MAX_BINS_PER_CELL = 12;

/** Cells from the strip's edges: beside the labels, and still on a round bead. */
const SCAN_LINE_OFFSETS = [0.2, 0.8];

/** Cells. An edge this close to a boundary lies on it. */
const BOUNDARY_TOLERANCE = 0.2;

/** Color levels (0 to 255) between neighboring bins. Noise and compression stay below this. */
const CLEAR_EDGE = 10;

/** The spread of the square roots of a cell's edges at which the cell counts half. */
const MIN_CONTRAST = 0.25;

/** Turns `edges` into a profile of zero mean and at most unit length, and returns its energy. */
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

/** Scans each of `cells` (see `listStripCells`) across its near boundary, on two lines. */
export function measureStrip(image: RgbaImage, cells: Homography[]): StripEvidence {
  const cellPixels = Math.floor(measureUnitLength(cells[0], 0.5, 0.5));
  const binCount = Math.max(MIN_BINS_PER_CELL, Math.min(MAX_BINS_PER_CELL, cellPixels));
  const boundaryBin = binCount >> 1;
  const colors = new Float32Array((binCount + 1) * 3);
  const edges = new Float32Array(binCount);
  const lines = SCAN_LINE_OFFSETS.map((y) => ({ y, sums: new Float32Array(binCount), energy: 0 }));
  const counts = { aligned: 0, stray: 0, outside: 0 };
  const cellColors: number[][] = [];

  for (const toImage of cells) {
    let isAligned = true;
    let isStray = false;
    let isOutside = false;
    for (const line of lines) {
      scanColors(image, toImage, -(boundaryBin + 1) / binCount, line.y, 1 / binCount, colors);
      addDifferences(colors, 1, edges.fill(0));
      let onBoundary = 0;
      let offBoundary = 0;
      for (let bin = 0; bin < binCount; bin++) {
        const isNear = Math.abs(bin - boundaryBin) <= BOUNDARY_TOLERANCE * binCount;
        if (isNear && edges[bin] > onBoundary) onBoundary = edges[bin];
        if (!isNear && edges[bin] > offBoundary) offBoundary = edges[bin];
      }
      isAligned &&= onBoundary >= CLEAR_EDGE / 2 && onBoundary > offBoundary;
      isStray ||= offBoundary >= CLEAR_EDGE && offBoundary > onBoundary / 2;
      isOutside ||= colors[binCount * 3] < 0;
      line.energy += addNormalized(edges, line.sums);
    }
    if (isAligned) counts.aligned++;
    else if (isStray) counts.stray++;
    if (isOutside) counts.outside++;
    cellColors.push(Array.from(colors.subarray(-3)));
  }

  // The squared sum, less each profile's product with itself, is the sum over all pairs of cells.
  const pairSums = lines.map(
    ({ sums, energy }) => sums.reduce((total, value) => total + value * value, 0) - energy,
  );
  const significances = pairSums.map(
    (pairSum, index) => (pairSum / (lines[index].energy + 1)) * Math.sqrt(binCount / 4),
  );
  return {
    coherence: Math.min(...pairSums) / cells.length ** 2,
    significance: Math.min(...significances),
    alignedCount: counts.aligned,
    strayCount: counts.stray,
    outsideShare: counts.outside / cells.length,
    colors: cellColors,
  };
}
