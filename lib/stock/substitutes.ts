import { rankByDistance, type ColorMatch } from "@/lib/color/rankByDistance";
import { OPAQUE_STANDARD_COLORS, PALETTE, type PaletteColor } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { getQuantity, type Stock } from "./stock";

const MAX_SUBSTITUTE_COUNT = 4;

export type Substitute = ColorMatch<PaletteColor> & {
  /** Beads in stock that the pattern does not already need. */
  spareCount: number;
  isInPattern: boolean;
};

/** The nearest colors with enough spare beads to replace every bead of `colorIndex`. */
export function findSubstitutes(
  colorIndex: number,
  beadCounts: readonly BeadCount[],
  stock: Stock,
): Substitute[] {
  const neededCounts = new Map(beadCounts.map((entry) => [entry.colorIndex, entry.count]));
  const requiredCount = neededCounts.get(colorIndex) ?? 0;
  const getSpareCount = ({ sortIndex }: PaletteColor): number =>
    getQuantity(stock, sortIndex) - (neededCounts.get(sortIndex) ?? 0);

  const candidates = OPAQUE_STANDARD_COLORS.filter(
    (color) => color.sortIndex !== colorIndex && getSpareCount(color) >= requiredCount,
  );
  return rankByDistance(PALETTE[colorIndex].lab, candidates)
    .slice(0, MAX_SUBSTITUTE_COUNT)
    .map((match) => ({
      ...match,
      spareCount: getSpareCount(match.color),
      isInPattern: neededCounts.has(match.color.sortIndex),
    }));
}
