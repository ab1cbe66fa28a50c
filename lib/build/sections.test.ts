import * as fc from "fast-check";

import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import { gridArbitrary } from "@/test/arbitraries";
import { boardSizeArbitrary } from "@/test/buildArbitraries";
import { parseLetterGrid } from "@/test/letterGrid";

import { splitIntoSections } from "./sections";

const GRID = parseLetterGrid([".aaa.", ".a.a.", "....."]);
const BOARD_SIZE = { width: 3, height: 2 };

test("sections are row-major, and one without beads is left out", () => {
  expect(splitIntoSections(GRID, BOARD_SIZE, { column: 0, row: 0 })).toEqual([
    { column: 0, row: 0, width: 3, height: 2, beadCount: 3 },
    { column: 3, row: 0, width: 2, height: 2, beadCount: 2 },
  ]);
});

test("an offset can bring the beads into one section", () => {
  expect(splitIntoSections(GRID, BOARD_SIZE, { column: 1, row: 0 })).toEqual([
    { column: 1, row: 0, width: 3, height: 2, beadCount: 5 },
  ]);
});

test("an offset does not split a pattern that fits the board", () => {
  expect(splitIntoSections(GRID, { width: 5, height: 5 }, { column: 2, row: 1 })).toHaveLength(1);
});

test("sections fit the board and together hold every bead", async () => {
  const offsetArbitrary = fc.record({ column: fc.nat(20), row: fc.nat(20) });
  await fc.assert(
    fc.property(gridArbitrary, boardSizeArbitrary, offsetArbitrary, (grid, boardSize, offset) => {
      const sections = splitIntoSections(grid, boardSize, offset);
      const beadCount = sections.reduce((total, section) => total + section.beadCount, 0);
      expect(beadCount).toBe(sumBeadCounts(countBeads(grid.cells)));
      for (const { width, height } of sections) {
        expect(width).toBeLessThanOrEqual(boardSize.width);
        expect(height).toBeLessThanOrEqual(boardSize.height);
      }
    }),
  );
});
