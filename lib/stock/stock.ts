import { z } from "zod";

import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { formatCount, formatNumber } from "@/lib/formatting";
import { findColorByCode, PALETTE } from "@/lib/palette/palette";
import { sumBeadCounts, type BeadCount } from "@/lib/pattern/countBeads";

const QUANTITY_RANGE_MESSAGE = `Enter a whole number from 0 to ${formatNumber(MAX_STOCK_QUANTITY)}.`;

export const quantitySchema = z
  .int(QUANTITY_RANGE_MESSAGE)
  .min(0, QUANTITY_RANGE_MESSAGE)
  .max(MAX_STOCK_QUANTITY, QUANTITY_RANGE_MESSAGE);

const colorCodeSchema = z.string().refine((code) => findColorByCode(code)?.code === code);
const timestampSchema = z.iso.datetime({ precision: 3 });

export const stockSchema = z.object({
  /** By color code. A color that the user has never changed has no item. */
  items: z.record(
    colorCodeSchema,
    z.object({ quantity: quantitySchema, updatedAt: timestampSchema }),
  ),
  /** When each pattern was last subtracted, by pattern id. */
  subtractedAt: z.record(z.uuid(), timestampSchema),
});

export type Stock = z.infer<typeof stockSchema>;

export const EMPTY_STOCK: Stock = { items: {}, subtractedAt: {} };

export function getQuantity(stock: Stock, colorIndex: number): number {
  return stock.items[PALETTE[colorIndex].code]?.quantity ?? 0;
}

/** The colors with at least one bead, in palette order. */
export function listOwnedBeads(stock: Stock): BeadCount[] {
  return PALETTE.map(({ sortIndex }) => ({
    colorIndex: sortIndex,
    count: getQuantity(stock, sortIndex),
  })).filter(({ count }) => count > 0);
}

/** Such as "72 of 291 colors · 61,400 beads". */
export function summarizeStock(stock: Stock): string {
  const ownedBeads = listOwnedBeads(stock);
  const beadTotal = formatCount(sumBeadCounts(ownedBeads), "bead");
  return `${ownedBeads.length} of ${PALETTE.length} colors · ${beadTotal}`;
}
