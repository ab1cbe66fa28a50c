import type { PhotoLibrary } from "@/lib/services/photoLibrary";

import { readPhotoAccess } from "./browserPhotoAccess";
import { browserShareSheet } from "./browserShareSheet";

/** Saving to Photos downloads the file. */
export const browserPhotoLibrary: PhotoLibrary = {
  async saveImage(file) {
    if (readPhotoAccess() === "denied") return "denied";
    await browserShareSheet.shareFile(file);
    return "saved";
  },
};
