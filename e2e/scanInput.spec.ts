import { expect, test } from "@playwright/test";
import sharp from "sharp";

import { openImage } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";

import { getText } from "./support/app";
import { pickLibraryPhoto } from "./support/files";
import { FOX, openScan, savePattern, scanFile } from "./support/scan";

const ENCODERS = {
  "a WebP": (image: sharp.Sharp) => image.webp({ quality: 90 }),
  "an EXIF-rotated JPEG": (image: sharp.Sharp) =>
    image.rotate(-90).withMetadata({ orientation: 6 }).jpeg({ quality: 92 }),
  "a transparent PNG": (image: sharp.Sharp) => image.unflatten().png(),
  "a 48 MP JPEG": (image: sharp.Sharp) =>
    image.resize(8000, 6000, { fit: "contain", background: "white" }).jpeg(),
};

for (const [description, encode] of Object.entries(ENCODERS)) {
  test(`${description} gives the same cells as the clean chart`, async ({ page }) => {
    const { image } = await drawChart(FOX);
    await openScan(page);

    await scanFile(page, await encode(openImage(image)).toBuffer());

    expect((await savePattern(page)).cells).toEqual(FOX.cells);
  });
}

test("a file that is not an image gets a message", async ({ page }) => {
  await openScan(page);

  await pickLibraryPhoto(page, Buffer.from("%PDF-1.7"));

  await expect(getText(page, /^That file isn't a picture/)).toBeVisible();
});
