import * as fc from "fast-check";

import { createBoardSimulator, SIMULATED_BOARD } from "@/dev/board/boardSimulator";
import { getCellIndex, type CellPosition } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import {
  boardSizeArbitrary,
  buildableGridArbitrary,
  sessionEventArbitrary,
} from "@/test/buildArbitraries";
import { createIdleState, createSolidGrid, NEXT } from "@/test/buildStates";

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "./board/boardClient";
import { createBuildController } from "./buildController";
import type { BuildSession } from "./buildSession";
import { getProgress, getSessionState } from "./buildState";
import { getPegPosition, getStepCells } from "./currentStep";

const LATENCY_MS = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createHarness(grid: Grid = createSolidGrid(20, 20), size = { width: 29, height: 29 }) {
  const simulator = createBoardSimulator({ size, latencyMs: LATENCY_MS });
  const saveSession = jest.fn(async (_session: BuildSession) => undefined);
  const controller = createBuildController({
    initialState: createIdleState(grid),
    transport: simulator.transport,
    saveSession,
  });
  return {
    simulator,
    controller,
    saveSession,
    getState: () => controller.getSnapshot().state,
    getLinkStatus: () => controller.getSnapshot().linkStatus,
    listLitPegs: () => [...simulator.getSnapshot().leds.colors.keys()],
    async connect() {
      controller.connect(SIMULATED_BOARD.id);
      await jest.runAllTimersAsync();
    },
    async pressNext(pressCount = 1) {
      for (let count = 0; count < pressCount; count++) controller.dispatch(NEXT);
      await jest.runAllTimersAsync();
    },
  };
}

async function createConnectedHarness(...parameters: Parameters<typeof createHarness>) {
  const harness = createHarness(...parameters);
  await harness.connect();
  return harness;
}

describe("writes", () => {
  test.each(["bead", "row"] as const)(
    "a %s step is one write at MTU 23 on 104 × 104",
    async (stepSize) => {
      const size = { width: 104, height: 104 };
      const { controller, simulator, pressNext } = await createConnectedHarness(
        createSolidGrid(104, 104),
        size,
      );
      controller.dispatch({ type: "setStepSize", stepSize });
      await pressNext();
      const { writeCount } = simulator.getSnapshot();

      await pressNext();

      expect(simulator.getSnapshot().writeCount).toBe(writeCount + 1);
    },
  );

  test("fast taps write the first step and the latest one only", async () => {
    const { simulator, pressNext, listLitPegs } = await createConnectedHarness();
    const { writeCount } = simulator.getSnapshot();

    await pressNext(37);

    expect(simulator.getSnapshot().writeCount).toBe(writeCount + 2);
    expect(listLitPegs()).toEqual([29 + 17]);
  });

  test("the sequence number wraps around after 255", async () => {
    const { pressNext, getLinkStatus } = await createConnectedHarness();
    for (let count = 0; count < 300; count++) await pressNext();
    expect(getLinkStatus()?.type).toBe("connected");
  });

  test("the brightness is set again after a reconnect", async () => {
    const { controller, simulator, connect } = await createConnectedHarness();
    controller.setBrightness(40);
    await connect();
    expect(simulator.getSnapshot().leds.brightness).toBe(40);
  });

  test("the board's buttons step forward and back", async () => {
    const { simulator, getState } = await createConnectedHarness();
    for (const button of ["next", "next", "back"] as const) simulator.pressButton(button);
    expect(getProgress(getState()).placedCount).toBe(1);
  });
});

describe("a lost connection", () => {
  test("is retried three times, 2 s apart, and then left to the user", async () => {
    const { simulator, getLinkStatus } = await createConnectedHarness();
    const attemptTimes: number[] = [];
    const startTime = Date.now();
    const { connect } = simulator.transport;
    jest.spyOn(simulator.transport, "connect").mockImplementation((...parameters) => {
      attemptTimes.push(Date.now() - startTime);
      return connect(...parameters);
    });

    simulator.setPowered(false);
    await jest.runAllTimersAsync();

    expect(attemptTimes).toEqual([2000, 4000 + LATENCY_MS, 6000 + 2 * LATENCY_MS]);
    expect(getLinkStatus()).toMatchObject({ type: "failed", reason: "connection_failed" });
  });

  test("resumes without the user if the board returns during the retries", async () => {
    const { simulator, pressNext, getState, listLitPegs } = await createConnectedHarness();
    await pressNext(5);
    simulator.setPowered(false);
    await jest.advanceTimersByTimeAsync(3000);

    simulator.setPowered(true);
    await jest.runAllTimersAsync();

    expect([getState().status, listLitPegs()]).toEqual(["active", [5]]);
  });

  test("ends after three retries if the board connects but every write fails", async () => {
    const { simulator, pressNext, getState } = await createConnectedHarness();
    simulator.setFault("write_failure");

    await pressNext();

    expect(simulator.getSnapshot().connectCount).toBe(4);
    expect([getState().status, getProgress(getState()).placedCount]).toEqual(["paused", 1]);
  });

  test("is detected by a missing acknowledgement", async () => {
    const { controller, simulator, getState } = await createConnectedHarness();
    simulator.setFault("no_acknowledgement");
    controller.dispatch(NEXT);
    await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS);
    expect(getState().status).toBe("paused");
  });

  test("is not retried after a switch to Manual mode", async () => {
    const { controller, simulator } = await createConnectedHarness();
    simulator.setPowered(false);
    controller.dispatch({ type: "startManual" });
    await jest.runAllTimersAsync();
    expect(simulator.getSnapshot().connectCount).toBe(1);
  });
});

test.each([
  "bluetooth_off",
  "permission_denied",
  "unsupported_version",
  "malformed_reply",
] as const)(
  "a first connection that fails with %s reports it and leaves the session idle",
  async (fault) => {
    const { simulator, connect, getLinkStatus, getState } = createHarness();
    simulator.setFault(fault);
    await connect();
    expect(getLinkStatus()).toMatchObject({ type: "failed", reason: fault });
    expect(getState().status).toBe("idle");
  },
);

test("closing during a connection attempt leaves the board free", async () => {
  const { controller, simulator } = createHarness();
  controller.connect(SIMULATED_BOARD.id);
  controller.close();
  await jest.runAllTimersAsync();
  expect(simulator.getSnapshot().isConnected).toBe(false);
});

describe("saving", () => {
  test("every step is saved", async () => {
    const { saveSession, pressNext } = await createConnectedHarness();
    saveSession.mockClear();
    await pressNext(3);
    expect(saveSession.mock.calls.map(([session]) => session.placements.length)).toEqual([1, 2, 3]);
  });

  test("a failure is reported until a later save succeeds", async () => {
    const { controller, saveSession, pressNext } = await createConnectedHarness();
    saveSession.mockRejectedValueOnce(new Error("the disk is full"));
    await pressNext();
    expect(controller.getSnapshot().hasSaveFailed).toBe(true);
    await pressNext();
    expect(controller.getSnapshot().hasSaveFailed).toBe(false);
  });
});

test("after any steps, delays and power cuts, the board shows the current step", async () => {
  const actionArbitrary = fc.record({
    action: fc.oneof({ arbitrary: sessionEventArbitrary, weight: 8 }, fc.boolean()),
    delayMs: fc.constantFrom(0, 0, 4, LATENCY_MS, 2500),
  });
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(
      buildableGridArbitrary,
      boardSizeArbitrary,
      actionsArbitrary,
      async (grid, size, actions) => {
        const harness = await createConnectedHarness(grid, size);
        for (const { action, delayMs } of actions) {
          if (typeof action === "boolean") harness.simulator.setPowered(action);
          else harness.controller.dispatch(action);
          await jest.advanceTimersByTimeAsync(delayMs);
        }
        harness.simulator.setPowered(true);
        await jest.runAllTimersAsync();
        if (harness.getLinkStatus()?.type === "failed") await harness.connect();

        const state = harness.getState();
        const stepCells = state.isChoosingSection ? [] : [...getStepCells(state)];
        const pegs: CellPosition[] = stepCells.map((cellIndex) => getPegPosition(state, cellIndex));
        expect(["active", "done"]).toContain(getSessionState(state));
        expect(harness.listLitPegs()).toEqual(pegs.map((peg) => getCellIndex(size, peg)));
      },
    ),
  );
});
