import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";

import type { GridSize } from "@/lib/pattern/grid";
import { RULER_SIZE } from "@/lib/rendering/rulerSize";
import { fitViewport, getCellCenter, type ViewPoint } from "@/lib/rendering/viewport";

/** Returns a function that gives the page position of a cell's center in a fitted `ChartCanvas`. */
export async function locateCells(canvas: Locator, gridSize: GridSize) {
  await canvas.locator("canvas").waitFor();
  const box = (await canvas.boundingBox())!;
  const viewport = fitViewport({
    x: box.x + RULER_SIZE.x,
    y: box.y + RULER_SIZE.y,
    width: box.width - RULER_SIZE.x,
    height: box.height - RULER_SIZE.y,
    gridSize,
  });
  return (column: number, row: number) => getCellCenter(viewport, { column, row });
}

/**
 * Sends real touch events. Each frame lists the fingers that are down, and a frame may add one.
 * All fingers lift after the last frame.
 */
export async function playTouchFrames(page: Page, frames: ViewPoint[][]) {
  const session = await page.context().newCDPSession(page);
  let touchCount = 0;
  for (const frame of frames) {
    await session.send("Input.dispatchTouchEvent", {
      type: frame.length > touchCount ? "touchStart" : "touchMove",
      touchPoints: frame.map((point, id) => ({ ...point, id })),
    });
    touchCount = frame.length;
    // Chromium merges the moves that arrive within one frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

export async function tapPoint(page: Page, point: ViewPoint) {
  await playTouchFrames(page, [[point]]);
}

export async function dragThrough(page: Page, points: ViewPoint[]) {
  await playTouchFrames(
    page,
    points.map((point) => [point]),
  );
}

/** Spreads two fingers by `scale` while their midpoint moves from `from` to `to`. */
export async function pinchCanvas(page: Page, from: ViewPoint, scale: number, to = from) {
  const getFingers = ({ x, y }: ViewPoint, spread: number) => [
    { x: x - spread, y },
    { x: x + spread, y },
  ];
  const start = getFingers(from, 20);
  await playTouchFrames(page, [[start[0]], start, getFingers(to, 20 * scale)]);
}

/** The hex color that the page shows at a point. */
export async function readScreenColor(page: Page, { x, y }: ViewPoint) {
  const png = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const channels = await sharp(png).raw().toBuffer();
  return `#${channels.subarray(0, 3).toString("hex").toUpperCase()}`;
}

/** The most draw calls on CanvasKit's canvas that one recorded frame makes while `action` runs. */
export async function countSkiaCallsPerFrame(page: Page, action: () => Promise<void>) {
  const frameCounts = await page.evaluateHandle(() => {
    const { Canvas, PictureRecorder } = (window as any).CanvasKit;
    const counts = [0];
    const observeMethod = (prototype, name, onCall) => {
      const method = prototype[name];
      prototype[name] = function (...methodArguments) {
        onCall();
        return method.apply(this, methodArguments);
      };
    };
    for (const name of Object.keys(Canvas.prototype).filter((key) => key.startsWith("draw"))) {
      // Replaying a recording on screen is not part of it.
      if (name !== "drawPicture") observeMethod(Canvas.prototype, name, () => counts[0]++);
    }
    observeMethod(PictureRecorder.prototype, "beginRecording", () => counts.unshift(0));
    return counts;
  });
  await action();
  return Math.max(...(await frameCounts.jsonValue()));
}
