import {
  applyEvents,
  BACK,
  createIdleState,
  createManualState,
  createSolidGrid,
  NEXT,
  SKIP_COLOR,
} from "@/test/buildStates";
import { createPattern } from "@/test/createPattern";
import { parseLetterGrid } from "@/test/letterGrid";

import {
  exportBuildSession,
  getProgress,
  getSessionState,
  restoreBuildState,
  type BuildState,
} from "./buildState";
import { getStepCells, listRowRuns } from "./currentStep";

/** A3 has 5 beads, and A1 and A2 have 2 each. */
const GRID = parseLetterGrid(["cc.cb", "bcc.a", "a...."]);

const BY_BEAD = { type: "setStepSize", stepSize: "bead" } as const;
const BY_COLOR = { type: "setStepSize", stepSize: "color" } as const;
const SMALL_PEGBOARD = { type: "setPegboardSize", size: { width: 5, height: 5 } } as const;
const CONNECTED = {
  type: "connected",
  boardId: "board",
  boardSize: { width: 29, height: 29 },
} as const;

function listStepCells(state: BuildState) {
  return [...getStepCells(state)];
}

function getCurrentCode({ session }: BuildState) {
  return session.colorOrder[session.currentColorIndex];
}

describe("order", () => {
  test("colors go by count descending, with ties in palette order", () => {
    expect(createManualState(GRID).session.colorOrder).toEqual(["A3", "A1", "A2"]);
  });

  test("cells go row-major within a color", () => {
    expect(listStepCells(createManualState(GRID, BY_COLOR))).toEqual([0, 1, 3, 6, 7]);
  });

  test("a step in Manual mode is one row of the current color", () => {
    expect(listStepCells(createManualState(GRID))).toEqual([0, 1, 3]);
  });

  test("a step with the board is one bead", () => {
    const state = applyEvents(createIdleState(GRID), { type: "connect" }, CONNECTED);
    expect(listStepCells(state)).toEqual([0]);
  });

  test("a row is described as runs of adjacent pegs", () => {
    expect(listRowRuns(createManualState(GRID))).toEqual([
      { row: 0, column: 0, length: 2 },
      { row: 0, column: 3, length: 1 },
    ]);
  });

  test("a mirrored row runs from the left of the board", () => {
    expect(listRowRuns(createManualState(GRID, { type: "setMirrored", isMirrored: true }))).toEqual(
      [
        { row: 0, column: 1, length: 1 },
        { row: 0, column: 3, length: 2 },
      ],
    );
  });
});

describe("colors", () => {
  test("a skipped color comes back at the end", () => {
    const state = createManualState(GRID, BY_COLOR, SKIP_COLOR, NEXT, NEXT);
    expect([getSessionState(state), getCurrentCode(state)]).toEqual(["active", "A3"]);
  });

  test("the only unfinished color cannot be skipped", () => {
    const state = createManualState(GRID, BY_COLOR, NEXT, NEXT);
    expect(applyEvents(state, SKIP_COLOR)).toBe(state);
  });

  test("a jump makes the chosen color current", () => {
    expect(getCurrentCode(createManualState(GRID, { type: "selectColor", index: 2 }))).toBe("A2");
  });

  test("a finished color cannot be chosen", () => {
    const state = createManualState(GRID, BY_COLOR, NEXT);
    expect(applyEvents(state, { type: "selectColor", index: 0 })).toBe(state);
  });
});

describe("Back", () => {
  test("undoes a skip without removing a bead", () => {
    const state = createManualState(GRID, NEXT, SKIP_COLOR, BACK);
    expect([getCurrentCode(state), getProgress(state).placedCount]).toEqual(["A3", 3]);
  });

  test("removes only the last step after the step size has changed", () => {
    const state = createManualState(GRID, BY_BEAD, NEXT, BY_COLOR, NEXT, BACK);
    expect(getProgress(state).placedCount).toBe(1);
  });

  test("reopens a finished session", () => {
    const state = createManualState(GRID, BY_COLOR, NEXT, NEXT, NEXT, BACK);
    expect([getSessionState(state), getCurrentCode(state)]).toEqual(["active", "A2"]);
  });
});

describe("sections", () => {
  const pickerState = createManualState(createSolidGrid(10, 5), SMALL_PEGBOARD);

  test("a pattern larger than the board waits for a section to be picked", () => {
    expect(pickerState.isChoosingSection).toBe(true);
  });

  test("starting a section places no bead", () => {
    expect(getProgress(applyEvents(pickerState, NEXT)).placedCount).toBe(0);
  });

  test("a started section must be finished before another", () => {
    const state = applyEvents(pickerState, NEXT, NEXT);
    expect(applyEvents(state, { type: "selectSection", index: 1 })).toBe(state);
  });

  test("finishing a section offers the next one", () => {
    const state = applyEvents(pickerState, BY_COLOR, NEXT, NEXT);
    expect([state.session.sectionIndex, state.isChoosingSection]).toEqual([1, true]);
  });

  test("Back returns to the finished section", () => {
    const state = applyEvents(pickerState, BY_COLOR, NEXT, NEXT, BACK);
    expect([state.session.sectionIndex, state.isChoosingSection]).toEqual([0, false]);
  });

  test("the window cannot move once a bead is placed", () => {
    const state = applyEvents(pickerState, NEXT, NEXT);
    const offset = { column: 1, row: 0 };
    expect(applyEvents(state, { type: "setSectionOffset", offset })).toBe(state);
  });
});

describe("connection", () => {
  const boardState = applyEvents(createIdleState(GRID), { type: "connect" }, CONNECTED, NEXT);

  test("a paused session ignores steps", () => {
    const state = applyEvents(boardState, { type: "disconnected" });
    expect(applyEvents(state, NEXT, BACK, SKIP_COLOR)).toBe(state);
  });

  test("a paused session goes on in Manual mode with the rest of the row", () => {
    const state = applyEvents(boardState, { type: "disconnected" }, { type: "startManual" });
    expect(listStepCells(state)).toEqual([1, 3]);
  });

  test("a failed first connection returns to idle", () => {
    const state = applyEvents(createIdleState(GRID), { type: "connect" }, { type: "disconnected" });
    expect(getSessionState(state)).toBe("idle");
  });
});

describe("an edited pattern", () => {
  const session = exportBuildSession(
    createManualState(GRID, NEXT, NEXT),
    "2030-01-01T00:00:00.000Z",
  );

  function restoreOn(rows: string[]) {
    const state = restoreBuildState(createPattern(parseLetterGrid(rows)), session);
    return applyEvents(state, { type: "startManual" });
  }

  test("keeps the progress of unchanged cells only", () => {
    const state = restoreOn(["a..cb", "bcc.a", "a...."]);
    expect([...state.placedFlags.keys()].filter((index) => state.placedFlags[index])).toEqual([
      3, 6, 7,
    ]);
  });

  test("keeps two steps apart when the second loses its first bead", () => {
    const state = applyEvents(restoreOn(["cc.cb", "b.c.a", "a...."]), BACK);
    expect(getProgress(state).placedCount).toBe(3);
  });

  test("keeps no progress at another size", () => {
    expect(getProgress(restoreOn(["cc.cb", "bcc.a"])).placedCount).toBe(0);
  });
});

test("starting over clears the progress and keeps the options", () => {
  const state = createManualState(GRID, BY_BEAD, NEXT, SKIP_COLOR, { type: "startOver" });
  expect(listStepCells(state)).toEqual([0]);
});
