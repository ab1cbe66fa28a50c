import * as fc from "fast-check";

import { EMPTY_CELL } from "@/lib/pattern/grid";
import {
  boardSizeArbitrary,
  buildableGridArbitrary,
  sessionEventArbitrary,
} from "@/test/buildArbitraries";
import { applyEvents, BACK, createManualState, NEXT } from "@/test/buildStates";
import { createPattern } from "@/test/createPattern";

import {
  exportBuildSession,
  getCurrentColor,
  getSessionState,
  restoreBuildState,
  type BuildState,
} from "./buildState";
import { getStepCells } from "./currentStep";
import { getPlacedCellIndex } from "./placements";
import type { BuildEvent } from "./reduceBuild";

const START_MANUAL = { type: "startManual" } as const;

const eventsArbitrary: fc.Arbitrary<BuildEvent[]> = fc.oneof(
  { arbitrary: sessionEventArbitrary.map((event) => [event]), weight: 15 },
  fc.constant([{ type: "disconnected" }] as BuildEvent[]),
  fc.constant([START_MANUAL] as BuildEvent[]),
  boardSizeArbitrary.map((boardSize): BuildEvent[] => [
    { type: "connect" },
    { type: "connected", boardId: "board", boardSize },
  ]),
);

const stateArbitrary = fc
  .tuple(buildableGridArbitrary, fc.array(eventsArbitrary, { maxLength: 80, size: "max" }))
  .map(([grid, events]) => createManualState(grid, ...events.flat()));

const activeStateArbitrary = stateArbitrary
  .map((state) => applyEvents(state, START_MANUAL))
  .map((state) => (state.isChoosingSection ? applyEvents(state, NEXT) : state))
  .filter((state) => getSessionState(state) === "active");

function listPlacedCells({ session }: BuildState) {
  return Array.from(session.placements, getPlacedCellIndex).sort((first, second) => first - second);
}

function listBeadCells({ grid }: BuildState) {
  return [...grid.cells.keys()].filter((index) => grid.cells[index] !== EMPTY_CELL);
}

test("the placed flags match the placements, and no cell is placed twice", async () => {
  await fc.assert(
    fc.property(stateArbitrary, (state) => {
      const flaggedCells = [...state.placedFlags.keys()].filter(
        (index) => state.placedFlags[index],
      );
      expect(listPlacedCells(state)).toEqual(flaggedCells);
    }),
  );
});

test("each color's remaining cells are its unplaced cells, in build order", async () => {
  await fc.assert(
    fc.property(stateArbitrary, ({ colors, placedFlags }) => {
      for (const { cells, remainingCells } of colors) {
        expect(remainingCells).toEqual(cells.filter((cellIndex) => !placedFlags[cellIndex]));
      }
    }),
  );
});

test("an unfinished session's step holds unplaced cells of the current color", async () => {
  await fc.assert(
    fc.property(activeStateArbitrary, (state) => {
      const stepCells = getStepCells(state);
      expect(stepCells.length).toBeGreaterThan(0);
      for (const cellIndex of stepCells) {
        expect(state.placedFlags[cellIndex]).toBe(0);
        expect(state.grid.cells[cellIndex]).toBe(getCurrentColor(state).colorIndex);
      }
    }),
  );
});

test("Next finishes any session, exactly when every bead is placed", async () => {
  await fc.assert(
    fc.property(activeStateArbitrary, (state) => {
      const maxStepCount = state.grid.cells.length + state.sections.length;
      const finalState = applyEvents(state, ...Array(maxStepCount).fill(NEXT));
      expect(getSessionState(finalState)).toBe("done");
      expect(listPlacedCells(finalState)).toEqual(listBeadCells(state));
    }),
  );
});

test("Back undoes Next", async () => {
  await fc.assert(
    fc.property(activeStateArbitrary, (state) => {
      const undoneState = applyEvents(state, NEXT, BACK);
      expect(undoneState.session).toEqual(state.session);
      expect(undoneState.colors).toEqual(state.colors);
    }),
  );
});

test("a disconnect and a reconnect leave the session as it was", async () => {
  await fc.assert(
    fc.property(stateArbitrary, boardSizeArbitrary, (previousState, boardSize) => {
      const connected = { type: "connected", boardId: "board", boardSize } as const;
      const state = applyEvents(previousState, { type: "connect" }, connected);
      expect(applyEvents(state, { type: "disconnected" }, NEXT, connected)).toEqual(state);
    }),
  );
});

test("a restored session goes on at the same step", async () => {
  await fc.assert(
    fc.property(activeStateArbitrary, (state) => {
      const session = exportBuildSession(state, state.session.updatedAt);
      const pattern = createPattern({ ...state.grid, updatedAt: session.patternUpdatedAt });
      const restoredState = restoreBuildState(pattern, session);
      expect(restoredState.session.placements).toEqual(state.session.placements);
      expect(getStepCells(restoredState)).toEqual(getStepCells(state));
    }),
  );
});
