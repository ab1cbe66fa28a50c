import * as fc from "fast-check";

import { gridArbitrary } from "@/test/arbitraries";

import { convertGridToPatternData, convertPatternDataToGrid } from "./patternData";

test("a grid round-trips through patternData", async () => {
  await fc.assert(
    fc.property(gridArbitrary, (grid) => {
      const json = JSON.stringify(convertGridToPatternData(grid));
      expect(convertPatternDataToGrid(JSON.parse(json))).toEqual(grid);
    }),
  );
});

test.each([
  ["too few codes", Array(24).fill("A1")],
  ["a code outside the palette", Array(25).fill("Z99")],
  ["a code that is not a string", Array(25).fill(1)],
])("%s is a malformed response", (_problem, codes) => {
  expect(() => convertPatternDataToGrid({ width: 5, height: 5, codes })).toThrow(
    "malformed_response",
  );
});
