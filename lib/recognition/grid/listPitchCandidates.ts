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

/** The cells across and down an area, with fractions, at one pitch at which its edges repeat. */
export type PitchCandidate = GridSize & {
  /** From 0 to 1: how regularly edges repeat at this pitch, as the mean of both axes. */
  strength: number;
  /** From 0 to 1. It is low if only some of the lattice's lines have edges. */
  levelness: number;
};

/** Bins along a profile: over 6 a cell at 200 cells, and it pads to a 2048-point transform. */
const MAX_BIN_COUNT = 1364;

/** Bands across the area. Each is thin enough that a slightly tilted line stays in one bin. */
const BAND_COUNT = 12;
const SCAN_LINES_PER_BAND = 4;

/** Bins. A shorter period cannot be told from the pixel raster. */
const MIN_PERIOD = 3.5;

/** Longer periods are sought in merged bins, where a pitch that varies a little still peaks. */
const COARSE_PERIODS = { min: 8, max: 27 };
const SCALE_STEP = 3;

/** Cells across the area at least: the smallest pattern, cropped half a cell short on each side. */
const MIN_CELL_COUNT = 4;

/** Cells are square, but a tilted camera shortens one side by up to this factor. */
const MAX_ASPECT_RATIO = 1.35;
const TYPICAL_LOG_ASPECT_RATIO = 0.22;

/** Pixels. Below this, the harmonics of a cell's edges are finer than the pixel raster. */
const MAX_ALIASED_PITCH = 6;

/** A candidate with a smaller share of the best one's strength is dropped. */
const MIN_RELATIVE_STRENGTH = 0.2;
const MAX_CANDIDATE_COUNT = 7;

/** Two pitches closer than this factor are the same candidate. */
const SAME_PITCH_RATIO = 1.08;

function mergeBins(profile: Float32Array, scale: number): Float32Array {
  if (scale === 1) return profile;
  const merged = new Float32Array(Math.floor(profile.length / scale));
  for (let bin = 0; bin < merged.length * scale; bin++) merged[(bin / scale) | 0] += profile[bin];
  return merged;
}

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
  const periods: Period[] = [];
  const maxPeriod = binCount / MIN_CELL_COUNT;
  for (let scale = 1; scale === 1 || scale * COARSE_PERIODS.min < maxPeriod; scale *= SCALE_STEP) {
    const correlations = autocorrelate(profiles.map((profile) => mergeBins(profile, scale)));
    const minPeriod = scale === 1 ? MIN_PERIOD : COARSE_PERIODS.min;
    const found = findPeriods(
      correlations,
      minPeriod,
      Math.min(COARSE_PERIODS.max, maxPeriod / scale),
    );
    periods.push(
      ...found.map((period) => ({ ...period, length: period.length * scale * binWidth })),
    );
  }
  return periods;
}

function isWithinRatio(first: number, second: number, ratio: number): boolean {
  return first < second * ratio && second < first * ratio;
}

/** 1 for a square cell, and less the more its sides differ. */
function rateSquareness(across: number, down: number): number {
  return 1 / (1 + (Math.log(across / down) / TYPICAL_LOG_ASPECT_RATIO) ** 2);
}

/** Aliasing shifts the weaker of two very short periods, so the stronger one stands for both. */
function getCellSides(across: Period, down: Period): [number, number] {
  if (Math.max(across.length, down.length) >= MAX_ALIASED_PITCH)
    return [across.length, down.length];
  const { length } = across.minStrength > down.minStrength ? across : down;
  return [length, length];
}

/** The strongest of `periods` that suits `period` of the other axis, or else a square cell's. */
function findPartner(period: Period, periods: Period[]): Period {
  const rate = ({ length, minStrength }: Period): number =>
    minStrength * rateSquareness(length, period.length);
  return periods
    .filter(({ length }) => isWithinRatio(length, period.length, MAX_ASPECT_RATIO))
    .reduce((best, other) => (rate(other) > rate(best) ? other : best), {
      length: period.length,
      strength: 0,
      minStrength: 0,
    });
}

/** The pitches at which the edges inside `corners` repeat, finest first. */
export function listPitchCandidates(image: RgbaImage, corners: Corners): PitchCandidate[] {
  const { width, height } = measureSides(corners);
  const toImage = computeRectangleHomography(width, height, corners);
  const rowPeriods = findRowPeriods(image, toImage, width, height);
  const columnPeriods = findRowPeriods(image, transposeAxes(toImage), height, width);
  const candidates = [
    ...rowPeriods.map((across) => [across, findPartner(across, columnPeriods)]),
    ...columnPeriods.map((down) => [findPartner(down, rowPeriods), down]),
  ]
    .map(([across, down]) => {
      const [cellWidth, cellHeight] = getCellSides(across, down);
      const strength = (across.minStrength + down.minStrength) / 2;
      return {
        width: width / cellWidth,
        height: height / cellHeight,
        strength: strength * rateSquareness(across.length, down.length),
        levelness: (2 * strength) / (across.strength + down.strength),
      };
    })
    .sort((first, second) => second.strength - first.strength);

  const distinct: PitchCandidate[] = [];
  for (const candidate of candidates) {
    if (candidate.strength < MIN_RELATIVE_STRENGTH * candidates[0].strength) break;
    const isRepeated = distinct.some(
      (other) =>
        isWithinRatio(other.width, candidate.width, SAME_PITCH_RATIO) ||
        isWithinRatio(other.height, candidate.height, SAME_PITCH_RATIO),
    );
    if (!isRepeated) distinct.push(candidate);
  }
  return distinct.sort((first, second) => second.width - first.width).slice(0, MAX_CANDIDATE_COUNT);
}
