import { expect, test } from "@playwright/test";

import { getPatternFilePath } from "@/lib/storage/patternPaths";
import { createPattern } from "@/test/createPattern";
import { createRainbowGrid } from "@/test/createRainbowGrid";
import { SAMPLE_ART } from "@/test/sampleArt";

import {
  captureScreenshot,
  getButton,
  getText,
  seedFiles,
  seedPatterns,
  setDiskFull,
} from "../support/app";

test("empty", async ({ page }) => {
  await page.goto("/");
  await getText(page, "No patterns yet").waitFor();
  await captureScreenshot(page, "patterns-empty");
});

test("list", async ({ page }) => {
  await seedPatterns(
    page,
    Object.entries(SAMPLE_ART).map(([name, grid]) => createPattern({ name, ...grid })),
  );
  await page.goto("/");
  await expect(page.locator("img[src^='blob:']")).toHaveCount(Object.keys(SAMPLE_ART).length);
  await captureScreenshot(page, "patterns-list");
  await getButton(page, "New pattern").click();
  await captureScreenshot(page, "patterns-new");
  await getButton(page, "Close").click();
  await getButton(page, "Actions for Toadstool").click();
  await captureScreenshot(page, "patterns-actions");
  await getButton(page, "Delete").click();
  await getButton(page, "Cancel").waitFor();
  await captureScreenshot(page, "patterns-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Search").click();
  await page.getByLabel("Search by name").fill("dragon");
  await captureScreenshot(page, "patterns-no-matches");
});

test("unreadable", async ({ page }) => {
  const name = "A very long name for a very small whale, sixty letters long.";
  await seedPatterns(page, [
    createPattern({ name, ...SAMPLE_ART["Little whale"] }),
    createPattern({ ...createRainbowGrid(200), updatedAt: "2024-12-28T12:00:00.000Z" }),
  ]);
  await seedFiles(page, { [getPatternFilePath(createPattern().id)]: "{" });
  await page.goto("/");
  await getButton(page, "Details").waitFor();
  await expect(page.locator("img[src^='blob:']")).toHaveCount(2);
  await captureScreenshot(page, "patterns-unreadable");
  await getButton(page, "Details").click();
  await captureScreenshot(page, "patterns-unreadable-details");
});

test("thumbnail that cannot be stored", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Toadstool", ...SAMPLE_ART.Toadstool })]);
  await page.goto("/stock");
  await setDiskFull(page, true);
  await getText(page, "Patterns").click();
  await getText(page, "Toadstool").waitFor();
  await captureScreenshot(page, "patterns-no-thumbnail");
});

test("pattern that cannot be opened", async ({ page }) => {
  const [missingId, corruptId] = [createPattern().id, createPattern().id];
  await seedFiles(page, { [getPatternFilePath(corruptId)]: "{" });
  await page.goto(`/pattern/${missingId}`);
  await getText(page, "Pattern not found").waitFor();
  await captureScreenshot(page, "pattern-missing");
  await page.goto(`/pattern/${corruptId}`);
  await getText(page, "Couldn't open this pattern").waitFor();
  await captureScreenshot(page, "pattern-unreadable");
});

test("unknown link", async ({ page }) => {
  await page.goto("/unknown");
  await getText(page, "Nothing here").waitFor();
  await captureScreenshot(page, "not-found");
});
