import { randomBytes } from "node:crypto";

import { Skia } from "@shopify/react-native-skia";

import { MAX_UPLOAD_BYTES, MAX_UPLOAD_EDGE } from "@/constants/limits";

import { compressImage } from "./compressImage";
import { createSkiaImage } from "./skiaPixels";

function compressPixels(width: number, height: number, pixels: Uint8Array) {
  const png = createSkiaImage({ width, height, pixels }).encodeToBytes();
  const bytes = compressImage(Skia.Data.fromBytes(png), MAX_UPLOAD_EDGE);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
  return { byteCount: bytes.length, size: [image.width(), image.height()] };
}

test.each([
  { sourceSize: [4096, 100], expectedSize: [2048, 50] },
  { sourceSize: [300, 200], expectedSize: [300, 200] },
])("$sourceSize becomes $expectedSize", ({ sourceSize: [width, height], expectedSize }) => {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  expect(compressPixels(width, height, pixels).size).toEqual(expectedSize);
});

test("noise shrinks until it fits the byte limit", () => {
  const pixels = new Uint8Array(randomBytes(2048 * 2048 * 4));

  const { byteCount, size } = compressPixels(2048, 2048, pixels);

  expect(byteCount).toBeLessThanOrEqual(MAX_UPLOAD_BYTES);
  expect(size[0]).toBeLessThan(2048);
});
