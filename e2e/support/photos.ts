import type { Page } from "@playwright/test";

import { PHOTO_ACCESS_STORAGE_KEY } from "@/dev/services/browserPhotoAccess";
import type { RecentPhotos } from "@/lib/services/photoSource";

/** Sets the preview's photo permission for every page loaded afterwards. */
export async function setPhotoAccess(page: Page, access: RecentPhotos["access"]) {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [PHOTO_ACCESS_STORAGE_KEY, access],
  );
}

/** The preview shares and saves a file through an object URL, so without one both fail. */
export async function breakFileOutput(page: Page) {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new DOMException("the disk is full", "QuotaExceededError");
    };
  });
}
