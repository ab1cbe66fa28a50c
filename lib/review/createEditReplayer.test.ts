import * as fc from "fast-check";

import { EMPTY_CELL } from "@/lib/pattern/grid";
import { cellArbitrary, gridArbitrary } from "@/test/arbitraries";
import { createMatches, createScan } from "@/test/createScanDraft";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import { createEditReplayer } from "./createEditReplayer";

const [A, B, C] = [0, 1, 2];
const labelGrid = parseLetterGrid(["aab", "b.a"]);
const scan = createScan(labelGrid, {
  method: "label",
  matches: {
    label: createMatches(labelGrid, [1, 2]),
    color: createMatches(parseLetterGrid(["dde", "e.d"])),
  },
});

function applyEdits(editedScan, edits) {
  return createEditReplayer(editedScan)(edits);
}

test("a cell edit changes only that cell", () => {
  const grid = applyEdits(scan, [{ type: "cell", cellIndex: 1, value: EMPTY_CELL }]);
  expect(formatLetterGrid(grid)).toEqual(["a.b", "b.a"]);
});

test("setting a cell to its own value confirms it", () => {
  const { outlinedCells } = applyEdits(scan, [{ type: "cell", cellIndex: 1, value: A }]);
  expect(outlinedCells).toEqual([2]);
});

test("a corrected cell does not become the sample of an existing color", () => {
  const { groupsByValue } = applyEdits(scan, [{ type: "cell", cellIndex: 1, value: B }]);
  expect(groupsByValue.get(B).sampleCellIndex).toBe(3);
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

test("a color edit equals a plain replacement", async () => {
  await fc.assert(
    fc.property(gridArbitrary, cellArbitrary, cellArbitrary, (grid, previousValue, value) => {
      const { cells } = applyEdits(createScan(grid), [{ type: "color", previousValue, value }]);
      expect(cells).toEqual(grid.cells.map((cell) => (cell === previousValue ? value : cell)));
    }),
  );
});

describe("after any edits", () => {
  const valueArbitrary = fc.constantFrom(A, B, C, 3, 4, EMPTY_CELL);
  const editsArbitrary = fc.array(
    fc.oneof(
      fc.record({ type: fc.constant("cell"), cellIndex: fc.nat(5), value: valueArbitrary }),
      fc.record({
        type: fc.constant("color"),
        previousValue: valueArbitrary,
        value: valueArbitrary,
      }),
      fc.record({ type: fc.constant("method"), method: fc.constantFrom("label", "color") }),
    ),
  );

  test("the groups agree with the cells", async () => {
    await fc.assert(
      fc.property(editsArbitrary, (edits) => {
        const { cells, outlinedCells, groupsByValue } = applyEdits(scan, edits);
        expect(new Set(groupsByValue.keys())).toEqual(new Set(cells));
        for (const [value, group] of groupsByValue) {
          expect({ ...group, sampleValue: cells[group.sampleCellIndex] }).toMatchObject({
            count: cells.filter((cell) => cell === value).length,
            outlinedCount: outlinedCells.filter((index) => cells[index] === value).length,
            sampleValue: value,
          });
        }
      }),
    );
  });

  test("adding and undoing them one by one gives the states of a replay from the start", async () => {
    await fc.assert(
      fc.property(editsArbitrary, (edits) => {
        const prefixes = edits.map((_edit, index) => edits.slice(0, index + 1));
        const steps = [...prefixes, ...prefixes.toReversed(), []];
        const replayEdits = createEditReplayer(scan);
        expect(steps.map(replayEdits)).toEqual(steps.map((step) => applyEdits(scan, step)));
      }),
    );
  });

  test("the scan is unchanged", async () => {
    const originalScan = structuredClone(scan);
    await fc.assert(
      fc.property(editsArbitrary, (edits) => {
        applyEdits(scan, edits);
        expect(structuredClone(scan)).toEqual(originalScan);
      }),
    );
  });
});
