import type { BeadCount } from "@/lib/pattern/countBeads";

import { getQuantity, type Stock } from "./stock";

export type ColorRequirement = {
  colorIndex: number;
  neededCount: number;
  stockCount: number;
  shortCount: number;
};

/** One row for each entry of `beadCounts`, in the same order. */
export function compareWithStock(
  beadCounts: readonly BeadCount[],
  stock: Stock,
): ColorRequirement[] {
  return beadCounts.map(({ colorIndex, count }) => {
    const stockCount = getQuantity(stock, colorIndex);
    const shortCount = Math.max(0, count - stockCount);
    return { colorIndex, neededCount: count, stockCount, shortCount };
  });
}

export function countShortColors(beadCounts: readonly BeadCount[], stock: Stock): number {
  return beadCounts.filter(({ colorIndex, count }) => count > getQuantity(stock, colorIndex))
    .length;
}

/** False for a pattern without beads, which has nothing to build. */
export function isCoveredByStock(beadCounts: readonly BeadCount[], stock: Stock): boolean {
  return (
    beadCounts.length > 0 &&
    beadCounts.every(({ colorIndex, count }) => count <= getQuantity(stock, colorIndex))
  );
}
