import { expect, test } from "@playwright/test";

import { getColorByCode } from "@/lib/palette/palette";
import { createArtGrid, createPattern } from "@/test/createPattern";

import { getButton, getText, readStoredPatterns } from "./support/app";
import { countSkiaCallsPerFrame, pinchCanvas, readScreenColor } from "./support/canvas";
import { chooseMenuItem, drawSourceImage, locateEditorCells, openEditor } from "./support/editor";

/** Its palette index is above 255, so both bytes of a cell matter. */
const COLOR = getColorByCode("Y1");
const grid = createArtGrid([".y.....", ".......", ".......", ".......", "......."], { y: "Y1" });

test("a cell is drawn in its exact color", async ({ page }) => {
  const getPoint = await openEditor(page, createPattern(grid));
  const { x, y } = getPoint(1, 0);

  await expect.poll(() => readScreenColor(page, { x, y: y + 15 })).toBe(COLOR.hex);
});

test("a frame makes as many Skia draw calls at 200 × 200 as at 29 × 29", async ({ page }) => {
  const callCounts: number[] = [];
  for (const side of [29, 200]) {
    const cells = Uint16Array.from({ length: side * side }, (_, index) => index % 291);
    const pattern = createPattern({ name: `Side ${side}`, width: side, height: side, cells });
    const getPoint = await openEditor(page, pattern);
    const center = getPoint(side / 2, side / 2);
    callCounts.push(await countSkiaCallsPerFrame(page, () => pinchCanvas(page, center, 4)));
  }

  expect(callCounts).toEqual([1, 1]);
});

test("the scan stays aligned after a rotation, a resize and a restart", async ({ page }) => {
  await openEditor(page, createPattern(grid), await drawSourceImage(grid));
  await chooseMenuItem(page, "Mirror, rotate or resize", "Rotate clockwise");
  await chooseMenuItem(page, "Mirror, rotate or resize", /^Resize canvas/);
  await page.getByLabel("Width").fill("9");
  await getButton(page, "Resize").click();
  await getText(page, "9 × 7 · 1 bead").waitFor();
  await expect.poll(async () => (await readStoredPatterns(page))[0].width).toBe(9);
  await page.reload();
  const getPoint = await locateEditorCells(page, { width: 9, height: 7 });

  await getButton(page, "Compare with the scan").click();

  await expect.poll(() => readScreenColor(page, getPoint(5, 1))).toBe("#999999");
  expect(await readScreenColor(page, getPoint(6, 1))).toBe(COLOR.hex);
});
