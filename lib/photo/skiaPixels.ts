import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

import type { RgbaImage } from "@/lib/image/rgbaImage";

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** What transparent pixels become. */
export type Backdrop = "transparent" | "white";

export function readRgbaImage(image: SkImage): RgbaImage {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, ...RGBA_FORMAT });
  if (!pixels) throw new Error(`cannot read the pixels of a ${size.width} x ${size.height} image`);
  return { ...size, pixels: pixels as Uint8Array };
}

/** Decodes a PNG or JPEG file. */
export async function decodeImageFile(uri: string, backdrop: Backdrop): Promise<RgbaImage> {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error(`cannot decode the image at uri "${uri}"`);
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`cannot create a ${image.width()} x ${image.height()} surface`);
  surface.getCanvas().clear(Skia.Color(backdrop));
  surface.getCanvas().drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  try {
    return readRgbaImage(snapshot);
  } finally {
    for (const resource of [snapshot, surface, image, data]) resource.dispose();
  }
}

export function createSkiaImage({ width, height, pixels }: RgbaImage): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage({ width, height, ...RGBA_FORMAT }, data, width * 4);
  if (!image) throw new Error(`cannot create a ${width} x ${height} image`);
  return image;
}
