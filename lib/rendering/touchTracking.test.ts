import * as fc from "fast-check";

import { cancelTouches, IDLE_TOUCH_STATE, trackTouches } from "./touchTracking";

const bounds = { x: 20, y: 20, width: 300, height: 300, gridSize: { width: 100, height: 100 } };
/** Cell (50, 50) starts at the view's origin, and cells are 10 points wide. */
const initialViewport = { x: -500, y: -500, cellSize: 10 };

/** Each frame lists the `[x, y]` of the fingers that are down. */
function playFrames(frames, { canDraw }) {
  let state = IDLE_TOUCH_STATE;
  let viewport = initialViewport;
  const events = [];
  for (const frame of frames) {
    const touches = frame.map(([x, y]) => ({ x, y }));
    const result = trackTouches(state, touches, { viewport, bounds, canDraw });
    state = result.state;
    viewport = result.viewport ?? viewport;
    if (result.event) events.push(result.event);
  }
  return { state, viewport, events };
}

test("a finger that barely moves is a tap on the cell where it landed", () => {
  const { events } = playFrames([[[108, 55]], [[111, 55]], []], { canDraw: true });
  expect(events).toEqual([{ type: "tap", cell: { column: 60, row: 55 } }]);
});

test("a tap on a ruler is ignored", () => {
  expect(playFrames([[[10, 100]], []], { canDraw: true }).events).toEqual([]);
});

test("a stroke starts at the cell where the finger landed and reports each new cell once", () => {
  const frames = [[[105, 55]], [[135, 55]], [[138, 57]], []];
  expect(playFrames(frames, { canDraw: true }).events).toEqual([
    { type: "strokeMove", from: { column: 60, row: 55 }, to: { column: 63, row: 55 } },
    { type: "strokeEnd" },
  ]);
});

test("a stroke stops at a ruler", () => {
  const { events } = playFrames([[[105, 55]], [[-80, 55]]], { canDraw: true });
  expect(events[0].to).toEqual({ column: 52, row: 55 });
});

test("one finger pans when it cannot draw", () => {
  const { viewport, events } = playFrames([[[100, 100]], [[140, 70]], []], { canDraw: false });
  expect(viewport).toEqual({ x: -460, y: -530, cellSize: 10 });
  expect(events).toEqual([]);
});

test("two fingers zoom about their midpoint and follow it", () => {
  // prettier-ignore
  const frames = [[[80, 100], [120, 100]], [[70, 130], [150, 130]]];
  const { viewport } = playFrames(frames, { canDraw: true });
  expect(viewport).toEqual({ x: 110 - 600 * 2, y: 130 - 600 * 2, cellSize: 20 });
});

test("lifting one of two fingers does not move the viewport", () => {
  // prettier-ignore
  const frames = [[[80, 100], [220, 100]], [[220, 100]], [[220, 100]]];
  expect(playFrames(frames, { canDraw: true }).viewport).toEqual(initialViewport);
});

test("a gesture that ever has two fingers neither taps nor ends a stroke", async () => {
  const pointArbitrary = fc.tuple(fc.nat(320), fc.nat(320));
  const framesArbitrary = fc.array(fc.array(pointArbitrary, { minLength: 1, maxLength: 1 }));
  const pinchArbitrary = fc.tuple(pointArbitrary, pointArbitrary);
  await fc.assert(
    fc.property(framesArbitrary, pinchArbitrary, framesArbitrary, (before, pinch, after) => {
      const { events } = playFrames([...before, pinch, ...after, []], { canDraw: true });
      const types = events.map(({ type }) => type).join(" ");
      expect(types).toMatch(/^((strokeMove )+strokeCancel)?$/);
    }),
  );
});

test("an interruption cancels the stroke", () => {
  const { state } = playFrames([[[105, 55]], [[135, 55]]], { canDraw: true });
  expect(cancelTouches(state).event).toEqual({ type: "strokeCancel" });
});
