import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";

import { decodeRegion, UnreadableImageError } from "./decodeRegion";

const directory = mkdtempSync(path.join(tmpdir(), "decode-region-"));
afterAll(() => rmSync(directory, { recursive: true }));

function createImage(background) {
  return sharp({ create: { width: 40, height: 20, channels: 4, background } });
}

test("turns a photo upright by its EXIF orientation", async () => {
  const file = path.join(directory, "sideways.jpg");
  await createImage("red").withMetadata({ orientation: 6 }).toFile(file);
  expect((await decodeRegion(file)).image).toMatchObject({ width: 20, height: 40 });
});

test("puts transparent pixels on white", async () => {
  const file = path.join(directory, "transparent.png");
  await createImage("#00000000").toFile(file);
  expect([...(await decodeRegion(file)).image.pixels.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
});

test("gives four channels for a grayscale image", async () => {
  const file = path.join(directory, "gray.png");
  await createImage("gray").removeAlpha().toColorspace("b-w").toFile(file);
  expect((await decodeRegion(file)).image.pixels).toHaveLength(40 * 20 * 4);
});

test("rejects a file that is not an image", async () => {
  const file = path.join(directory, "notes.png");
  writeFileSync(file, "A1 500");
  await expect(decodeRegion(file)).rejects.toThrow(UnreadableImageError);
});
