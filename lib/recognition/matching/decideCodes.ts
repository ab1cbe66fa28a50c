"worklet";

import type { Lab } from "@/lib/color/lab";
import { PALETTE } from "@/lib/palette/palette";

import { isPaperColor, measureSquaredFillDistance } from "../cells/fillDistance";
import { computeSum, findLargestIndex } from "../cells/statistics";
import type { LabelReading } from "../labels/labelReader";
import type { ReadCluster } from "../labels/readClusters";
import { EXACT_DISTANCE, type PaletteComparison } from "./compareWithPalette";
import { findNearestVariant } from "./findNearestVariant";

/** A palette index, and the probability that it is right. */
export type Decision = { code: number; confidence: number };

/** The confidence of a guess, which is low enough for Review to outline it. */
export const DOUBTFUL_CONFIDENCE = 0.5;

/** A code that the chart is known to use. `isConfirmed` says whether any label has shown it. */
type KnownCode = { color: Lab; cellCount: number; isConfirmed: boolean };

/** The chance that the reader is wrong although it is certain. */
const MISREAD_PROBABILITY = 0.002;
const CERTAIN_PROBABILITY = 0.98;
/** A label confirms a code that it reads with at least this probability. */
const CONFIRMING_PROBABILITY = 0.05;
/** The fill distance, beyond the color tolerance, within which a disturbed label keeps a known code. */
const KNOWN_FILL_MARGIN = 6;
/** For each of a cluster's cells, the prior weight of a new code, against about 1 for a known one. */
const NEW_CODE_WEIGHT = 0.03;
/** The factor on that weight when a known code has the same fill. */
const SHARED_FILL_FACTOR = 0.2;
/** A known code's weight grows with this power of its cell count, relative to the cluster's. */
const CELL_COUNT_EXPONENT = 0.25;
/** The fill distance between two tools' colors for one code is at least this. */
const MIN_PALETTE_SPREAD = 3;
/** A tool draws a few codes in quite another color: their share, and their fill distance. */
const ODD_COLORS = { share: 0.004, spread: 16 };
/** The fill distance by which a watermark moves a single cell, even on a lossless chart. */
const WATERMARK_SPREAD = 1.5;

/** Falls from 1 with a heavy tail, as a Student's t density does. */
function computeFillLikelihood(color: Lab, center: Lab, spread: number): number {
  const base = 1 + measureSquaredFillDistance(color, center) / (spread * spread);
  return 1 / (base * base);
}

function computeOddLikelihood(color: Lab, center: Lab): number {
  return ODD_COLORS.share * computeFillLikelihood(color, center, ODD_COLORS.spread);
}

function computePaletteLikelihood(paletteColor: Lab, code: number, spread: number): number {
  const variant = findNearestVariant(code, paletteColor);
  return (
    computeFillLikelihood(paletteColor, variant, spread) +
    computeOddLikelihood(paletteColor, variant)
  );
}

/**
 * On a chart in the palette's own values, such as the app's export, the fill names the code, unless
 * the label certainly reads another. Returns -1 if it doesn't.
 */
function findExactCode(color: Lab, reading: LabelReading): number {
  const code = PALETTE.findIndex(
    ({ lab }) => measureSquaredFillDistance(color, lab) < EXACT_DISTANCE ** 2,
  );
  const isContradicted = reading.codes.some(
    (probability, other) => other !== code && probability > CERTAIN_PROBABILITY,
  );
  return isContradicted ? -1 : code;
}

/** Whether a watermark or a pen has only disturbed the label of a bead that `known` describes. */
function isDisturbedCopy(
  { color, reading }: ReadCluster,
  known: KnownCode | undefined,
  colorTolerance: number,
): boolean {
  // A white fill shows no bead, since an empty cell has it too.
  if (!known?.isConfirmed || reading.blank > 0.5 || isPaperColor(color)) return false;
  return measureSquaredFillDistance(color, known.color) < (colorTolerance + KNOWN_FILL_MARGIN) ** 2;
}

/**
 * Gives each cluster its most probable code, largest cluster first. The evidence is the reading,
 * the palette's color for each code, and the fills of the codes that are already decided: within
 * one chart, a code has one color. A code that no label confirms may be a stain's, and is doubtful.
 */
export function decideCodes(
  clusters: readonly ReadCluster[],
  comparison: PaletteComparison,
  colorTolerance: number,
): Decision[] {
  const knownCodes = new Map<number, KnownCode>();
  const paletteSpread = Math.max(MIN_PALETTE_SPREAD, 2 * comparison.spread);

  const scoreCodes = ({ cells, color, reading }: ReadCluster): number[] => {
    const undecided = Math.max(0, 1 - computeSum(reading.codes));
    const floor = (undecided + MISREAD_PROBABILITY) / PALETTE.length;
    const knownSpread = Math.max(colorTolerance / 2, WATERMARK_SPREAD / cells.length);
    const hasKnownFill = [...knownCodes.values()].some(
      (known) => measureSquaredFillDistance(color, known.color) < knownSpread ** 2,
    );
    const newCodeWeight = Math.min(
      1,
      cells.length * NEW_CODE_WEIGHT * (hasKnownFill ? SHARED_FILL_FACTOR : 1),
    );

    const paletteColor = comparison.transformColor(color);

    const computePrior = (code: number): number => {
      const known = knownCodes.get(code);
      if (known) {
        const weight = (known.cellCount / cells.length) ** CELL_COUNT_EXPONENT;
        const likelihood = computeFillLikelihood(color, known.color, knownSpread);
        return weight * likelihood + NEW_CODE_WEIGHT * computeOddLikelihood(color, known.color);
      }
      if (comparison.isOtherBrand) return newCodeWeight;
      return newCodeWeight * computePaletteLikelihood(paletteColor, code, paletteSpread);
    };
    return PALETTE.map((_, code) => computePrior(code) * ((reading.codes[code] ?? 0) + floor));
  };

  const decideCode = (cluster: ReadCluster): Decision => {
    const exactCode = comparison.isExact ? findExactCode(cluster.color, cluster.reading) : -1;
    if (exactCode >= 0) return { code: exactCode, confidence: 1 };
    const scores = scoreCodes(cluster);
    const code = findLargestIndex(scores);
    return { code, confidence: scores[code] / computeSum(scores) };
  };

  return clusters.map((cluster) => {
    const { cells, color, reading } = cluster;
    const { code, confidence } = decideCode(cluster);
    const known = knownCodes.get(code);
    const isConfirmed = reading.codes[code] >= CONFIRMING_PROBABILITY;
    knownCodes.set(code, {
      color: known?.color ?? color,
      cellCount: (known?.cellCount ?? 0) + cells.length,
      isConfirmed: isConfirmed || Boolean(known?.isConfirmed),
    });
    const isGuess = !isConfirmed && !isDisturbedCopy(cluster, known, colorTolerance);
    return { code, confidence: isGuess ? Math.min(confidence, DOUBTFUL_CONFIDENCE) : confidence };
  });
}
