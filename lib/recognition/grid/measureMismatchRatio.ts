"worklet";

import { composeHomographies, computeRectangleHomography } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import { MAX_DIFFERENCE, MIN_DIFFERENCE } from "./findBlockPhase";
import { measureColorDistance, samplePoints } from "./scanLine";

/** The spacing of the samples grows by one cell for this many cells along the longer side. */
const CELLS_PER_SPACING_STEP = 24;

/** Cells added to the whole-number spacing of the samples, so that they meet every part of a cell. */
const SPACING_DRIFT = 0.382;

/** The differences of a few clear changes of fill. It keeps the ratio of a flat area near 1. */
const DIFFERENCE_FLOOR = 5 * MAX_DIFFERENCE;

/**
 * How much the picture differs from itself one cell away, divided by how much it does two cells away.
 * Adjacent beads are more often equal than distant ones, so the true pitch stays below about 1. At
 * half of it, the two halves of a label or a round bead differ, and the ratio is higher.
 */
export function measureMismatchRatio(
  image: RgbaImage,
  corners: Corners,
  { width, height }: GridSize,
): number {
  const toImage = computeRectangleHomography(width, height, corners);
  const spacing = Math.floor(Math.max(width, height) / CELLS_PER_SPACING_STEP) + SPACING_DRIFT;
  const columnCount = Math.max(1, Math.floor((width - 2) / spacing));
  const rowCount = Math.max(1, Math.floor((height - 2) / spacing));
  const sampleShifted = (x: number, y: number): Uint8Array => {
    const shifted = composeHomographies(toImage, [1, 0, x, 0, 1, y, 0, 0, 1]);
    return samplePoints(image, shifted, columnCount, rowCount, spacing);
  };
  const samples = sampleShifted(0, 0);
  const sumDifferences = (distance: number): number => {
    let sum = DIFFERENCE_FLOOR;
    for (const shifted of [sampleShifted(distance, 0), sampleShifted(0, distance)]) {
      for (let offset = 0; offset < samples.length; offset += 3) {
        const difference = measureColorDistance(samples, offset, shifted, offset);
        if (difference > MIN_DIFFERENCE) sum += Math.min(MAX_DIFFERENCE, difference);
      }
    }
    return sum;
  };
  return sumDifferences(1) / sumDifferences(2);
}
