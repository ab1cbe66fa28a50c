import * as fc from "fast-check";

import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import { gridArbitrary } from "@/test/arbitraries";
import { createMatches } from "@/test/createScanDraft";
import { parseLetterGrid } from "@/test/letterGrid";

import { findAdjacentCell, summarizeReview } from "./summarizeReview";

test("the groups agree with Bead count", async () => {
  await fc.assert(
    fc.property(gridArbitrary, (grid) => {
      const { colorGroups, beadCount } = summarizeReview(createMatches(grid));
      const expectedCounts = countBeads(grid.cells);
      expect(colorGroups.map(({ value, count }) => ({ colorIndex: value, count }))).toEqual(
        expectedCounts,
      );
      expect(beadCount).toBe(sumBeadCounts(expectedCounts));
    }),
  );
});

test("a cell is outlined below a confidence of 0.6, not at it", () => {
  const { cells } = parseLetterGrid(["aa.a"]);
  const confidences = Float32Array.of(0.59, 0.6, 0, 1);
  expect(summarizeReview({ cells, confidences }).outlinedCells).toEqual([0, 2]);
});

test("a group's sample is its most certain cell", () => {
  const { colorGroups } = summarizeReview(createMatches(parseLetterGrid(["aaa"]), [0, 2]));
  expect(colorGroups).toEqual([{ value: 0, count: 3, outlinedCount: 2, sampleCellIndex: 1 }]);
});

test.each([
  [undefined, "next", 0],
  [undefined, "previous", 9],
  [0, "next", 4],
  [5, "previous", 4],
  [9, "next", 0],
  [0, "previous", 9],
] as const)("from cell %s the %s outlined cell is %i", (cellIndex, direction, expectedIndex) => {
  expect(findAdjacentCell([0, 4, 9], cellIndex, direction)).toBe(expectedIndex);
});
