import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkData,
  type SkImage,
} from "@shopify/react-native-skia";

import { MAX_UPLOAD_BYTES } from "@/constants/limits";
import { colors } from "@/constants/theme";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";

import { decodeSrgbImage } from "./decodeSrgbImage";
import { limitSize, type Photo } from "./photo";

const JPEG_QUALITY = 85;
/** The edge shrinks by this factor until the file fits, which looks better than a low quality. */
const EDGE_STEP = 0.8;

function encodeJpeg(source: SkImage, maxEdge: number): Uint8Array {
  const size = limitSize({ width: source.width(), height: source.height() }, maxEdge);
  const image = drawOffscreen(size, (canvas) => {
    // JPEG has no transparency.
    canvas.clear(Skia.Color(colors.pegboard));
    canvas.scale(size.width / source.width(), size.height / source.height());
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return bytes;
}

/** Returns a JPEG without metadata, of at most `maxEdge` pixels a side and `MAX_UPLOAD_BYTES`. */
export function compressImage(encodedImage: SkData, maxEdge: number): Uint8Array {
  const source = decodeSrgbImage(encodedImage);
  try {
    for (let edge = maxEdge; ; edge *= EDGE_STEP) {
      const bytes = encodeJpeg(source, edge);
      if (bytes.length <= MAX_UPLOAD_BYTES) return bytes;
    }
  } finally {
    source.dispose();
  }
}

export async function compressPhoto(photo: Photo, maxEdge: number): Promise<Uint8Array> {
  return compressImage(await Skia.Data.fromURI(photo.previewUri), maxEdge);
}
