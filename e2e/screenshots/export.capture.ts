import { test } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText, seedPatterns } from "../support/app";

test("export", async ({ page }) => {
  const pattern = createPattern({ name: "Autumn fox", ...SAMPLE_ART["Autumn fox"] });
  await seedPatterns(page, [pattern]);
  await page.goto(`/pattern/${pattern.id}/export`);
  await getButton(page, "Share").waitFor();
  await captureScreenshot(page, "export-image");
  await getButton(page, "Save to Photos").click();
  await getText(page, "Saved to Photos").waitFor();
  await captureScreenshot(page, "export-saved");
  await page.getByRole("radio", { name: "PDF to print" }).click();
  await page.getByRole("radio", { name: "Mini" }).click();
  await getText(page, "Saved to Photos").waitFor({ state: "detached" });
  await captureScreenshot(page, "export-pdf");
});
