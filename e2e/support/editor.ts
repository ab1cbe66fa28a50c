import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { PALETTE } from "@/lib/palette/palette";
import type { Grid, GridSize } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import { getSourceImagePath } from "@/lib/storage/patternPaths";
import { formatLetterGrid } from "@/test/letterGrid";

import { getButton, getText, readStoredPatterns, seedFiles, seedPatterns } from "./app";
import { waitForStoredPlacedCount } from "./build";
import { locateCells } from "./canvas";

function getEditorCanvas(page: Page) {
  return page.getByRole("img", { name: /^Canvas, / });
}

export function locateEditorCells(page: Page, gridSize: GridSize) {
  return locateCells(getEditorCanvas(page), gridSize);
}

/** Stores `pattern` and opens it from the list. Returns the function that locates its cells. */
export async function openEditor(page: Page, pattern: Pattern, sourceImage?: Uint8Array) {
  const sourceImagePath = sourceImage && getSourceImagePath(pattern.id);
  await seedPatterns(page, [{ ...pattern, sourceImagePath }]);
  if (sourceImagePath) await seedFiles(page, { [sourceImagePath]: sourceImage });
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

/** Goes to Build, places the first row, which has `beadCount` beads, and returns to the editor. */
export async function placeFirstBuildStep(page: Page, beadCount: number) {
  await getButton(page, "Build").click();
  await getButton(page, "Manual mode").click();
  await getButton(page, "Next").click();
  await waitForStoredPlacedCount(page, beadCount);
  await page.goBack();
}

/** Waits until the only stored pattern has these rows, in the letters of `parseLetterGrid`. */
export async function expectStoredRows(page: Page, rows: string[]) {
  await expect
    .poll(async () => (await readStoredPatterns(page)).map(formatLetterGrid))
    .toEqual([rows]);
}

/** A picture of round beads on gray, whose edges are the grid's edges. */
export async function drawSourceImage({ width, height, cells }: Grid) {
  const circles = Array.from(cells, (cell, index) => {
    const [x, y] = [(index % width) + 0.5, Math.floor(index / width) + 0.5];
    return `<circle cx="${x}" cy="${y}" r="0.45" fill="${PALETTE[cell]?.hex ?? "none"}"/>`;
  });
  const svg = `<svg width="${width * 40}" height="${height * 40}" viewBox="0 0 ${width} ${height}">${circles.join("")}</svg>`;
  const png = await sharp(Buffer.from(svg)).flatten({ background: "#999999" }).png().toBuffer();
  return new Uint8Array(png);
}
