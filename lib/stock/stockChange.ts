import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { getQuantity, type Stock } from "./stock";

export type StockChange = {
  /** "set" replaces the quantities of the listed colors, and "add" takes negative counts too. */
  mode: "set" | "add";
  beadCounts: readonly BeadCount[];
  /** Subtraction times by pattern id. Null removes one. */
  subtractedAt?: Record<string, string | null>;
};

/** A quantity stops at 0 and at `MAX_STOCK_QUANTITY`. */
export function computeNewQuantity(
  current: number,
  mode: StockChange["mode"],
  count: number,
): number {
  return Math.min(MAX_STOCK_QUANTITY, Math.max(0, mode === "add" ? current + count : count));
}

/** Unchanged items keep their time. */
export function applyStockChange(stock: Stock, change: StockChange, time: string): Stock {
  const items = { ...stock.items };
  for (const { colorIndex, count } of change.beadCounts) {
    const { code } = PALETTE[colorIndex];
    const current = items[code]?.quantity ?? 0;
    const quantity = computeNewQuantity(current, change.mode, count);
    if (quantity !== current) items[code] = { quantity, updatedAt: time };
  }

  const subtractedAt = { ...stock.subtractedAt };
  for (const [patternId, subtractionTime] of Object.entries(change.subtractedAt ?? {})) {
    if (subtractionTime === null) delete subtractedAt[patternId];
    else subtractedAt[patternId] = subtractionTime;
  }
  return { items, subtractedAt };
}

/** The change that undoes `change`. It is relative, so edits made in between are kept. */
export function invertStockChange(change: StockChange, before: Stock, after: Stock): StockChange {
  return {
    mode: "add",
    beadCounts: [...new Set(change.beadCounts.map(({ colorIndex }) => colorIndex))]
      .map((colorIndex) => ({
        colorIndex,
        count: getQuantity(before, colorIndex) - getQuantity(after, colorIndex),
      }))
      .filter(({ count }) => count !== 0),
    subtractedAt: Object.fromEntries(
      Object.keys(change.subtractedAt ?? {}).map((id) => [id, before.subtractedAt[id] ?? null]),
    ),
  };
}

/** Takes the beads of a pattern out of stock. */
export function createSubtraction(
  beadCounts: readonly BeadCount[],
  patternId: string,
  time: string,
): StockChange {
  return {
    mode: "add",
    beadCounts: beadCounts.map(({ colorIndex, count }) => ({ colorIndex, count: -count })),
    subtractedAt: { [patternId]: time },
  };
}
