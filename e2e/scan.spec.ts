import { expect, test, type Page } from "@playwright/test";
import sharp from "sharp";

import { getColorByCode, PALETTE } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import { openImage } from "@/test/charts/chart";
import { CLEAN_STYLE } from "@/test/charts/chartStyle";
import { drawChart } from "@/test/charts/drawChart";
import { generateChart } from "@/test/charts/generateChart";

import { getButton, getText, readStoredPatterns } from "./support/app";
import { playTouchFrames } from "./support/canvas";
import { captureSharedFile, pickLibraryPhoto } from "./support/files";
import {
  acceptSize,
  encodePng,
  enterSize,
  FOX,
  locateHandle,
  openScan,
  readPattern,
  savePattern,
  scanFile,
} from "./support/scan";
import { tapTwice } from "./support/stock";

const A10 = getColorByCode("A10").sortIndex;

test("acceptance 2: offline, a scanned chart's shopping list has its exact bead counts", async ({
  page,
}) => {
  await openScan(page);
  await page.context().setOffline(true);
  await scanFile(page, await encodePng(await drawChart(FOX)));
  await savePattern(page);

  await getButton(page, "Bead count").click();
  const { content } = await captureSharedFile(page, getButton(page, "Share shopping list"));

  for (const { colorIndex, count } of countBeads(FOX.cells)) {
    const { code, name } = PALETTE[colorIndex];
    expect(content.toString()).toContain(`${code} ${name}: ${count} bead`);
  }
});

test("an edited size is obeyed", async ({ page }) => {
  await openScan(page);
  await pickLibraryPhoto(page, await encodePng(await drawChart(FOX)));
  await readPattern(page);
  await expect(page.getByLabel("Width")).toHaveValue(String(FOX.width));

  await enterSize(page, 10, 12);
  await readPattern(page);

  expect(await savePattern(page)).toMatchObject({ width: 10, height: 12 });
});

test("dragged corners scan one part of a chart", async ({ page }) => {
  await openScan(page);
  await pickLibraryPhoto(page, await encodePng(await drawChart(FOX)));
  await getText(page, /^We found the grid/).waitFor();
  const top = await locateHandle(page, "Top left");

  for (const name of ["Bottom left", "Bottom right"]) {
    const { x, y } = await locateHandle(page, name);
    const distance = (5 * (y - top.y)) / FOX.height;
    const frames = [0, 1, distance / 2, distance].map((offset) => [{ x, y: y - offset }]);
    await playTouchFrames(page, frames);
  }
  await readPattern(page);

  await expect(page.getByLabel("Height")).toHaveValue(String(FOX.height - 5));
});

test("the magnifier shows while a corner is held", async ({ page }) => {
  await openScan(page);
  await getButton(page, "Recent photo 1").click();
  await getText(page, /^We found the grid/).waitFor();
  const { x, y } = await locateHandle(page, "Top left");

  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "1");

  await page.mouse.up();
  await expect(page.getByTestId("magnifier")).toHaveCSS("opacity", "0");
});

test("Rotate turns a chart without labels a quarter clockwise", async ({ page }) => {
  const { image } = await drawChart(FOX, { labels: "none", rulers: "none", legend: "none" });
  await openScan(page);
  await pickLibraryPhoto(page, await openImage(image).rotate(-90).png().toBuffer());

  await getButton(page, "Rotate").click();
  await readPattern(page);
  await acceptSize(page);

  const markOrange = (cells: Uint16Array) => Array.from(cells, (cell) => cell === A10);
  expect(markOrange((await savePattern(page)).cells)).toEqual(markOrange(FOX.cells));
});

test("a double tap opens one picker", async ({ page }) => {
  await openScan(page);
  let pickerCount = 0;
  page.on("filechooser", () => pickerCount++);
  const fileChooser = page.waitForEvent("filechooser");

  await tapTwice(getButton(page, "Library"));
  const buffer = await encodePng(await drawChart(FOX));
  await (await fileChooser).setFiles({ name: "fox.png", mimeType: "image/png", buffer });

  await getText(page, "Line up the grid").waitFor();
  expect(pickerCount).toBe(1);
});

test("a refused camera explains itself and links to Settings", async ({ page }) => {
  await page.context().grantPermissions([]);
  await openScan(page);

  await getButton(page, "Camera").click();

  await expect(getText(page, /^Peglight needs the camera/)).toBeVisible();
  await expect(getButton(page, "Settings")).toBeVisible();
});

test("a grid over 200 × 200 is refused", async ({ page }) => {
  const style = { ...CLEAN_STYLE, cellSize: 10, labels: "none" as const };
  const chart = await generateChart(1, { size: { width: 220, height: 210 }, style, scale: 1 });
  await openScan(page);
  await pickLibraryPhoto(page, await encodePng(chart));

  await readPattern(page);

  await expect(getText(page, /^This chart is larger than 200 × 200/)).toBeVisible();
  expect(await readStoredPatterns(page)).toEqual([]);
});

async function scanPlainPicture(page: Page) {
  const create = { width: 400, height: 300, channels: 3 as const, background: "tomato" };
  await openScan(page);
  await pickLibraryPhoto(page, await sharp({ create }).png().toBuffer());
  await readPattern(page);
  await getText(page, "Couldn't find a grid — adjust corners or enter size").waitFor();
}

test("a picture without a grid takes a manual size", async ({ page }) => {
  await scanPlainPicture(page);

  await enterSize(page, 8, 6);
  await readPattern(page);

  expect(await savePattern(page)).toMatchObject({ width: 8, height: 6 });
});

test("a manual size outside the range is refused", async ({ page }) => {
  await scanPlainPicture(page);

  await enterSize(page, 250, 6);
  await readPattern(page);

  await expect(getText(page, "The allowed range is 5–200.")).toBeVisible();
});

test("a picture without a grid can be converted instead", async ({ page }) => {
  await scanPlainPicture(page);

  await getButton(page, "Not a chart? Turn it into beads").click();

  await expect(getText(page, "Crop the picture")).toBeVisible();
});
