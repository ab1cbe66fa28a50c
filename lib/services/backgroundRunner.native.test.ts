import { createWorkletRuntime } from "react-native-worklets";

import { deviceBackgroundRunner } from "./backgroundRunner";

// Jest has no native runtime. This one runs a task's compiled worklet code on copied arguments.
jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: jest.fn(
    jest.requireActual("@/test/createWorkletRunner").createWorkletRunner,
  ),
  runOnRuntimeAsync: (runtime, task, ...taskArguments) => runtime(task, ...taskArguments),
}));

function scaleValues(values: Uint8Array, factor: number) {
  "worklet";
  return values.map((value) => value * factor);
}

test("a task gets its arguments and returns its result", async () => {
  const result = await deviceBackgroundRunner(scaleValues, Uint8Array.of(1, 2), 3);
  expect([...result]).toEqual([3, 6]);
});

test("all tasks share one runtime", async () => {
  await deviceBackgroundRunner(scaleValues, Uint8Array.of(1), 1);
  await deviceBackgroundRunner(scaleValues, Uint8Array.of(2), 1);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
