import { expect, type Page } from "@playwright/test";

import type { GridSize } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import { formatLetterGrid } from "@/test/letterGrid";

import { getButton, getText, readStoredPatterns, seedPatterns } from "./app";
import { locateCells } from "./canvas";

export function getEditorCanvas(page: Page) {
  return page.getByRole("img", { name: /^Canvas, / });
}

export function locateEditorCells(page: Page, gridSize: GridSize) {
  return locateCells(getEditorCanvas(page), gridSize);
}

/** Stores `pattern` and opens it from the list. Returns the function that locates its cells. */
export async function openEditor(page: Page, pattern: Pattern) {
  await seedPatterns(page, [pattern]);
  await page.goto("/");
  await getText(page, pattern.name).click();
  return locateEditorCells(page, pattern);
}

/** Chooses an item of the More menu, and then of each sheet that it opens. */
export async function chooseMenuItem(page: Page, ...titles: (string | RegExp)[]) {
  await getButton(page, "More").click();
  for (const title of titles) await getButton(page, title).click();
}

export async function waitForSheetToClose(page: Page) {
  await expect(getButton(page, "Close")).toHaveCount(0);
}

/** Waits until the only stored pattern has these rows, in the letters of `parseLetterGrid`. */
export async function expectStoredRows(page: Page, rows: string[]) {
  await expect
    .poll(async () => (await readStoredPatterns(page)).map(formatLetterGrid))
    .toEqual([rows]);
}
