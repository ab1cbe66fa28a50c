"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import type { Lab } from "@/lib/color/lab";
import { PALETTE } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { computeQuantile } from "../cells/statistics";
import type { ReadCluster } from "../labels/readClusters";
import { type ColorPair, fitColorTransform } from "./fitColorTransform";

/** How the chart's printed codes, taken as a whole, relate to the palette. */
export type PaletteComparison = {
  /** Maps a fill on this chart to the palette's rendering of the same bead. */
  transformColor: (color: Lab) => Lab;
  /** The typical fill distance that remains. */
  spread: number;
  isOtherBrand: boolean;
};

/** The probability from which a reading counts as evidence about the chart. */
const MIN_PROBABILITY = 0.8;
/** Fewer codes can't show that the chart's colors are the palette's. */
const MIN_PAIR_COUNT = 3;
const DEFAULT_SPREAD = 4;
/** ΔE2000 beyond which two tools rarely draw one code. */
const CONTRADICTION_DELTA_E = 12;
/** The share of codes that contradict their colors on another brand's chart. */
const MIN_CONTRADICTION_SHARE = 0.3;

export function findLargestIndex(values: ArrayLike<number>): number {
  let best = 0;
  for (let index = 1; index < values.length; index++)
    if (values[index] > values[best]) best = index;
  return best;
}

/** `clusters` are sorted largest first, so each code is represented by its largest cluster. */
export function compareWithPalette(clusters: readonly ReadCluster[]): PaletteComparison {
  const pairsByCode = new Map<number, ColorPair>();
  let labelledCellCount = 0;
  let foreignCellCount = 0;
  for (const { cells, color, reading } of clusters) {
    const paletteProbability = reading.codes.reduce((sum, probability) => sum + probability, 0);
    labelledCellCount += cells.length * (1 - reading.blank);
    foreignCellCount += cells.length * (1 - reading.blank - paletteProbability);
    const code = findLargestIndex(reading.codes);
    if (reading.codes[code] >= MIN_PROBABILITY && !pairsByCode.has(code)) {
      pairsByCode.set(code, { observed: color, expected: PALETTE[code].lab });
    }
  }
  const pairs = [...pairsByCode.values()];
  const transformColor = fitColorTransform(pairs);
  const distances = pairs.map(({ observed, expected }) =>
    Math.sqrt(measureSquaredFillDistance(transformColor(observed), expected)),
  );
  const deltas = pairs.map(({ observed, expected }) =>
    computeDeltaE2000(transformColor(observed), expected),
  );
  const contradictionCount = deltas.filter((deltaE) => deltaE > CONTRADICTION_DELTA_E).length;
  return {
    transformColor,
    spread: pairs.length < MIN_PAIR_COUNT ? DEFAULT_SPREAD : computeQuantile(distances, 0.6),
    isOtherBrand:
      foreignCellCount > labelledCellCount / 2 ||
      contradictionCount > MIN_CONTRADICTION_SHARE * pairs.length,
  };
}
