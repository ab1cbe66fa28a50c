import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test, type Page } from "@playwright/test";

import { mirrorLeftRight } from "@/lib/pattern/transformGrid";
import { createPattern } from "@/test/createPattern";
import { createRainbowGrid } from "@/test/createRainbowGrid";
import { SAMPLE_ART } from "@/test/sampleArt";

import { getButton, getText, readStoredPatterns, seedPatterns } from "./support/app";
import { captureSharedFile } from "./support/files";
import { breakFileOutput, setPhotoAccess } from "./support/photos";
import { openScan, scanFile } from "./support/scan";
import { tapTwice } from "./support/stock";

const WHALE = SAMPLE_ART["Little whale"];

async function openExport(page: Page, fields) {
  const pattern = createPattern(fields);
  await seedPatterns(page, [pattern]);
  await page.goto("/");
  await getButton(page, `Actions for ${pattern.name}`).click();
  await getButton(page, "Export or print").click();
}

async function scanBack(page: Page, png: Buffer) {
  await openScan(page);
  await scanFile(page, png);
  await getButton(page, "Save pattern").click();
  await getButton(page, "Bead count").waitFor();
  return (await readStoredPatterns(page)).find(({ source }) => source === "scan");
}

test("the exported image scans back cell for cell", async ({ page }) => {
  await openExport(page, WHALE);
  const { content } = await captureSharedFile(page, getButton(page, "Share"));

  expect(await scanBack(page, content)).toMatchObject(WHALE);
});

test("a mirrored image scans back as the mirrored pattern", async ({ page }) => {
  await openExport(page, WHALE);
  await page.getByRole("switch", { name: "Mirror" }).click();
  const { content } = await captureSharedFile(page, getButton(page, "Share"));

  expect(await scanBack(page, content)).toMatchObject(mirrorLeftRight(WHALE));
});

test("a name with path and markup characters makes a safe file name", async ({ page }) => {
  await openExport(page, { ...WHALE, name: "../<b>Whale</b>?" });
  expect((await captureSharedFile(page, getButton(page, "Share"))).name).toBe("b Whale b.png");
});

test("saving to Photos is confirmed", async ({ page }) => {
  await openExport(page, WHALE);
  await getButton(page, "Save to Photos").click();
  await expect(getText(page, "Saved to Photos")).toBeVisible();
});

test("a double tap saves one image", async ({ page }) => {
  await openExport(page, WHALE);
  let downloadCount = 0;
  page.on("download", () => downloadCount++);

  await tapTwice(getButton(page, "Save to Photos"));
  await getText(page, "Saved to Photos").waitFor();
  await getText(page, "Saved to Photos").waitFor({ state: "detached" });

  expect(downloadCount).toBe(1);
});

test("a refused Photos permission links to Settings", async ({ page }) => {
  await setPhotoAccess(page, "denied");
  await openExport(page, WHALE);

  await getButton(page, "Save to Photos").click();

  await expect(getButton(page, "Settings")).toBeVisible();
});

test("an image's failure is not shown for the PDF", async ({ page }) => {
  await openExport(page, WHALE);
  await breakFileOutput(page);
  await getButton(page, "Share").click();
  await getText(page, /^Couldn't/).waitFor();

  await page.getByRole("radio", { name: "PDF to print" }).click();

  await expect(getText(page, /^Couldn't/)).toHaveCount(0);
});

test("the PDF has the overview, the legend and one page for each board", async ({ page }) => {
  await openExport(page, { ...createRainbowGrid(58), name: "小猫 rainbow" });
  await page.getByRole("radio", { name: "PDF to print" }).click();
  await page.getByRole("radio", { name: "29" }).click();
  await page.getByRole("radio", { name: "5 mm" }).click();
  await expect(getText(page, "PDF · 6 pages")).toBeVisible();

  const { content } = await captureSharedFile(page, getButton(page, "Print or share PDF"));

  expect((await PDFDocument.load(content)).getPageCount()).toBe(6);
});
