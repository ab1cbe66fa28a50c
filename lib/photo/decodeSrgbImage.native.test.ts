import { Skia } from "@shopify/react-native-skia";
import sharp from "sharp";

import { decodeSrgbImage } from "./decodeSrgbImage";
import { readRgbaImage } from "./skiaPixels";

function createPixel([r, g, b, alpha]: number[]) {
  const background = { r, g, b, alpha: alpha / 255 };
  return sharp({ create: { width: 1, height: 1, channels: 4, background } });
}

function decodePixel(png: Uint8Array) {
  const image = decodeSrgbImage(Skia.Data.fromBytes(new Uint8Array(png)));
  return [...readRgbaImage(image).pixels];
}

function createApproximateMatchers(channels: number[]) {
  return channels.map((channel) => expect.closeTo(channel, -0.7));
}

test("a Display P3 file gives its sRGB values", async () => {
  const color = [200, 40, 60, 255];
  const png = await createPixel(color).withIccProfile("p3").png().toBuffer();

  expect(decodePixel(png)).toEqual(createApproximateMatchers(color));
});

test("a file without a profile keeps its exact values", async () => {
  const color = [3, 141, 250, 255];

  expect(decodePixel(await createPixel(color).png().toBuffer())).toEqual(color);
});

test("a translucent pixel keeps its color and alpha", async () => {
  const color = [200, 40, 60, 128];
  const png = await createPixel(color).withIccProfile("p3").png().toBuffer();

  expect(decodePixel(png)).toEqual(createApproximateMatchers(color));
});
