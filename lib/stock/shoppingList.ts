import { formatCount, formatNumber } from "@/lib/formatting";
import { formatBrandCode } from "@/lib/palette/brands";
import { PALETTE } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

import type { ColorRequirement } from "./shortage";
import type { StockSettings } from "./stockSettings";

export type ShoppingItem = { colorIndex: number; shortCount: number; bagCount: number };

/** The beads that several patterns need together. */
export function mergeBeadCounts(lists: readonly (readonly BeadCount[])[]): BeadCount[] {
  const counts = new Map<number, number>();
  for (const { colorIndex, count } of lists.flat()) {
    counts.set(colorIndex, (counts.get(colorIndex) ?? 0) + count);
  }
  return Array.from(counts, ([colorIndex, count]) => ({ colorIndex, count }));
}

/** The short colors, in the chart's order, which is also a shop's. */
export function listShoppingItems(
  requirements: readonly ColorRequirement[],
  bagSize: number,
): ShoppingItem[] {
  return requirements
    .filter(({ shortCount }) => shortCount > 0)
    .map(({ colorIndex, shortCount }) => ({
      colorIndex,
      shortCount,
      bagCount: Math.ceil(shortCount / bagSize),
    }))
    .sort((first, second) => first.colorIndex - second.colorIndex);
}

export function listPurchasedBeads(items: readonly ShoppingItem[], bagSize: number): BeadCount[] {
  return items.map(({ colorIndex, bagCount }) => ({ colorIndex, count: bagCount * bagSize }));
}

/** Such as "2 colors · 3 bags of 1,000". */
export function summarizeShoppingItems(items: readonly ShoppingItem[], bagSize: number): string {
  const bagCount = items.reduce((total, item) => total + item.bagCount, 0);
  return `${formatCount(items.length, "color")} · ${formatCount(bagCount, "bag")} of ${formatNumber(bagSize)}`;
}

export function formatShoppingList(
  patternNames: readonly string[],
  items: readonly ShoppingItem[],
  { brand, bagSize }: StockSettings,
): string {
  const itemLines = items.map(({ colorIndex, shortCount, bagCount }) => {
    const color = PALETTE[colorIndex];
    const brandCode = formatBrandCode(color, brand);
    const label = `${color.code} ${color.name}${brandCode ? ` (${brandCode})` : ""}`;
    return `${label}: ${formatCount(shortCount, "bead")}, ${formatCount(bagCount, "bag")}`;
  });
  return [
    `Shopping list for ${patternNames.join(", ")}`,
    summarizeShoppingItems(items, bagSize),
    "",
    ...itemLines,
    "",
    brand === "mard" ? "Codes are MARD." : "Codes are MARD. ≈ marks an approximate match.",
    "",
  ].join("\n");
}
