import { expect, test, type Page } from "@playwright/test";

import { getColorByCode } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import { drawChart } from "@/test/charts/drawChart";

import { getButton, getText, setDiskFull } from "./support/app";
import { locateCells } from "./support/canvas";
import {
  acceptSize,
  drawStainedChart,
  encodePng,
  FOX,
  getReviewCanvas,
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
