"worklet";

import { computeRectangleHomography, type Homography, measureSides } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import { autocorrelate } from "./autocorrelate";
import { findPeriods, type Period } from "./findPeriods";
import {
  addDifferences,
  getScatteredFraction,
  scanColors,
  subtractMean,
  transposeAxes,
} from "./scanLine";

/** Bins along a profile: over 6 a cell at 200 cells, and it pads to a 2048-point transform. */
const MAX_BIN_COUNT = 1364;

/** Bands across the area. Each is thin enough that a slightly tilted line stays in one bin. */
const BAND_COUNT = 12;
const SCAN_LINES_PER_BAND = 4;

/** Cells across the area at least: the smallest pattern, cropped half a cell short on each side. */
const MIN_CELL_COUNT = 4;

/** Cells are square, but a tilted camera shortens one side by up to this factor. */
const MAX_ASPECT_RATIO = 1.35;

const MIN_LEVELNESS = 0.55;
const MIN_RELATIVE_STRENGTH = 0.35;

/** The periods, in pixels, of the edges along the rows of a plane that is measured in pixels. */
function findRowPeriods(
  image: RgbaImage,
  toImage: Homography,
  width: number,
  height: number,
): Period[] {
  const binCount = Math.min(MAX_BIN_COUNT, Math.ceil(width));
  const binWidth = width / binCount;
  const colors = new Float32Array((binCount + 1) * 3);
  const edges = new Float32Array(binCount);
  const profiles: Float32Array[] = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    const profile = new Float32Array(binCount);
    for (let line = 0; line < SCAN_LINES_PER_BAND; line++) {
      // Irregular spacing keeps the scan lines from all meeting the same part of a cell.
      const position = getScatteredFraction(band * SCAN_LINES_PER_BAND + line);
      const y = ((band + position) / BAND_COUNT) * height;
      scanColors(image, toImage, (-line / SCAN_LINES_PER_BAND) * binWidth, y, binWidth, colors);
      addDifferences(colors, 1, edges.fill(0));
      // The square root lets faint lines count beside heavy ones.
      for (let index = 0; index < binCount; index++) profile[index] += edges[index] ** 0.5;
    }
    subtractMean(profile);
    profiles.push(profile);
  }
  return findPeriods(autocorrelate(profiles), binCount / MIN_CELL_COUNT).map((period) => ({
    ...period,
    length: period.length * binWidth,
  }));
}

/** The number of cells across and down `corners`, with fractions, or null if no edges repeat. */
export function estimateCellCounts(image: RgbaImage, corners: Corners): GridSize | null {
  const { width, height } = measureSides(corners);
  const toImage = computeRectangleHomography(width, height, corners);
  const rowPeriods = findRowPeriods(image, toImage, width, height);
  const columnPeriods = findRowPeriods(image, transposeAxes(toImage), height, width);
  const pairs = rowPeriods.flatMap((across) =>
    columnPeriods
      .filter(
        (down) => Math.abs(Math.log(down.length / across.length)) < Math.log(MAX_ASPECT_RATIO),
      )
      .map((down) => ({
        across: across.length,
        down: down.length,
        strength: across.strength + down.strength,
        minStrength: across.minStrength + down.minStrength,
      })),
  );
  const maxStrength = Math.max(...pairs.map((pair) => pair.minStrength));
  const eligible = pairs.filter(
    ({ strength, minStrength }) =>
      minStrength >= MIN_LEVELNESS * strength && minStrength >= MIN_RELATIVE_STRENGTH * maxStrength,
  );
  if (eligible.length === 0) return null;
  const best = eligible
    .filter(({ across }) => across < eligible[0].across * MAX_ASPECT_RATIO)
    .sort((first, second) => second.minStrength - first.minStrength)[0];
  return { width: width / best.across, height: height / best.down };
}
