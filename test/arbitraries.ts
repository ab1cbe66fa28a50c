import * as fc from "fast-check";

import { MIN_PATTERN_SIDE } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

const sideArbitrary = fc.integer({ min: MIN_PATTERN_SIDE, max: 12 });

/** Mostly a few colors, so that regions form, with some from the whole palette. */
export const cellArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(EMPTY_CELL, 0, 1, 2), weight: 9 },
  { arbitrary: fc.nat(PALETTE.length - 1), weight: 1 },
);

export const gridArbitrary: fc.Arbitrary<Grid> = fc
  .tuple(sideArbitrary, sideArbitrary)
  .chain(([width, height]) =>
    fc
      .array(cellArbitrary, { minLength: width * height, maxLength: width * height })
      .map((cells) => ({ width, height, cells: Uint16Array.from(cells) })),
  );
