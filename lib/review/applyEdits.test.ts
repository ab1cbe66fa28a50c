import * as fc from "fast-check";

import { EMPTY_CELL } from "@/lib/pattern/grid";
import { cellArbitrary, gridArbitrary } from "@/test/arbitraries";
import { createMatches, createScan } from "@/test/createScanDraft";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { applyEdits } from "./applyEdits";

const [A, B, C] = [0, 1, 2];
const labelGrid = parseLetterGrid(["aab", "b.a"]);
const scan = createScan(labelGrid, {
  method: "label",
  matches: {
    label: createMatches(labelGrid, [1, 2]),
    color: createMatches(parseLetterGrid(["dde", "e.d"])),
  },
});

test("a cell edit changes only that cell", () => {
  const grid = applyEdits(scan, [{ type: "cell", cellIndex: 1, value: EMPTY_CELL }]);
  expect(formatLetterGrid(grid)).toEqual(["a.b", "b.a"]);
});

test("setting a cell to its own value confirms it", () => {
  const { confidences } = applyEdits(scan, [{ type: "cell", cellIndex: 1, value: A }]);
  expect(confidences[1]).toBe(1);
  expect(confidences[2]).toBeCloseTo(0.2);
});

test("a color edit changes every cell of that color, corrected ones included", () => {
  const grid = applyEdits(scan, [
    { type: "cell", cellIndex: 0, value: B },
    { type: "color", previousValue: B, value: C },
  ]);
  expect(formatLetterGrid(grid)).toEqual(["cac", "c.a"]);
});

test("switching the method keeps the cells that the user set", () => {
  const grid = applyEdits(scan, [
    { type: "color", previousValue: B, value: C },
    { type: "method", method: "color" },
  ]);
  expect(formatLetterGrid(grid)).toEqual(["ddc", "c.d"]);
  expect(grid.method).toBe("color");
});

test("a color edit equals a plain replacement, and leaves the scan unchanged", async () => {
  await fc.assert(
    fc.property(gridArbitrary, cellArbitrary, cellArbitrary, (grid, previousValue, value) => {
      const originalCells = grid.cells.slice();
      const { cells } = applyEdits(createScan(grid), [{ type: "color", previousValue, value }]);
      expect(cells).toEqual(originalCells.map((cell) => (cell === previousValue ? value : cell)));
      expect(grid.cells).toEqual(originalCells);
    }),
  );
});
