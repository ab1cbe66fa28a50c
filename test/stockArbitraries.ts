import * as fc from "fast-check";

import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_STOCK } from "@/lib/stock/stock";
import { applyStockChange } from "@/lib/stock/stockChange";

/** Counts for distinct colors, mostly the first few so that two lists overlap. */
export const beadCountsArbitrary = fc.uniqueArray(
  fc.record({
    colorIndex: fc.oneof(fc.nat(8), fc.nat(PALETTE.length - 1)),
    count: fc.oneof(
      fc.integer({ min: 1, max: 2000 }),
      fc.integer({ min: 1, max: MAX_STOCK_QUANTITY }),
    ),
  }),
  { selector: ({ colorIndex }) => colorIndex },
);

export const stockArbitrary = beadCountsArbitrary.map((beadCounts) =>
  applyStockChange(EMPTY_STOCK, { mode: "set", beadCounts }, "2027-01-01T00:00:00.000Z"),
);
