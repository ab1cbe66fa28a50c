import { expect, test } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { parseLetterGrid } from "@/test/letterGrid";

import { getButton, getText, readStoredTexts } from "./support/app";
import { tapPoint } from "./support/canvas";
import {
  chooseMenuItem,
  expectStoredRows,
  openEditor,
  placeFirstBuildStep,
  waitForSheetToClose,
} from "./support/editor";
import { seedStock } from "./support/stock";

/** "a" is A1 and "b" is A2. */
const ROWS = ["aa...", "a....", ".....", ".....", "....."];
const pattern = createPattern(parseLetterGrid(ROWS));

test("a substitution in Bead count shows in the editor and can be undone", async ({ page }) => {
  await seedStock(page, { A2: 100 });
  const getPoint = await openEditor(page, pattern);
  await getButton(page, "Bead count").click();
  await getButton(page, /^A1: need 3/).click();
  await getButton(page, "Use A2").click();
  await waitForSheetToClose(page);
  await getButton(page, "Back").click();

  await tapPoint(page, getPoint(0, 0));
  await expect(getText(page, "A2 Ivory · 3 beads")).toBeVisible();
  await expectStoredRows(page, ["bb...", "b....", ...ROWS.slice(2)]);

  await page.getByRole("button", { name: "Undo" }).first().click();
  await expectStoredRows(page, ROWS);
  await expect(getButton(page, "Redo")).toBeEnabled();
});

test.describe("mirroring a pattern with build progress", () => {
  test.beforeEach(async ({ page }) => {
    await openEditor(page, pattern);
    await placeFirstBuildStep(page, 2);
    await chooseMenuItem(page, "Mirror, rotate or resize", "Mirror left to right");
  });

  test("resets the progress once confirmed", async ({ page }) => {
    await getButton(page, "Reset and continue").click();

    await expectStoredRows(page, ["...aa", "....a", ...ROWS.slice(2)]);
    expect(await readStoredTexts(page, "/build/session.json")).toEqual([]);
  });

  test("changes nothing when canceled", async ({ page }) => {
    await getButton(page, "Cancel").click();
    await waitForSheetToClose(page);

    await expectStoredRows(page, ROWS);
    expect(await readStoredTexts(page, "/build/session.json")).toHaveLength(1);
  });
});
