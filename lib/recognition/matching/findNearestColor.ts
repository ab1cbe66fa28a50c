"worklet";

import type { Lab } from "@/lib/color/lab";
import { rankByDistance } from "@/lib/color/rankByDistance";
import { OPAQUE_STANDARD_COLORS, PALETTE } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { clamp } from "../cells/statistics";
import type { Decision } from "./decideCodes";

/** The ΔE2000 at which a color match has no confidence left. */
const ZERO_CONFIDENCE_DELTA_E = 20;
/** ΔE2000 is slow, so it ranks only the colors within this fill distance, if there are any. */
const SHORTLIST_DISTANCE = 16;

/**
 * The palette color nearest to `color` by ΔE2000. A clear bead or one with a special finish must be
 * nearer than every standard color by `specialMargin`.
 */
export function findNearestColor(color: Lab, specialMargin: number): Decision {
  const shortlist = PALETTE.filter(
    ({ lab }) => measureSquaredFillDistance(color, lab) < SHORTLIST_DISTANCE ** 2,
  );
  const ranking = rankByDistance(color, shortlist);
  const standard =
    ranking.find((match) => OPAQUE_STANDARD_COLORS.some(({ code }) => code === match.color.code)) ??
    rankByDistance(color, OPAQUE_STANDARD_COLORS)[0];
  const isSpecial =
    ranking.length > 0 &&
    ranking[0].deltaE < specialMargin &&
    2 * ranking[0].deltaE < standard.deltaE;
  const best = isSpecial ? ranking[0] : standard;
  return {
    code: best.color.sortIndex,
    confidence: clamp(1 - best.deltaE / ZERO_CONFIDENCE_DELTA_E, 0, 1),
  };
}
