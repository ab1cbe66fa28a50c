import { getColorByCode, PALETTE } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";
import { EMPTY_STOCK, listOwnedBeads, type Stock } from "@/lib/stock/stock";
import { applyStockChange } from "@/lib/stock/stockChange";

export type Quantities = Record<string, number>;

export function createBeadCounts(quantities: Quantities): BeadCount[] {
  return Object.entries(quantities).map(([code, count]) => ({
    colorIndex: getColorByCode(code).sortIndex,
    count,
  }));
}

export function createStock(quantities: Quantities, updatedAt = "2027-01-01T00:00:00.000Z"): Stock {
  return applyStockChange(
    EMPTY_STOCK,
    { mode: "set", beadCounts: createBeadCounts(quantities) },
    updatedAt,
  );
}

export function getQuantities(stock: Stock): Quantities {
  return Object.fromEntries(
    listOwnedBeads(stock).map(({ colorIndex, count }) => [PALETTE[colorIndex].code, count]),
  );
}
