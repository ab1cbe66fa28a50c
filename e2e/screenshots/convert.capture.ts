import { test } from "@playwright/test";

import { drawCartoon, drawPhotoTexture, drawSprite } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText } from "../support/app";
import { previewPicture, waitForPreview } from "../support/convert";
import { pickLibraryPhoto } from "../support/files";
import { seedStock } from "../support/stock";

test("cartoon", async ({ page }) => {
  await page.goto("/convert");
  await getButton(page, "Library").waitFor();
  await captureScreenshot(page, "convert-choose");
  await pickLibraryPhoto(page, await drawCartoon());
  await getButton(page, "Next").waitFor();
  await captureScreenshot(page, "convert-crop");
  await getButton(page, "Next").click();
  await waitForPreview(page);
  await captureScreenshot(page, "convert-preview");
  await page.getByRole("radio", { name: "A kit" }).click();
  await page.getByRole("switch", { name: "Remove background" }).click();
  await waitForPreview(page);
  await captureScreenshot(page, "convert-options");
  await page.getByRole("radio", { name: "My beads" }).click();
  await getText(page, /^Your stock is empty/).waitFor();
  await captureScreenshot(page, "convert-no-stock");
});

test("pixel art", async ({ page }) => {
  await previewPicture(page, await drawSprite(SAMPLE_ART["Little whale"], 20));
  await captureScreenshot(page, "convert-pixel-art");
});

test("too few beads", async ({ page }) => {
  await seedStock(page, { A8: 100 });
  await previewPicture(page, await drawPhotoTexture(3));
  await page.getByRole("radio", { name: "My beads" }).click();
  await getText(page, /^This size needs/).waitFor();
  await captureScreenshot(page, "convert-too-few-beads");
});
