import { test } from "@playwright/test";

import { CLEAN_STYLE } from "@/test/charts/chartStyle";
import { drawChart } from "@/test/charts/drawChart";
import { generateChart } from "@/test/charts/generateChart";
import { generateNonChart, NON_CHART_KINDS } from "@/test/charts/generateNonChart";

import { captureScreenshot, getButton, getText, seedFiles, setDiskFull } from "../support/app";
import { pickLibraryPhoto } from "../support/files";
import { setPhotoAccess } from "../support/photos";
import {
  acceptSize,
  encodePng,
  enterSize,
  FOX,
  locateHandle,
  openScan,
  readPattern,
  reviewStainedChart,
  scanFile,
} from "../support/scan";

test("source", async ({ page, context }) => {
  await context.grantPermissions([]);
  await openScan(page);
  await captureScreenshot(page, "scan-source");
  await getButton(page, "Camera").click();
  await captureScreenshot(page, "scan-camera-denied");
  await pickLibraryPhoto(page, Buffer.from("plain text"));
  await captureScreenshot(page, "scan-not-an-image");
});

test("recent photos", async ({ page }) => {
  await setPhotoAccess(page, "requestable");
  await openScan(page);
  await getButton(page, /Show my recent photos/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "scan-recent-offer");
  await getButton(page, /Show my recent photos/).click();
  await getButton(page, "Recent photo 1").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "scan-recent-strip");

  await setPhotoAccess(page, "denied");
  await openScan(page);
  await getButton(page, /Show my recent photos/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "scan-recent-denied");
});

test("crop", async ({ page }) => {
  await openScan(page);
  await getButton(page, "Recent photo 2").click();
  await getButton(page, "Read pattern").click({ trial: true });
  await captureScreenshot(page, "scan-crop");

  const { x, y } = await locateHandle(page, "Bottom left");
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 1, y - 1);
  await captureScreenshot(page, "scan-magnifier");
  await page.mouse.up();

  await readPattern(page);
  await getButton(page, "Check colors").waitFor();
  await captureScreenshot(page, "scan-size");
  await enterSize(page, 250, 20);
  await readPattern(page);
  await captureScreenshot(page, "scan-size-invalid");
  await getButton(page, "Rotate").click();
  await captureScreenshot(page, "scan-rotated");

  // The preview's background runner waits for a frame, so without frames the scan stays running.
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await readPattern(page);
  await captureScreenshot(page, "scan-progress");
});

test("no grid", async ({ page }) => {
  await openScan(page);
  await pickLibraryPhoto(
    page,
    await encodePng({ image: await generateNonChart(NON_CHART_KINDS[1], 1) }),
  );
  await readPattern(page);
  await page.getByRole("alert").waitFor();
  await captureScreenshot(page, "scan-no-grid");
});

test("too large", async ({ page }) => {
  const style = { ...CLEAN_STYLE, cellSize: 10, labels: "none" as const };
  const chart = await generateChart(1, { size: { width: 220, height: 210 }, style });
  await openScan(page);
  await pickLibraryPhoto(page, await encodePng(chart));
  await readPattern(page);
  await page.getByRole("alert").waitFor();
  await captureScreenshot(page, "scan-too-large");
});

test("review", async ({ page }) => {
  await reviewStainedChart(page);
  await captureScreenshot(page, "review");
  await getButton(page, "Show beads").click();
  await captureScreenshot(page, "review-beads");
  await getButton(page, "Next cell to check").click();
  await captureScreenshot(page, "review-outlined");
  await getButton(page, /^Change /).click();
  await captureScreenshot(page, "review-picker");
  await page.getByPlaceholder("Search by code").fill("zz");
  await captureScreenshot(page, "review-picker-no-match");
  await getButton(page, "Close").click();
  await getButton(page, /^A10, \d+ cells/).click();
  await captureScreenshot(page, "review-whole-color");
  await getButton(page, "Close").click();
  await getButton(page, "Discard scan").click();
  await captureScreenshot(page, "review-discard");
  await getButton(page, "Keep it").click();
  await setDiskFull(page, true);
  await getButton(page, "Save pattern").click();
  await captureScreenshot(page, "review-disk-full");

  await page.goto("/");
  await getText(page, "Finish your scan").waitFor();
  await captureScreenshot(page, "scan-resume-on-patterns");
  await getButton(page, "Scan").click();
  await captureScreenshot(page, "scan-resume");
  await getButton(page, "Recent photo 1").click();
  await readPattern(page);
  await acceptSize(page);
  await captureScreenshot(page, "scan-replace-draft");
});

test("review by printed codes", async ({ page }) => {
  await openScan(page);
  await getButton(page, "Recent photo 2").click();
  await readPattern(page);
  await acceptSize(page);
  await captureScreenshot(page, "review-by-label");
});

test("review of another brand's chart", async ({ page }) => {
  await openScan(page);
  await scanFile(page, await encodePng(await drawChart(FOX, { labels: "otherBrand" })));
  await getButton(page, /^Rename/).click();
  await page.getByLabel("Name", { exact: true }).fill("A very long name ".repeat(4).slice(0, 60));
  await getButton(page, "Save name").click();
  await captureScreenshot(page, "review-by-color");
});

test("review without a draft", async ({ page }) => {
  await page.goto("/scan/review");
  await getText(page, "No scan to check").waitFor();
  await captureScreenshot(page, "review-none");
  await seedFiles(page, { "scan-draft/review/review.json": "{" });
  await page.goto("/scan/review");
  await getText(page, "Couldn't open this scan").waitFor();
  await captureScreenshot(page, "review-unreadable");
});
