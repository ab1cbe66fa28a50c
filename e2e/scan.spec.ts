import { expect, test, type Page } from "@playwright/test";
import sharp from "sharp";

import { getColorByCode, PALETTE } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import { openImage } from "@/test/charts/chart";
import { CLEAN_STYLE } from "@/test/charts/chartStyle";
import { drawChart } from "@/test/charts/drawChart";
import { generateChart } from "@/test/charts/generateChart";

import { getButton, getText, readStoredPatterns, setDiskFull } from "./support/app";
import { locateCells, playTouchFrames } from "./support/canvas";
import { captureSharedFile, pickLibraryPhoto } from "./support/files";
import {
  acceptSize,
  drawStainedChart,
  encodePng,
  enterSize,
  FOX,
  getReviewCanvas,
  locateHandle,
  openScan,
  pickCode,
  readPattern,
  reviewStainedChart,
  savePattern,
  scanFile,
  STAINED_CELLS,
  STAINED_INDEXES,
} from "./support/scan";

const B5 = getColorByCode("B5").sortIndex;
const A10 = getColorByCode("A10").sortIndex;

async function reviewFox(page: Page) {
  await openScan(page);
  await scanFile(page, await encodePng(await drawChart(FOX)));
}

async function changeWholeColor(page: Page, code: string, newCode: string) {
  await getButton(page, new RegExp(`^${code}, \\d+ cells`)).click();
  await pickCode(page, newCode);
}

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

test("acceptance 3: offline, an outlined cell corrected to B5 is saved as B5", async ({ page }) => {
  await openScan(page);
  await page.context().setOffline(true);
  await scanFile(page, await encodePng(await drawStainedChart()));
  await expect(getButton(page, "2 cells to check")).toBeVisible();

  const locateCell = await locateCells(getReviewCanvas(page), FOX);
  const { x, y } = locateCell(STAINED_CELLS[0].column, STAINED_CELLS[0].row);
  await page.touchscreen.tap(x, y);
  await pickCode(page, "B5");

  await expect(getButton(page, "1 cell to check")).toBeVisible();
  expect((await savePattern(page)).cells[STAINED_INDEXES[0]]).toBe(B5);
});

test("correcting an outlined cell moves on to the next one", async ({ page }) => {
  await reviewStainedChart(page);

  await getButton(page, "Next cell to check").click();
  await getButton(page, /^Change /).click();
  await pickCode(page, "B5");
  await getButton(page, /^Change /).click();
  await getButton(page, "Empty").click();

  await expect(getText(page, /^Nothing to check/)).toBeVisible();
  const { cells } = await savePattern(page);
  expect(STAINED_INDEXES.map((index) => cells[index])).toEqual([B5, EMPTY_CELL]);
});

test("a whole color changes in one step, and one Undo reverts one step", async ({ page }) => {
  await reviewFox(page);

  await changeWholeColor(page, "A10", "B5");
  await changeWholeColor(page, "B5", "C3");
  await getButton(page, "Undo").click();

  const expectedCells = FOX.cells.map((cell) => (cell === A10 ? B5 : cell));
  expect((await savePattern(page)).cells).toEqual(expectedCells);
});

test("Review says which method it used, and switches", async ({ page }) => {
  await reviewFox(page);
  await expect(getText(page, "Read from the codes printed on the chart.")).toBeVisible();

  await page.getByRole("radio", { name: "Color" }).click();

  await expect(getText(page, "Matched by color, ignoring the printed codes.")).toBeVisible();
});

test("the review resumes after a reload with its name and corrections", async ({ page }) => {
  await reviewFox(page);
  await changeWholeColor(page, "A10", "B5");
  await getButton(page, /^Rename/).click();
  await page.getByLabel("Name", { exact: true }).fill("Green fox");
  await getButton(page, "Save name").click();
  await expect(getButton(page, "Close")).toHaveCount(0);

  await page.goto("/");
  await getButton(page, /Finish your scan/).click();
  const pattern = await savePattern(page);

  expect(pattern).toMatchObject({ name: "Green fox", sourceImagePath: expect.any(String) });
  expect(pattern.cells).toContain(B5);
});

test("Back from the editor goes to Patterns, which offers no draft", async ({ page }) => {
  await reviewFox(page);
  await savePattern(page);

  await getButton(page, "Back").click();

  await expect(getText(page, "1 pattern")).toBeVisible();
  await expect(getText(page, "Finish your scan")).toHaveCount(0);
});

test("a confirmed discard deletes the draft", async ({ page }) => {
  await reviewFox(page);

  await getButton(page, "Discard scan").click();
  await getButton(page, "Discard").click();
  await getText(page, "Line up the grid").waitFor();
  await page.goto("/scan/review");

  await expect(getText(page, "No scan to check")).toBeVisible();
});

test("a new scan asks before it replaces an unfinished one", async ({ page }) => {
  await reviewFox(page);
  await changeWholeColor(page, "A10", "B5");
  await getButton(page, "Back").click();
  await getButton(page, "Retake").click();
  await getButton(page, "Recent photo 3").click();
  await readPattern(page);
  await acceptSize(page);

  await getButton(page, /Finish that one/).click();

  await expect(getButton(page, /^B5, \d+ cells/)).toBeVisible();
});

test("a full disk keeps the review on screen until Save works", async ({ page }) => {
  await openScan(page);
  await setDiskFull(page, true);
  await scanFile(page, await encodePng(await drawChart(FOX)));
  await expect(getText(page, /Keep Peglight open/)).toBeVisible();
  await changeWholeColor(page, "A10", "B5");

  await getButton(page, "Save pattern").click();
  await expect(getText(page, /^Couldn't save/)).toBeVisible();
  await setDiskFull(page, false);

  expect((await savePattern(page)).cells).toContain(B5);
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

test("a refused camera explains itself and links to Settings", async ({ page }) => {
  await page.context().grantPermissions([]);
  await openScan(page);

  await getButton(page, "Camera").click();

  await expect(getText(page, /^Peglight needs the camera/)).toBeVisible();
  await expect(getButton(page, "Settings")).toBeVisible();
});

test.describe("input", () => {
  const ENCODERS = {
    "a WebP": (image: sharp.Sharp) => image.webp({ quality: 90 }),
    "an EXIF-rotated JPEG": (image: sharp.Sharp) =>
      image.rotate(-90).withMetadata({ orientation: 6 }).jpeg({ quality: 92 }),
    "a transparent PNG": (image: sharp.Sharp) => image.unflatten().png(),
    "a 48 MP JPEG": (image: sharp.Sharp) =>
      image.resize(8000, 6000, { fit: "contain", background: "white" }).jpeg(),
  };

  for (const [description, encode] of Object.entries(ENCODERS)) {
    test(`${description} gives the same cells as the clean chart`, async ({ page }) => {
      const { image } = await drawChart(FOX);
      await openScan(page);

      await scanFile(page, await encode(openImage(image)).toBuffer());

      expect((await savePattern(page)).cells).toEqual(FOX.cells);
    });
  }

  test("a file that is not an image gets a message", async ({ page }) => {
    await openScan(page);

    await pickLibraryPhoto(page, Buffer.from("%PDF-1.7"));

    await expect(getText(page, /^That file isn't a picture/)).toBeVisible();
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

    await expect(page).toHaveURL(/\/convert\?uri=blob.*&width=400&height=300/);
  });
});
