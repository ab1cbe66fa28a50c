import * as fc from "fast-check";

import { getCellPosition } from "@/lib/pattern/cellPosition";
import { createEmptyGrid } from "@/lib/pattern/grid";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { paintLine } from "./paintLine";
import { NO_SYMMETRY } from "./symmetry";

const brush = { value: 0, symmetry: NO_SYMMETRY };
const positionArbitrary = fc.record({ column: fc.nat(19), row: fc.nat(19) });

test("paints one cell in every column or row between the ends", async () => {
  await fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => {
      const draft = createEmptyGrid({ width: 20, height: 20 });
      paintLine(draft, from, to, brush);

      const painted = [...draft.cells.keys()]
        .filter((index) => draft.cells[index] === 0)
        .map((index) => getCellPosition(draft, index));
      expect(painted).toEqual(expect.arrayContaining([from, to]));
      for (const axis of ["column", "row"]) {
        const distinctCount = new Set(painted.map((cell) => cell[axis])).size;
        expect(distinctCount).toBe(Math.abs(to[axis] - from[axis]) + 1);
      }
    }),
  );
});

test("skips the part of a line outside the grid", () => {
  const draft = parseLetterGrid(["...", "...", "..."]);
  paintLine(draft, { column: -4, row: 1 }, { column: 9, row: 1 }, brush);
  expect(formatLetterGrid(draft)).toEqual(["...", "aaa", "..."]);
});

test("mirrors about both center lines", () => {
  const draft = parseLetterGrid([".....", ".....", "....."]);
  const symmetry = { vertical: true, horizontal: true };
  paintLine(draft, { column: 0, row: 0 }, { column: 1, row: 0 }, { value: 0, symmetry });
  expect(formatLetterGrid(draft)).toEqual(["aa.aa", ".....", "aa.aa"]);
});

test("reports whether a cell changed", () => {
  const draft = parseLetterGrid(["a."]);
  const [first, second] = [0, 1].map((column) => ({ column, row: 0 }));
  expect(paintLine(draft, first, first, brush)).toBe(false);
  expect(paintLine(draft, first, second, brush)).toBe(true);
});
