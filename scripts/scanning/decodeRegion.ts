import sharp from "sharp";

import { createRectangleCorners } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import { planScanRegion, type ScanRegion } from "@/lib/recognition/planScanRegion";

export class UnreadableImageError extends Error {}

export type DecodedRegion = ScanRegion & { image: RgbaImage };

/**
 * Decodes the pixels that the app would give to recognition: upright, on white, and cut to
 * `corners` (in upright source pixels) with a margin. Without corners, it is the whole image.
 */
export async function decodeRegion(file: string, corners?: Corners): Promise<DecodedRegion> {
  try {
    const source = sharp(file, { autoOrient: true, failOn: "error" });
    const size = (await source.metadata()).autoOrient;
    const region = planScanRegion(size, corners ?? createRectangleCorners(size.width, size.height));
    const { width, height } = region.outputSize;
    const data = await source
      .extract(region.crop)
      .flatten({ background: "white" })
      .resize(width, height, { fit: "fill" })
      .toColorspace("srgb")
      .ensureAlpha()
      .raw()
      .toBuffer();
    const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
    return { ...region, image: { width, height, pixels } };
  } catch (cause) {
    throw new UnreadableImageError(`cannot decode ${file}`, { cause });
  }
}
