import { createBoardSimulator, SIMULATED_BOARD } from "@/dev/board/boardSimulator";

import type { BoardTransport } from "./boardTransport";
import { SCAN_TIMEOUT_MS, scanForBoards } from "./scanForBoards";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScan(transport: BoardTransport = createBoardSimulator().transport) {
  const scanSpy = jest.spyOn(transport, "scan");
  const abortController = new AbortController();
  const onChange = jest.fn();
  void scanForBoards(transport, onChange, abortController.signal);
  await jest.advanceTimersByTimeAsync(0);
  const [reportBoard, scanSignal] = scanSpy.mock.calls[0];
  return { abortController, onChange, reportBoard, scanSignal };
}

test("the scan stops at its timeout", async () => {
  const { scanSignal } = await startScan();
  await jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS - 1);
  expect(scanSignal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(scanSignal.aborted).toBe(true);
});

test("the scan stops when its caller aborts", async () => {
  const { abortController, scanSignal } = await startScan();
  abortController.abort();
  expect(scanSignal.aborted).toBe(true);
});

test("no scan starts if the caller aborts during the permission dialog", async () => {
  const { transport } = createBoardSimulator();
  const scanSpy = jest.spyOn(transport, "scan");
  const abortController = new AbortController();
  const result = scanForBoards(transport, jest.fn(), abortController.signal);
  abortController.abort();
  await result;
  expect(scanSpy).not.toHaveBeenCalled();
});

test("a repeated report updates the signal and keeps the board's name and position", async () => {
  const simulator = createBoardSimulator();
  simulator.setPowered(false);
  const { onChange, reportBoard } = await startScan(simulator.transport);

  reportBoard({ id: "first", name: "Kitchen", rssi: -80 });
  reportBoard({ id: "second", name: "Studio", rssi: -40 });
  reportBoard({ id: "first", name: null, rssi: -70 });

  expect(onChange).toHaveBeenLastCalledWith([
    { id: "first", name: "Kitchen", rssi: -70 },
    { id: "second", name: "Studio", rssi: -40 },
  ]);
});

test.each([
  ["a small change of signal", SIMULATED_BOARD.rssi - 2],
  ["no signal", null],
])("a repeated report with %s is not passed on", async (_description, rssi) => {
  const { onChange, reportBoard } = await startScan();
  onChange.mockClear();

  reportBoard({ ...SIMULATED_BOARD, rssi });

  expect(onChange).not.toHaveBeenCalled();
});
