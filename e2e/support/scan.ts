import { expect, type Page } from "@playwright/test";

import type { ImagePoint } from "@/lib/image/rgbaImage";
import { getCellIndex, type CellPosition } from "@/lib/pattern/cellPosition";
import { openImage, readPixels, type Chart } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";
import { SAMPLE_ART } from "@/test/sampleArt";

import { getButton, getText, readStoredPatterns } from "./app";
import { pickLibraryPhoto } from "./files";

export const FOX = SAMPLE_ART["Autumn fox"];

/** Cells of `FOX` that `drawStainedChart` covers, in row-major order. */
export const STAINED_CELLS: CellPosition[] = [
  { column: 8, row: 9 },
  { column: 13, row: 11 },
];

export const STAINED_INDEXES = STAINED_CELLS.map((cell) => getCellIndex(FOX, cell));

export function encodePng({ image }: Pick<Chart, "image">) {
  return openImage(image).png().toBuffer();
}

/** The fox without labels, with two cells in a color far from every bead, so Review outlines them. */
export async function drawStainedChart(): Promise<Chart> {
  const cellSize = 32;
  const chart = await drawChart(FOX, { cellSize, labels: "none", legend: "none" });
  const stain = { width: cellSize, height: cellSize, channels: 3 as const, background: "#0000ff" };
  const stains = STAINED_CELLS.map(({ column, row }) => ({
    input: { create: stain },
    left: chart.corners[0].x + column * cellSize,
    top: chart.corners[0].y + row * cellSize,
  }));
  return { ...chart, image: await readPixels(openImage(chart.image).composite(stains)) };
}

export async function openScan(page: Page) {
  await page.goto("/");
  await getButton(page, "Scan").click();
}

/** From the crop screen: reads the pattern with the proposed corners. */
export async function readPattern(page: Page) {
  await getButton(page, "Read pattern").click({ timeout: 120_000 });
}

export async function acceptSize(page: Page) {
  await getButton(page, "Check colors").click({ timeout: 120_000 });
}

/** From the Scan screen to Review. */
export async function scanFile(page: Page, buffer: Buffer, name?: string) {
  await pickLibraryPhoto(page, buffer, name);
  await readPattern(page);
  await acceptSize(page);
  await getButton(page, "Save pattern").waitFor();
}

export async function reviewStainedChart(page: Page) {
  await openScan(page);
  await scanFile(page, await encodePng(await drawStainedChart()));
}

export function getReviewCanvas(page: Page) {
  return page.getByTestId("review-canvas");
}

export async function pickCode(page: Page, code: string) {
  await page.getByPlaceholder("Search by code", { exact: true }).fill(code);
  await getButton(page, new RegExp(`^${code}, \\D`)).click();
  await expect(getButton(page, "Close")).toHaveCount(0);
}

export async function enterSize(page: Page, width: number, height: number) {
  await page.getByLabel("Width").fill(String(width));
  await page.getByLabel("Height").fill(String(height));
}

export async function locateHandle(page: Page, name: string): Promise<ImagePoint> {
  const box = (await page.getByLabel(`${name} corner`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Saves the review, waits for the editor, and returns the only stored pattern. */
export async function savePattern(page: Page) {
  await getButton(page, "Save pattern").click();
  await getText(page, "Bead count").waitFor();
  const patterns = await readStoredPatterns(page);
  expect(patterns).toHaveLength(1);
  return patterns[0];
}
