import * as fc from "fast-check";

import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import { gridArbitrary } from "@/test/arbitraries";
import { createMatches, createScan } from "@/test/createScanDraft";
import { parseLetterGrid } from "@/test/letterGrid";

import { createReviewState, summarizeReview } from "./reviewState";

function createState(grid, matches = createMatches(grid)) {
  return createReviewState(createScan(grid, { matches: { color: matches } }), "color");
}

test("the groups agree with Bead count", async () => {
  await fc.assert(
    fc.property(gridArbitrary, (grid) => {
      const { colorGroups, beadCount } = summarizeReview(createState(grid));
      const expectedCounts = countBeads(grid.cells);
      expect(colorGroups.map(({ value, count }) => ({ colorIndex: value, count }))).toEqual(
        expectedCounts,
      );
      expect(beadCount).toBe(sumBeadCounts(expectedCounts));
    }),
  );
});

test("a cell is outlined below a confidence of 0.6, not at it", () => {
  const grid = parseLetterGrid(["aa.a"]);
  const confidences = Float32Array.of(0.59, 0.6, 0, 1);
  expect(createState(grid, { cells: grid.cells, confidences }).outlinedCells).toEqual([0, 2]);
});

test("a group's sample is its most certain cell", () => {
  const grid = parseLetterGrid(["aaa"]);
  const { colorGroups } = summarizeReview(createState(grid, createMatches(grid, [0, 2])));
  expect(colorGroups).toEqual([{ value: 0, count: 3, outlinedCount: 2, sampleCellIndex: 1 }]);
});
