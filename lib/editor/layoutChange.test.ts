import * as fc from "fast-check";

import { getCellIndex, getCellPosition, isInsideGrid } from "@/lib/pattern/cellPosition";

import { applyLayoutChange } from "./layoutChange";

const offsetArbitrary = fc.integer({ min: -3, max: 3 });
const sideArbitrary = fc.integer({ min: 5, max: 9 });
const changeArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom("mirrorLeftRight", "mirrorTopBottom", "rotateClockwise") }),
  fc.record({
    type: fc.constant("crop"),
    rect: fc.record({
      column: offsetArbitrary,
      row: offsetArbitrary,
      width: sideArbitrary,
      height: sideArbitrary,
    }),
  }),
);

test("after any layout changes, each bead lies on its own part of the source image", async () => {
  // Each cell holds its own original index.
  const original = { width: 7, height: 5, cells: Uint16Array.from({ length: 35 }, (_, i) => i) };

  await fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 1, maxLength: 6 }), (changes) => {
      const document = changes.reduce(applyLayoutChange, original);
      const [a, b, c, d, e, f] = document.sourcePlacement;

      for (const originalIndex of original.cells.filter((cell) => document.cells.includes(cell))) {
        const { column, row } = getCellPosition(original, originalIndex);
        const [u, v] = [(column + 0.5) / original.width, (row + 0.5) / original.height];
        const cell = { column: Math.floor(a * u + b * v + c), row: Math.floor(d * u + e * v + f) };
        expect(isInsideGrid(document, cell)).toBe(true);
        expect(document.cells[getCellIndex(document, cell)]).toBe(originalIndex);
      }
    }),
  );
});
