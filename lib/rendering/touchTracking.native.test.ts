import { createWorkletRunner } from "@/test/createWorkletRunner";

import { IDLE_TOUCH_STATE, trackTouches } from "./touchTracking";
import { centerViewportOnCell, fitViewport, revealCell } from "./viewport";

const runWorklet = createWorkletRunner();
const bounds = { x: 0, y: 0, width: 300, height: 300, gridSize: { width: 50, height: 50 } };
const viewport = fitViewport(bounds);

const [first, second, third] = [40, 120, 260].map((x) => ({ x, y: 150 }));

test.each([
  ["a tap", [[first], []]],
  ["a stroke", [[first], [second], [third], []]],
  ["a pinch", [[first], [first, second], [first, third], []]],
])("%s gives the same results on a worklet runtime", async (_name, frames) => {
  const context = { viewport, bounds, canDraw: true };
  let state = IDLE_TOUCH_STATE;
  for (const touches of frames) {
    const expected = trackTouches(state, touches, context);
    expect(await runWorklet(trackTouches, state, touches, context)).toEqual(expected);
    state = expected.state;
  }
});

test.each([centerViewportOnCell, revealCell])("%p runs on a worklet runtime", async (move) => {
  const moveArguments = [viewport, bounds, { column: 3, row: 40 }, 30];
  expect(await runWorklet(move, ...moveArguments)).toEqual(move(...moveArguments));
});
