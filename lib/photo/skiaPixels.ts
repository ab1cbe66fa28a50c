import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";

import { decodeSrgbImage } from "./decodeSrgbImage";

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** What transparent pixels become. */
export type Backdrop = "transparent" | "white";

export function readRgbaImage(image: SkImage): RgbaImage {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, ...RGBA_FORMAT });
  if (!pixels) throw new Error(`cannot read the pixels of a ${size.width} x ${size.height} image`);
  return { ...size, pixels: pixels as Uint8Array };
}

/** Decodes a PNG or JPEG file to sRGB. */
export async function decodeImageFile(uri: string, backdrop: Backdrop): Promise<RgbaImage> {
  const data = await Skia.Data.fromURI(uri);
  const image = decodeSrgbImage(data);
  const snapshot = drawOffscreen({ width: image.width(), height: image.height() }, (canvas) => {
    canvas.clear(Skia.Color(backdrop));
    canvas.drawImage(image, 0, 0);
  });
  for (const resource of [image, data]) resource.dispose();
  try {
    return readRgbaImage(snapshot);
  } finally {
    snapshot.dispose();
  }
}

export function createSkiaImage({ width, height, pixels }: RgbaImage): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage({ width, height, ...RGBA_FORMAT }, data, width * 4);
  if (!image) throw new Error(`cannot create a ${width} x ${height} image`);
  return image;
}
