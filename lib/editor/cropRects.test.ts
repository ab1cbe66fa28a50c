import * as fc from "fast-check";

import { countBeads } from "@/lib/pattern/countBeads";
import { createEmptyGrid } from "@/lib/pattern/grid";
import { cropGrid } from "@/lib/pattern/transformGrid";
import { gridArbitrary } from "@/test/arbitraries";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { findTrimRect, getResizeRect } from "./cropRects";

const resizeGrid = (grid, size, anchor) => cropGrid(grid, getResizeRect(grid, size, anchor));

describe("getResizeRect", () => {
  test("keeps the beads at the anchor", () => {
    const resized = resizeGrid(parseLetterGrid(["ab"]), { width: 4, height: 2 }, { x: 1, y: 0 });
    expect(formatLetterGrid(resized)).toEqual(["..ab", "...."]);
  });

  test("growing and shrinking back restores the grid", async () => {
    const alignment = fc.constantFrom(0, 0.5, 1);
    const anchorArbitrary = fc.record({ x: alignment, y: alignment });
    await fc.assert(
      fc.property(gridArbitrary, fc.nat(7), anchorArbitrary, (grid, growth, anchor) => {
        const size = { width: grid.width + growth, height: grid.height + growth };
        expect(resizeGrid(resizeGrid(grid, size, anchor), grid, anchor)).toEqual(grid);
      }),
    );
  });
});

describe("findTrimRect", () => {
  test("removes an added border and keeps every bead", async () => {
    await fc.assert(
      fc.property(gridArbitrary, (grid) => {
        const size = { width: grid.width + 6, height: grid.height + 4 };
        const padded = resizeGrid(grid, size, { x: 0.5, y: 0.5 });

        const trimmed = cropGrid(padded, findTrimRect(padded));

        expect(countBeads(trimmed.cells)).toEqual(countBeads(grid.cells));
        expect(findTrimRect(trimmed)).toBeUndefined();
      }),
    );
  });

  test("keeps the minimum size around a bead in a corner", () => {
    const grid = createEmptyGrid({ width: 9, height: 9 });
    grid.cells[8] = 0;
    expect(findTrimRect(grid)).toEqual({ column: 4, row: 0, width: 5, height: 5 });
  });

  test("finds nothing in an empty grid", () => {
    expect(findTrimRect(createEmptyGrid({ width: 9, height: 9 }))).toBeUndefined();
  });
});
