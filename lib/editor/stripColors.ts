import { getColorByCode } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

/** Offered on an empty canvas. Every retail kit has them. */
const STARTER_CODES = ["F5", "A7", "A4", "B5", "C5", "D7", "E4", "G7", "H2", "H7"];

/** The palette indexes that the strip opens with: the pattern's colors, most used first. */
export function getInitialStripColors(beadCounts: readonly BeadCount[]): number[] {
  if (beadCounts.length > 0) return beadCounts.map(({ colorIndex }) => colorIndex);
  return STARTER_CODES.map((code) => getColorByCode(code).sortIndex);
}
