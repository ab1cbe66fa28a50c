import * as fc from "fast-check";

import { gridArbitrary } from "@/test/arbitraries";
import { formatLetterGrid, parseLetterGrid } from "@/test/letterGrid";

import {
  cropGrid,
  mirrorLeftRight,
  mirrorTopBottom,
  replaceColor,
  rotateClockwise,
} from "./transformGrid";

const grid = parseLetterGrid(["abc", "de."]);

test("mirrorLeftRight reverses each row", () => {
  expect(formatLetterGrid(mirrorLeftRight(grid))).toEqual(["cba", ".ed"]);
});

test("mirrorTopBottom reverses the order of the rows", () => {
  expect(formatLetterGrid(mirrorTopBottom(grid))).toEqual(["de.", "abc"]);
});

test("rotateClockwise turns the first row into the last column", () => {
  expect(formatLetterGrid(rotateClockwise(grid))).toEqual(["da", "eb", ".c"]);
});

test("four rotations restore the grid", async () => {
  await fc.assert(
    fc.property(gridArbitrary, (original) => {
      const rotated = [1, 2, 3, 4].reduce((current) => rotateClockwise(current), original);
      expect(rotated).toEqual(original);
    }),
  );
});

test("cropGrid leaves the part outside the grid empty", () => {
  const cropped = cropGrid(grid, { column: 1, row: -1, width: 3, height: 2 });
  expect(formatLetterGrid(cropped)).toEqual(["...", "bc."]);
});

test("cropGrid gives an empty grid for a rectangle beside the grid", () => {
  const cropped = cropGrid(grid, { column: 5, row: 0, width: 2, height: 1 });
  expect(formatLetterGrid(cropped)).toEqual([".."]);
});

test("replaceColor changes every cell of one color and no other", () => {
  const original = parseLetterGrid(["ab.", "bab"]);
  const cells = replaceColor(original.cells, 1, 2);
  expect(formatLetterGrid({ ...original, cells })).toEqual(["ac.", "cac"]);
});
