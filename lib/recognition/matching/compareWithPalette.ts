"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import type { Lab } from "@/lib/color/lab";
import { PALETTE } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { computeQuantile, computeSum, findLargestIndex } from "../cells/statistics";
import type { ReadCluster } from "../labels/readClusters";
import { findNearestVariant } from "./findNearestVariant";
import { type ColorPair, fitColorTransform } from "./fitColorTransform";

/** How the chart's printed codes, taken as a whole, relate to the palette. */
export type PaletteComparison = {
  /** Maps a fill on this chart to the palette's rendering of the same bead. */
  transformColor: (color: Lab) => Lab;
  /** The typical fill distance that remains. */
  spread: number;
  /** Whether the fills are the palette's own values, as in the app's exports. */
  isExact: boolean;
  /** Whether most codes are outside the palette or contradict their colors. */
  isOtherBrand: boolean;
};

/** The probability from which a reading counts as evidence about the chart. */
const MIN_PROBABILITY = 0.8;
/** This many of the largest clusters count as evidence even if they have one cell. */
const MIN_EVIDENCE_CLUSTER_COUNT = 12;
/** ΔE2000 beyond which two tools hardly ever draw one code. */
const CONTRADICTION_DELTA_E = 18;
/** The share of codes in exactly the palette's color on a chart that uses the palette's values. */
const EXACT_SHARE = 0.85;
/** Less than the distance between any two sRGB colors, in Lab units. */
export const EXACT_DISTANCE = 0.05;

/** `clusters` are sorted largest first, so each code is represented by its largest cluster. */
export function compareWithPalette(clusters: readonly ReadCluster[]): PaletteComparison {
  const pairsByCode = new Map<number, ColorPair>();
  let labeledCellCount = 0;
  let foreignCellCount = 0;
  for (const [rank, { cells, color, reading }] of clusters.entries()) {
    const paletteProbability = computeSum(reading.codes);
    labeledCellCount += cells.length * (1 - reading.blank);
    foreignCellCount += cells.length * (1 - reading.blank - paletteProbability);
    const code = findLargestIndex(reading.codes);
    // Stray misreadings are single cells, and must not outvote a chart's few large areas.
    const isTypical = cells.length > 1 || rank < MIN_EVIDENCE_CLUSTER_COUNT;
    if (isTypical && reading.codes[code] >= MIN_PROBABILITY && !pairsByCode.has(code)) {
      pairsByCode.set(code, { observed: color, expected: findNearestVariant(code, color) });
    }
  }
  const pairs = [...pairsByCode.values()];
  const deltas = pairs.map(({ observed, expected }) => computeDeltaE2000(observed, expected));
  const contradictionCount = deltas.filter((deltaE) => deltaE > CONTRADICTION_DELTA_E).length;
  const isOtherBrand =
    foreignCellCount > labeledCellCount / 2 || contradictionCount > pairs.length / 2;
  const exactPairs = [...pairsByCode].filter(
    ([code, { observed }]) =>
      measureSquaredFillDistance(observed, PALETTE[code].lab) < EXACT_DISTANCE ** 2,
  );
  const isExact = exactPairs.length > EXACT_SHARE * pairs.length;

  const transformColor = fitColorTransform(isExact || isOtherBrand ? [] : pairs);
  const distances = pairs.map(({ observed, expected }) =>
    Math.sqrt(measureSquaredFillDistance(transformColor(observed), expected)),
  );
  return { transformColor, spread: computeQuantile(distances, 0.5), isExact, isOtherBrand };
}
