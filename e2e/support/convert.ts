import { expect, type Page } from "@playwright/test";

import { getButton, readStoredPatterns } from "./app";
import { pickLibraryPhoto } from "./files";

export async function openPicture(page: Page, picture: Buffer) {
  await page.goto("/");
  await getButton(page, "Start from a picture").click();
  await pickLibraryPhoto(page, picture);
}

export async function waitForPreview(page: Page) {
  await expect(getButton(page, "Save pattern")).toBeEnabled();
}

/** From a fresh install to the live preview of the whole picture. */
export async function previewPicture(page: Page, picture: Buffer) {
  await openPicture(page, picture);
  await getButton(page, "Next").click();
  await waitForPreview(page);
}

export async function saveConversion(page: Page) {
  await waitForPreview(page);
  await getButton(page, "Save pattern").click();
  await getButton(page, "Bead count").waitFor();
  return (await readStoredPatterns(page))[0];
}
