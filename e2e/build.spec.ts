import { expect, test, type Page } from "@playwright/test";

import { getColorByCode } from "@/lib/palette/palette";
import { createArtGrid, createPattern } from "@/test/createPattern";

import { getButton, getText, seedPatterns, setDiskFull } from "./support/app";
import {
  choosePegboard,
  chooseStepSize,
  connectBoard,
  openBuild,
  openSimulatorPanel,
  pressRepeatedly,
  selectFault,
  togglePower,
  waitForStoredPlacedCount,
} from "./support/build";
import { readStoredQuantities, seedStock } from "./support/stock";

/** 8 of A1 in 4 rows, 4 of H7 in 2 rows and 1 of F3. */
const BADGE = createArtGrid([".yyy.", "ykkky", "y.r.y", "..k..", "y...."], {
  y: "A1",
  k: "H7",
  r: "F3",
});

function createSolidPattern(width: number, height: number) {
  const cells = new Uint16Array(width * height).fill(getColorByCode("A1").sortIndex);
  return createPattern({ width, height, cells });
}

function getLeds(page: Page, label: string) {
  return page.getByRole("img", { name: label, exact: true });
}

test("acceptance 11: a board that loses power at 37 of 400 resumes at 37", async ({ page }) => {
  await openBuild(page, createSolidPattern(20, 20));
  await connectBoard(page);
  await pressRepeatedly(page, "Next", 37);
  await expect(getText(page, "37 of 400 overall")).toBeVisible();

  await togglePower(page);
  await expect(getText(page, /^Reconnecting, try \d of 3$/)).toBeVisible();
  await expect(getText(page, "Paused at 37 of 400")).toBeVisible();
  await expect(getLeds(page, "0 LEDs lit")).toBeVisible();
  await expect(getButton(page, "Reconnect")).toBeVisible();

  await togglePower(page);
  await getButton(page, "Reconnect").click();
  await expect(getText(page, "37 of 400 overall")).toBeVisible();
  await expect(getText(page, "Row 2, column 18")).toBeVisible();
  await expect(getLeds(page, "1 LED lit")).toBeVisible();
});

test("a whole pattern is built with the board's own buttons", async ({ page }) => {
  await openBuild(page, createPattern(BADGE));
  await connectBoard(page);

  await pressRepeatedly(page, "Board next button", 3);
  await getButton(page, "Board back button").click();
  await expect(getText(page, "2 of 13 overall")).toBeVisible();
  await pressRepeatedly(page, "Board next button", 11);

  await expect(getText(page, "Finished!")).toBeVisible();
  await expect(getLeds(page, "0 LEDs lit")).toBeVisible();
});

test("a whole pattern is built in Manual mode, and a skipped color comes last", async ({
  page,
}) => {
  await openBuild(page, createPattern(BADGE));
  await getButton(page, "Manual mode").click();
  await expect(page.getByLabel("3 beads from column 2")).toBeVisible();

  await getButton(page, "Skip color").click();
  await pressRepeatedly(page, "Next", 3);
  await expect(getButton(page, /^A1 .*0 of 8 placed/)).toBeVisible();
  await pressRepeatedly(page, "Next", 4);

  await expect(getText(page, "Finished!")).toBeVisible();
});

test("the finished state subtracts the beads from stock once confirmed", async ({ page }) => {
  await seedStock(page, { A1: 100 });
  await openBuild(page, createSolidPattern(5, 5));
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 5);

  await getButton(page, /^Subtract from stock/).click();
  await getButton(page, "Subtract 25 beads").click();

  await expect.poll(() => readStoredQuantities(page)).toEqual({ A1: 75 });
});

test("the finished state leads to posting a photo", async ({ page }) => {
  await openBuild(page, createSolidPattern(5, 5));
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 5);

  await getButton(page, "Post a photo").click();

  await expect(page).toHaveURL(/\/publish\?kind=finished&patternId=/);
});

test("a restart halfway resumes at the same step, and Back still works", async ({ page }) => {
  await openBuild(page, createSolidPattern(20, 20));
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 15);
  await expect(getText(page, "300 of 400 overall")).toBeVisible();
  await waitForStoredPlacedCount(page, 300);

  await page.reload();
  await expect(getText(page, "300 of 400 beads placed")).toBeVisible();
  await getButton(page, "Manual mode").click();
  await expect(getText(page, "Row 16")).toBeVisible();
  await getButton(page, "Back one step").click();
  await expect(getText(page, "280 of 400 overall")).toBeVisible();
});

test("the pattern's card shows the progress after leaving Build", async ({ page }) => {
  await seedPatterns(page, [createSolidPattern(20, 20)]);
  await page.goto("/");
  await getText(page, "Test pattern").click();
  await getButton(page, "Build").click();
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 5);

  await getButton(page, "Back").click();
  await getButton(page, "Build").waitFor();
  await getButton(page, "Back").click();

  await expect(getText(page, /25%/)).toBeVisible();
});

test("a pattern larger than the pegboard is built section by section", async ({ page }) => {
  await openBuild(page, createSolidPattern(40, 10));
  await choosePegboard(page, "29 × 29");
  await getButton(page, "Manual mode").click();

  await getButton(page, /Section 2.*110 beads/).click();
  await getButton(page, "Start section 2").click();
  await chooseStepSize(page, "Color");
  await getButton(page, "Next").click();
  await expect(getText(page, "Section 1 of 2")).toBeVisible();
  await getButton(page, "Start section 1").click();
  await expect(getText(page, "110 of 400 overall")).toBeVisible();
  await getButton(page, "Next").click();

  await expect(getText(page, "Finished!")).toBeVisible();
});

test("panning and tapping the canvas marks no bead", async ({ page }) => {
  await openBuild(page, createSolidPattern(20, 20));
  await getButton(page, "Manual mode").click();
  await getButton(page, "Zoom to this step").click();
  const canvas = page.getByTestId("build-canvas");

  await canvas.tap();
  await canvas.dragTo(canvas, {
    sourcePosition: { x: 250, y: 200 },
    targetPosition: { x: 50, y: 50 },
  });

  await expect(getText(page, "0 of 400 overall")).toBeVisible();
});

test("Bluetooth that is off is explained, and Manual mode is offered", async ({ page }) => {
  await openBuild(page, createPattern(BADGE));
  await openSimulatorPanel(page);
  await selectFault(page, "bluetooth_off");

  await getButton(page, "Connect a board").click();
  await expect(getText(page, "Bluetooth is off")).toBeVisible();
  await getButton(page, "Use Manual mode").click();

  await expect(getText(page, "0 of 13 overall")).toBeVisible();
});

test("a failed save is shown, and Retry stores the step", async ({ page }) => {
  await openBuild(page, createSolidPattern(20, 20));
  await getButton(page, "Manual mode").click();
  await setDiskFull(page, true);
  await getButton(page, "Next").click();
  await expect(getText(page, /Couldn't save/)).toBeVisible();

  await setDiskFull(page, false);
  await getButton(page, "Retry").click();
  await expect(getText(page, /Couldn't save/)).toBeHidden();

  await page.reload();
  await expect(getText(page, "20 of 400 beads placed")).toBeVisible();
});

test("leaving with a step that is not saved asks first", async ({ page }) => {
  await openBuild(page, createSolidPattern(20, 20));
  await getButton(page, "Manual mode").click();
  await setDiskFull(page, true);
  await getButton(page, "Next").click();
  await getText(page, /Couldn't save/).waitFor();

  await getButton(page, "Back").click();

  await expect(getText(page, "Leave without saving?")).toBeVisible();
});
