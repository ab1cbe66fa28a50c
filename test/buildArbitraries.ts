import * as fc from "fast-check";

import type { UserEvent } from "@/lib/build/buildController";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { gridArbitrary } from "./arbitraries";
import { BACK, NEXT, SKIP_COLOR } from "./buildStates";

export const buildableGridArbitrary = gridArbitrary.filter(({ cells }) =>
  cells.some((cell) => cell !== EMPTY_CELL),
);

const boardSideArbitrary = fc.integer({ min: 5, max: 13 });

export const boardSizeArbitrary = fc.record({
  width: boardSideArbitrary,
  height: boardSideArbitrary,
});

/** What a user can do during a session, except leave it or start over. */
export const sessionEventArbitrary: fc.Arbitrary<UserEvent> = fc.oneof(
  { arbitrary: fc.constant(NEXT), weight: 10 },
  { arbitrary: fc.constant(BACK), weight: 3 },
  fc.constant(SKIP_COLOR),
  fc.constant({ type: "showSections" } as const),
  fc.nat(4).map((index) => ({ type: "selectColor", index }) as const),
  fc.nat(4).map((index) => ({ type: "selectSection", index }) as const),
  fc
    .constantFrom("bead", "row", "color")
    .map((stepSize) => ({ type: "setStepSize", stepSize }) as const),
  fc.boolean().map((isMirrored) => ({ type: "setMirrored", isMirrored }) as const),
  fc.option(boardSizeArbitrary).map((size) => ({ type: "setPegboardSize", size }) as const),
  fc
    .record({ column: fc.nat(4), row: fc.nat(4) })
    .map((offset) => ({ type: "setSectionOffset", offset }) as const),
);
