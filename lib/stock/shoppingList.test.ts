import * as fc from "fast-check";

import { createBeadCounts, createStock } from "@/test/createStock";
import { stockArbitrary } from "@/test/stockArbitraries";
import { gridArbitrary } from "@/test/arbitraries";
import { countBeads } from "@/lib/pattern/countBeads";

import {
  formatShoppingList,
  listPurchasedBeads,
  listShoppingItems,
  mergeBeadCounts,
} from "./shoppingList";
import { compareWithStock, countShortColors, isCoveredByStock } from "./shortage";
import { applyStockChange } from "./stockChange";

const TIME = "2027-01-10T12:00:00.000Z";

test("short is what is needed beyond the stock, and never negative", () => {
  const rows = compareWithStock(
    createBeadCounts({ A1: 400, B5: 10 }),
    createStock({ A1: 150, B5: 99 }),
  );

  expect(rows.map(({ shortCount }) => shortCount)).toEqual([250, 0]);
});

test("a pattern without beads is not ready to build", () => {
  expect(isCoveredByStock([], createStock({ A1: 10 }))).toBe(false);
});

test("patterns that each fit the stock can be short together", () => {
  const beadCounts = mergeBeadCounts([createBeadCounts({ A1: 80 }), createBeadCounts({ A1: 70 })]);

  const items = listShoppingItems(compareWithStock(beadCounts, createStock({ A1: 100 })), 1000);

  expect(items).toEqual([{ colorIndex: 0, shortCount: 50, bagCount: 1 }]);
});

test("buying the list covers the patterns, with no bag too many", async () => {
  const bagSizeArbitrary = fc.integer({ min: 1, max: 60 });
  await fc.assert(
    fc.property(
      fc.array(gridArbitrary),
      stockArbitrary,
      bagSizeArbitrary,
      (grids, stock, bagSize) => {
        const beadCounts = mergeBeadCounts(grids.map(({ cells }) => countBeads(cells)));
        const items = listShoppingItems(compareWithStock(beadCounts, stock), bagSize);

        const purchase = listPurchasedBeads(items, bagSize);
        const newStock = applyStockChange(stock, { mode: "add", beadCounts: purchase }, TIME);

        expect(countShortColors(beadCounts, newStock)).toBe(0);
        expect(items.filter((item) => (item.bagCount - 1) * bagSize >= item.shortCount)).toEqual(
          [],
        );
      },
    ),
  );
});

test("the text lists each short color in chart order, with its bags", () => {
  const requirements = compareWithStock(
    createBeadCounts({ H7: 1200, A1: 400 }),
    createStock({ A1: 150 }),
  );

  const text = formatShoppingList(["Fox"], listShoppingItems(requirements, 1000), {
    brand: "mard",
    bagSize: 1000,
  });

  expect(text.split("\n")).toEqual([
    "Shopping list for Fox",
    "2 colors · 3 bags of 1,000",
    "",
    "A1 Buttermilk: 250 beads, 1 bag",
    "H7 Black: 1,200 beads, 2 bags",
    "",
    "Codes are MARD.",
    "",
  ]);
});

test("the text marks another brand's code as approximate", () => {
  const items = listShoppingItems(
    compareWithStock(createBeadCounts({ H7: 5 }), createStock({})),
    1000,
  );

  expect(formatShoppingList(["Fox"], items, { brand: "hama", bagSize: 1000 })).toContain(
    "H7 Black (≈ Hama H18): 5 beads",
  );
});
