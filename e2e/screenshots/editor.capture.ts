import { test } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { parseLetterGrid } from "@/test/letterGrid";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText, setDiskFull } from "../support/app";
import { dragThrough, pinchCanvas, tapPoint } from "../support/canvas";
import {
  chooseMenuItem,
  drawSourceImage,
  locateEditorCells,
  openEditor,
  placeFirstBuildStep,
  waitForSheetToClose,
} from "../support/editor";

const fox = createPattern({ name: "Autumn fox", ...SAMPLE_ART["Autumn fox"] });

test("new canvas", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Draw").click();
  await captureScreenshot(page, "editor-new");
  await page.getByLabel("Width").fill("250");
  await getButton(page, "Create canvas").click();
  await captureScreenshot(page, "editor-new-invalid");
  await page.getByLabel("Width").fill("29");
  await getButton(page, "Create canvas").click();
  const getPoint = await locateEditorCells(page, { width: 29, height: 29 });
  await captureScreenshot(page, "editor-empty");

  await getButton(page, "Symmetry").click();
  await page.getByRole("switch", { name: "Left and right" }).click();
  await captureScreenshot(page, "editor-symmetry-sheet");
  await getButton(page, "Close").click();
  await waitForSheetToClose(page);
  const heartOutline = [
    [14, 9],
    [11, 5],
    [6, 5],
    [3, 8],
    [3, 13],
    [14, 24],
  ];
  await dragThrough(
    page,
    heartOutline.map(([column, row]) => getPoint(column, row)),
  );
  await getButton(page, /^E4 /).click();
  await getButton(page, "Fill").click();
  await tapPoint(page, getPoint(10, 12));
  await captureScreenshot(page, "editor-symmetry");
});

test("pattern", async ({ page }) => {
  const getPoint = await openEditor(page, fox);
  await captureScreenshot(page, "editor");
  await pinchCanvas(page, getPoint(7, 9), 2.2);
  await tapPoint(page, getPoint(7, 9));
  await captureScreenshot(page, "editor-zoomed");
  await getButton(page, "More").click();
  await captureScreenshot(page, "editor-menu");
  await getButton(page, "Mirror, rotate or resize").click();
  await getButton(page, "Rotate clockwise").waitFor();
  await captureScreenshot(page, "editor-layout-menu");
  await getButton(page, /Resize canvas/).click();
  await page.getByLabel("Width").fill("10");
  await captureScreenshot(page, "editor-resize");
  await getButton(page, "Close").click();
  await chooseMenuItem(page, "Rename");
  await page.getByLabel("Name", { exact: true }).waitFor();
  await captureScreenshot(page, "editor-rename");
});

test("scanned pattern", async ({ page }) => {
  await openEditor(page, fox, await drawSourceImage(fox));
  await getButton(page, "Compare with the scan").click();
  await captureScreenshot(page, "editor-compare");
  await getButton(page, "All colors").click();
  await captureScreenshot(page, "editor-colors");
});

test("unreadable scan", async ({ page }) => {
  await openEditor(page, fox, Uint8Array.of(1, 2, 3));
  await getButton(page, "Compare with the scan").click();
  await captureScreenshot(page, "editor-compare-failed");
});

test("build in progress", async ({ page }) => {
  await openEditor(page, createPattern(parseLetterGrid(Array(5).fill("ggggg"))));
  await placeFirstBuildStep(page, 5);
  await chooseMenuItem(page, "Mirror, rotate or resize", "Rotate clockwise");
  await getText(page, "Reset build progress?").waitFor();
  await captureScreenshot(page, "editor-reset-progress");
});

test("failed save", async ({ page }) => {
  const name = "A very long name for a very small whale, sixty letters long.";
  const getPoint = await openEditor(page, createPattern({ name, ...SAMPLE_ART["Little whale"] }));
  await setDiskFull(page, true);
  await getButton(page, "Pencil").click();
  await tapPoint(page, getPoint(0, 0));
  await getButton(page, "Retry").waitFor();
  await captureScreenshot(page, "editor-save-failed");
  await getButton(page, "Back").click();
  await getText(page, "Leave without saving?").waitFor();
  await captureScreenshot(page, "editor-leave-unsaved");
});

test("narrowest pattern", async ({ page }) => {
  const cells = Uint16Array.from({ length: 5 * 200 }, (_, index) => Math.floor(index / 50));
  await openEditor(page, createPattern({ name: "Ribbon", width: 5, height: 200, cells }));
  await captureScreenshot(page, "editor-narrowest");
});

test("largest pattern", async ({ page }) => {
  const cells = Uint16Array.from({ length: 200 * 200 }, (_, index) =>
    Math.floor(Math.hypot((index % 200) - 99.5, index / 200 - 100) / 2),
  );
  await openEditor(page, createPattern({ name: "Rings", width: 200, height: 200, cells }));
  await captureScreenshot(page, "editor-largest");
});
