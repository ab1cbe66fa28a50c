"worklet";

import type { Lab } from "@/lib/color/lab";
import { OPAQUE_STANDARD_COLORS } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { computeSum, findLargestIndex } from "../cells/statistics";
import type { FlatColor } from "./findFlatColors";

/** A print and a camera together lose up to about a third of the chroma. */
const CHROMA_GAINS = [1, 1.05, 1.1, 1.15, 1.2, 1.25, 1.3, 1.35, 1.4];
/** The largest colors are the most exact. */
const MAX_COLOR_COUNT = 16;

export function scaleChroma({ l, a, b }: Lab, gain: number): Lab {
  return { l, a: a * gain, b: b * gain };
}

function measurePaletteDistance(color: Lab): number {
  return Math.sqrt(
    Math.min(...OPAQUE_STANDARD_COLORS.map(({ lab }) => measureSquaredFillDistance(color, lab))),
  );
}

/** The factor on a photo's chroma that brings its colors, fullest first, closest to the palette. */
export function estimateChromaGain(flatColors: readonly FlatColor[]): number {
  const largest = flatColors.slice(0, MAX_COLOR_COUNT);
  const scores = CHROMA_GAINS.map(
    (gain) =>
      -computeSum(
        largest.map(
          ({ color, cells }) =>
            Math.log(1 + cells.length) * measurePaletteDistance(scaleChroma(color, gain)),
        ),
      ),
  );
  return CHROMA_GAINS[findLargestIndex(scores)];
}
