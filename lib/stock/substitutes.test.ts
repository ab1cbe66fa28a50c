import * as fc from "fast-check";

import { getColorByCode } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import { replaceColor } from "@/lib/pattern/transformGrid";
import { gridArbitrary } from "@/test/arbitraries";
import { createBeadCounts, createStock, type Quantities } from "@/test/createStock";
import { stockArbitrary } from "@/test/stockArbitraries";

import { compareWithStock } from "./shortage";
import { findSubstitutes } from "./substitutes";

function findCodes(code: string, needed: Quantities, owned: Quantities) {
  const substitutes = findSubstitutes(
    getColorByCode(code).sortIndex,
    createBeadCounts(needed),
    createStock(owned),
  );
  return substitutes.map(({ color }) => color.code);
}

test("the nearest color comes first", () => {
  expect(findCodes("H7", { H7: 10 }, { A1: 50, H6: 50, H4: 50 })).toEqual(["H6", "H4", "A1"]);
});

test("beads that the pattern already needs are not spare", () => {
  expect(findCodes("H7", { H7: 10, H6: 41, H4: 40 }, { H6: 50, H4: 50 })).toEqual(["H4"]);
});

test("the clear bead never stands in for white", () => {
  expect(findCodes("H2", { H2: 10 }, { H1: 50 })).toEqual([]);
});

test("a substitute is never short once it is applied", async () => {
  await fc.assert(
    fc.property(gridArbitrary, stockArbitrary, ({ cells }, stock) => {
      for (const { color } of findSubstitutes(0, countBeads(cells), stock)) {
        const rows = compareWithStock(countBeads(replaceColor(cells, 0, color.sortIndex)), stock);

        expect(
          rows.filter((row) => row.colorIndex === color.sortIndex && row.shortCount > 0),
        ).toEqual([]);
      }
    }),
  );
});
