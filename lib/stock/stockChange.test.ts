import * as fc from "fast-check";

import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { createBeadCounts, createStock, getQuantities } from "@/test/createStock";
import { beadCountsArbitrary, stockArbitrary } from "@/test/stockArbitraries";

import {
  applyStockChange,
  createSubtraction,
  invertStockChange,
  type StockChange,
} from "./stockChange";

const TIME = "2027-01-10T12:00:00.000Z";
const PATTERN_ID = "5b0f1c52-7a0e-4d55-9d53-0d7d1a3c9f10";

const changeArbitrary: fc.Arbitrary<StockChange> = fc.oneof(
  fc.record({ mode: fc.constantFrom("add", "set"), beadCounts: beadCountsArbitrary }),
  beadCountsArbitrary.map((beadCounts) => createSubtraction(beadCounts, PATTERN_ID, TIME)),
);

test("setting changes only the listed colors", () => {
  const change: StockChange = { mode: "set", beadCounts: createBeadCounts({ A1: 7 }) };

  const stock = applyStockChange(createStock({ A1: 100, B5: 20 }), change, TIME);

  expect(getQuantities(stock)).toEqual({ A1: 7, B5: 20 });
});

test("adding stops at the maximum", () => {
  const change: StockChange = {
    mode: "add",
    beadCounts: createBeadCounts({ A1: MAX_STOCK_QUANTITY }),
  };

  const stock = applyStockChange(createStock({ A1: 5 }), change, TIME);

  expect(getQuantities(stock)).toEqual({ A1: MAX_STOCK_QUANTITY });
});

test("a subtraction stops at 0 and records its time", () => {
  const change = createSubtraction(createBeadCounts({ A1: 400, B5: 5 }), PATTERN_ID, TIME);

  const stock = applyStockChange(createStock({ A1: 150, B5: 20 }), change, TIME);

  expect(getQuantities(stock)).toEqual({ B5: 15 });
  expect(stock.subtractedAt).toEqual({ [PATTERN_ID]: TIME });
});

test("the inverse of any change brings back the quantities and subtraction times", async () => {
  await fc.assert(
    fc.property(stockArbitrary, changeArbitrary, (before, change) => {
      const after = applyStockChange(before, change, TIME);

      const undone = applyStockChange(after, invertStockChange(change, before, after), TIME);

      expect(getQuantities(undone)).toEqual(getQuantities(before));
      expect(undone.subtractedAt).toEqual(before.subtractedAt);
    }),
  );
});

test("an undo keeps an edit made since the change", () => {
  const before = createStock({ A1: 100 });
  const change = createSubtraction(createBeadCounts({ A1: 40 }), PATTERN_ID, TIME);
  const after = applyStockChange(before, change, TIME);
  const edited = applyStockChange(
    after,
    { mode: "add", beadCounts: createBeadCounts({ A1: 1 }) },
    TIME,
  );

  const undone = applyStockChange(edited, invertStockChange(change, before, after), TIME);

  expect(getQuantities(undone)).toEqual({ A1: 101 });
});
