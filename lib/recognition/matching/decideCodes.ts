"worklet";

import type { Lab } from "@/lib/color/lab";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import type { ReadCluster } from "../labels/readClusters";
import { findLargestIndex, type PaletteComparison } from "./compareWithPalette";

/** A palette index or `EMPTY_CELL`, and its probability. */
export type Decision = { code: number; confidence: number };

/** The fill and the cell count of a code that the chart is known to use. */
type KnownCode = { color: Lab; cellCount: number };

/** The chance that the reader is wrong although it is certain. */
const MISREAD_PROBABILITY = 0.002;
/** The chance that a mark which is no code, such as a watermark, lies on an empty cell. */
const MARK_ON_EMPTY_PROBABILITY = 0.1;
/** The prior weight of one code that no larger cluster has, against 1 for one that a single cell has. */
const NEW_CODE_WEIGHT = 0.02;
/** The factor on that weight when the fill is the same as a known code's. */
const SHARED_FILL_FACTOR = 0.2;
const MIN_PALETTE_SPREAD = 0.2;
/** Empty cells are white or light gray. */
const EMPTY_FILL = { color: { l: 96, a: 0, b: 0 }, spread: 6, weight: 1 };

/** A heavy-tailed density in three dimensions, so that one odd fill can't overrule a clear label. */
function computeFillLikelihood(color: Lab, center: Lab, spread: number): number {
  const base = 1 + measureSquaredFillDistance(color, center) / (spread * spread);
  return 1 / (base * base * base * spread * spread * spread);
}

/**
 * Gives each cluster its most probable code, largest cluster first. The evidence is the reading,
 * the palette's color for each code, and the fills of the codes that are already decided: within
 * one chart, a code has one color.
 */
export function decideCodes(
  clusters: readonly ReadCluster[],
  comparison: PaletteComparison,
  colorTolerance: number,
): Decision[] {
  const knownCodes = new Map<number, KnownCode>();
  const emptyColors: Lab[] = [];
  const fillSpread = colorTolerance / 2;
  // The printed codes of another brand say nothing about the colors.
  const paletteSpread = comparison.isOtherBrand
    ? 100
    : Math.max(MIN_PALETTE_SPREAD, 1.5 * comparison.spread);

  return clusters.map(({ cells, color, reading }) => {
    const paletteColor = comparison.transformColor(color);
    const paletteProbability = reading.codes.reduce((sum, probability) => sum + probability, 0);
    const unreadable = Math.max(0, 1 - reading.blank - paletteProbability);
    const floor = (unreadable + MISREAD_PROBABILITY) / PALETTE.length;
    const hasKnownFill = [...knownCodes.values()].some(
      (known) => measureSquaredFillDistance(color, known.color) < fillSpread ** 2,
    );
    const newCodeWeight = NEW_CODE_WEIGHT * (hasKnownFill ? SHARED_FILL_FACTOR : 1);

    const scores = PALETTE.map(({ lab }, code) => {
      const known = knownCodes.get(code);
      const asNew = newCodeWeight * computeFillLikelihood(paletteColor, lab, paletteSpread);
      const asKnown = known
        ? known.cellCount ** 0.25 * computeFillLikelihood(color, known.color, fillSpread)
        : 0;
      return ((reading.codes[code] ?? 0) + floor) * (asNew + asKnown);
    });
    const emptyPrior = emptyColors.reduce(
      (best, emptyColor) => Math.max(best, computeFillLikelihood(color, emptyColor, fillSpread)),
      EMPTY_FILL.weight * computeFillLikelihood(color, EMPTY_FILL.color, EMPTY_FILL.spread),
    );
    scores.push(
      emptyPrior *
        (reading.blank +
          MARK_ON_EMPTY_PROBABILITY * (1 - reading.blank - reading.text) +
          MISREAD_PROBABILITY / PALETTE.length),
    );

    const best = findLargestIndex(scores);
    const confidence = scores[best] / scores.reduce((sum, score) => sum + score, 0);
    if (best === PALETTE.length) {
      emptyColors.push(color);
      return { code: EMPTY_CELL, confidence };
    }
    const known = knownCodes.get(best);
    knownCodes.set(best, {
      color: known?.color ?? color,
      cellCount: (known?.cellCount ?? 0) + cells.length,
    });
    return { code: best, confidence };
  });
}
