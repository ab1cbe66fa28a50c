"worklet";

import { type ChartImage, computeLuma, getCellFrame } from "./cellSampler";
import { fitShading } from "./fitShading";
import type { Inks } from "./sampleInks";
import { computeQuantile, listScatteredIndexes } from "./statistics";

/** Light that varies by a smaller ratio is compression noise on an exported chart. */
const MIN_SHADING_RATIO = 1.04;
const MAX_WHITE_CANDIDATE_CELLS = 2000;
/** In cells from the center of a top or bottom cell: bare paper, before or beyond a ruler. */
const MARGIN_DISTANCES = [0.8, 1.9];
/** White is the median of the samples within this ratio of this quantile's luma. */
const WHITE_QUANTILE = 0.95;
const WHITE_LUMA_RATIO = 0.95;
/** The weakest channel of paper under a warm lamp, as a share of the strongest. */
const MIN_WHITE_CHANNEL_RATIO = 0.62;
/** Luma below which the brightest color is a bead's, not paper. */
const MIN_WHITE_LUMA = 130;
/** A channel level that paper in a photo reaches only where it is overexposed. */
const PURE_WHITE_LEVEL = 248;

/** Red, green and blue in or beside `cell`. */
type ColorSample = { cell: number; color: number[] };

function sampleMargins({ width, height, pixels, lattice }: ChartImage): ColorSample[] {
  const samples: ColorSample[] = [];
  for (const [row, direction] of [
    [0, -1],
    [lattice.height - 1, 1],
  ]) {
    for (let cell = row * lattice.width; cell < (row + 1) * lattice.width; cell++) {
      const frame = getCellFrame(lattice, cell);
      for (const distance of MARGIN_DISTANCES) {
        const x = Math.floor(frame.x + direction * distance * frame.downX);
        const y = Math.floor(frame.y + direction * distance * frame.downY);
        if (x < 0 || y < 0 || x >= width || y >= height) continue;
        const pixel = pixels[y * width + x];
        samples.push({ cell, color: [0, 8, 16].map((shift) => (pixel >> shift) & 255) });
      }
    }
  }
  return samples;
}

/** An export or a scan has pure white in each quarter. Uneven light would dim one of them. */
function hasPureWhiteThroughout(
  { lattice: { width, height } }: ChartImage,
  samples: ColorSample[],
): boolean {
  const quadrants = samples
    .filter(({ color }) => Math.min(...color) >= PURE_WHITE_LEVEL)
    .map(({ cell }) => Number(cell % width < width / 2) + 2 * Number(cell < (width * height) / 2));
  return new Set(quadrants).size === 4;
}

/** The color of white paper under the photo's light, if the brightest samples look like paper. */
function estimateWhite(candidates: number[][], peakShading: number): number[] | undefined {
  const neutrals = candidates
    .map((color) => ({ color, luma: computeLuma(color[0], color[1], color[2]) }))
    .filter(({ color }) => Math.min(...color) > MIN_WHITE_CHANNEL_RATIO * Math.max(...color))
    .filter(({ luma }) => luma * peakShading > MIN_WHITE_LUMA);
  const peakLuma = computeQuantile(
    neutrals.map(({ luma }) => luma),
    WHITE_QUANTILE,
  );
  const brightest = neutrals.filter(({ luma }) => luma > WHITE_LUMA_RATIO * peakLuma);
  if (brightest.length === 0) return undefined;
  return [0, 1, 2].map((channel) =>
    computeQuantile(
      brightest.map(({ color }) => color[channel]),
      0.5,
    ),
  );
}

/** Removes a photo's shadows and color cast from the fills. Returns nothing for an evenly lit chart. */
export function correctLighting(
  chart: ChartImage,
  colors: Float32Array,
  inks: Inks,
): Float32Array | undefined {
  const samples = listScatteredIndexes(colors.length / 3, MAX_WHITE_CANDIDATE_CELLS)
    .map((cell) => ({
      cell,
      color: [colors[3 * cell], colors[3 * cell + 1], colors[3 * cell + 2]],
    }))
    .concat(sampleMargins(chart));
  if (hasPureWhiteThroughout(chart, samples)) return undefined;

  const shading = fitShading(chart.lattice, colors, inks);
  if (!shading) return undefined;
  const peakShading = computeQuantile(shading, 0.95);
  if (peakShading < MIN_SHADING_RATIO * computeQuantile(shading, 0.05)) {
    return undefined;
  }

  const evenSamples = samples.map(({ cell, color }) => color.map((value) => value / shading[cell]));
  const white = estimateWhite(evenSamples, peakShading);
  const gains = [0, 1, 2].map((channel) => (white ? 255 / white[channel] : peakShading));
  return colors.map((value, index) => (value * gains[index % 3]) / shading[(index / 3) | 0]);
}
