import * as fc from "fast-check";

import { getCellPosition } from "@/lib/pattern/cellPosition";
import { createEmptyGrid } from "@/lib/pattern/grid";
import { cellArbitrary, gridArbitrary } from "@/test/arbitraries";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { fillRegion } from "./fillRegion";
import { NO_SYMMETRY } from "./symmetry";

function fillLetters(rows, start, symmetry = NO_SYMMETRY) {
  const grid = parseLetterGrid(rows);
  return formatLetterGrid({ ...grid, cells: fillRegion(grid, start, { value: 2, symmetry }) });
}

/** The reference: grows the region until no cell of the same value touches it by an edge. */
function findRegion(grid, startIndex) {
  const region = new Set([startIndex]);
  for (const memberIndex of region) {
    const member = getCellPosition(grid, memberIndex);
    grid.cells.forEach((cell, index) => {
      const { column, row } = getCellPosition(grid, index);
      const distance = Math.abs(column - member.column) + Math.abs(row - member.row);
      if (distance === 1 && cell === grid.cells[startIndex]) region.add(index);
    });
  }
  return region;
}

test("does not cross a diagonal", () => {
  expect(fillLetters(["..a", ".a.", "a.."], { column: 0, row: 0 })).toEqual(["cca", "ca.", "a.."]);
});

test("does not wrap from the end of a row to the start of the next", () => {
  expect(fillLetters(["aa.", ".aa"], { column: 2, row: 0 })).toEqual(["aac", ".aa"]);
});

test("also fills the mirrored region", () => {
  const symmetry = { vertical: true, horizontal: false };
  expect(fillLetters([".a.a."], { column: 0, row: 0 }, symmetry)).toEqual(["ca.ac"]);
});

test("fills the largest canvas", () => {
  const grid = createEmptyGrid({ width: 200, height: 200 });
  const cells = fillRegion(grid, { column: 99, row: 99 }, { value: 0, symmetry: NO_SYMMETRY });
  expect(new Set(cells)).toEqual(new Set([0]));
});

test("changes exactly the connected region of the start cell", async () => {
  await fc.assert(
    fc.property(gridArbitrary, fc.nat(), cellArbitrary, (grid, randomIndex, value) => {
      const startIndex = randomIndex % grid.cells.length;
      const region = findRegion(grid, startIndex);
      const expected = grid.cells.map((cell, index) => (region.has(index) ? value : cell));

      const start = getCellPosition(grid, startIndex);
      expect(fillRegion(grid, start, { value, symmetry: NO_SYMMETRY })).toEqual(expected);
    }),
  );
});

test("leaves its input unchanged", () => {
  const grid = parseLetterGrid(["..", ".."]);
  fillRegion(grid, { column: 0, row: 0 }, { value: 0, symmetry: NO_SYMMETRY });
  expect(formatLetterGrid(grid)).toEqual(["..", ".."]);
});
