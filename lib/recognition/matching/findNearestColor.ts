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

/** ΔE2000 values closer than this are a tie, which the fill distance decides: it trusts lightness more. */
const TIE_DELTA_E = 0.7;
const IS_STANDARD = PALETTE.map((color) => OPAQUE_STANDARD_COLORS.includes(color));

/**
 * The standard color nearest to `color` by ΔE2000. A clear bead or one with a special finish is
 * chosen only if it is within `specialMargin`, and no standard color is.
 */
export function findNearestColor(color: Lab, specialMargin: number): Decision {
  const measureDistance = (lab: Lab): number => Math.sqrt(measureSquaredFillDistance(color, lab));
  const nearby = PALETTE.filter(({ lab }) => measureDistance(lab) < SHORTLIST_DISTANCE);
  const standard = nearby.filter(({ sortIndex }) => IS_STANDARD[sortIndex]);
  const hasStandardMatch = standard.some(({ lab }) => measureDistance(lab) < 2 * specialMargin);
  const special = hasStandardMatch
    ? []
    : nearby.filter(({ lab }) => measureDistance(lab) < specialMargin);
  const candidates = [special, standard].find(({ length }) => length > 0) ?? OPAQUE_STANDARD_COLORS;

  const ranking = rankByDistance(color, candidates);
  const [best] = ranking
    .filter(({ deltaE }) => deltaE < ranking[0].deltaE + TIE_DELTA_E)
    .sort((first, second) => measureDistance(first.color.lab) - measureDistance(second.color.lab));
  return {
    code: best.color.sortIndex,
    confidence: clamp(1 - best.deltaE / ZERO_CONFIDENCE_DELTA_E, 0, 1),
  };
}
