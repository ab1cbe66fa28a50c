import * as fc from "fast-check";

import { gridArbitrary } from "@/test/arbitraries";
import { parseLetterGrid } from "@/test/letterGrid";

import { countBeads, sumBeadCounts } from "./countBeads";
import { EMPTY_CELL } from "./grid";

test("orders colors by count descending, with ties in palette order", () => {
  expect(countBeads(parseLetterGrid(["cc.", "ba."]).cells)).toEqual([
    { colorIndex: 2, count: 2 },
    { colorIndex: 0, count: 1 },
    { colorIndex: 1, count: 1 },
  ]);
});

test("each count equals the number of cells with that color", async () => {
  await fc.assert(
    fc.property(gridArbitrary, ({ cells }) => {
      for (const { colorIndex, count } of countBeads(cells)) {
        expect(count).toBe(cells.filter((cell) => cell === colorIndex).length);
      }
    }),
  );
});

test("the total equals the number of non-empty cells", async () => {
  await fc.assert(
    fc.property(gridArbitrary, ({ cells }) => {
      const expectedTotal = cells.filter((cell) => cell !== EMPTY_CELL).length;
      expect(sumBeadCounts(countBeads(cells))).toBe(expectedTotal);
    }),
  );
});
