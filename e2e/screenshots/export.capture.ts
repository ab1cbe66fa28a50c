import { test, type Page } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText, seedPatterns } from "../support/app";
import { breakFileOutput, setPhotoAccess } from "../support/photos";

async function openExport(page: Page) {
  const pattern = createPattern({ name: "Autumn fox", ...SAMPLE_ART["Autumn fox"] });
  await seedPatterns(page, [pattern]);
  await page.goto(`/pattern/${pattern.id}/export`);
  await getButton(page, "Share").waitFor();
}

test("export", async ({ page }) => {
  await openExport(page);
  await captureScreenshot(page, "export-image");
  await getButton(page, "Save to Photos").click();
  await getText(page, "Saved to Photos").waitFor();
  await captureScreenshot(page, "export-saved");
  await page.getByRole("radio", { name: "PDF to print" }).click();
  await page.getByRole("radio", { name: "Mini" }).click();
  await getText(page, "Saved to Photos").waitFor({ state: "detached" });
  await captureScreenshot(page, "export-pdf");
});

test("export problems", async ({ page }) => {
  await setPhotoAccess(page, "denied");
  await openExport(page);
  await getButton(page, "Save to Photos").click();
  await getButton(page, "Settings").waitFor();
  await captureScreenshot(page, "export-denied");
  await breakFileOutput(page);
  await getButton(page, "Share").click();
  await getText(page, /^Couldn't/).waitFor();
  await captureScreenshot(page, "export-failed");
});
