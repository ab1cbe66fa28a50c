import {
  ImageFormat,
  Skia,
  type ImageInfo,
  type SkData,
  type SkImage,
} from "@shopify/react-native-skia";

import { drawOffscreen } from "@/lib/rendering/drawOffscreen";

import type { PixelSize } from "./photo";

const BYTES_PER_PIXEL = 4;

function decodeImage(data: SkData): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error("data is not a decodable image");
  return image;
}

/**
 * On a phone, an `ImageInfo` has a color space only if it comes from a decoded image, and a file
 * without a profile decodes as sRGB. JPEG is the fastest format to encode.
 */
function createSrgbImageInfo(size: PixelSize): ImageInfo {
  const blank = drawOffscreen(size, () => undefined);
  const data = Skia.Data.fromBytes(blank.encodeToBytes(ImageFormat.JPEG, 0));
  const decoded = decodeImage(data);
  const info = decoded.getImageInfo();
  for (const resource of [decoded, data, blank]) resource.dispose();
  return info;
}

/**
 * Decodes a PNG or JPEG, and converts it from its color profile. iPhone screenshots and photos are
 * Display P3, and Skia's surfaces on a phone have no color space, so drawing does not convert them.
 */
export function decodeSrgbImage(encodedImage: SkData): SkImage {
  const source = decodeImage(encodedImage);
  const { width, height, alphaType } = source.getImageInfo();
  const srgbInfo = createSrgbImageInfo({ width, height });
  const pixels = source.readPixels(0, 0, srgbInfo);
  source.dispose();
  if (!pixels) throw new Error(`cannot read the pixels of a ${width} x ${height} image`);

  const data = Skia.Data.fromBytes(pixels as Uint8Array);
  const info = { width, height, alphaType, colorType: srgbInfo.colorType };
  const image = Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image) throw new Error(`cannot create a ${width} x ${height} image`);
  return image;
}
