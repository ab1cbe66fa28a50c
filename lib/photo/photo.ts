import type { Corners } from "@/lib/image/rgbaImage";

export type PixelSize = { width: number; height: number };

/** In whole pixels. */
export type PixelRect = PixelSize & { left: number; top: number };

/** An image file that decodes. Its size, and every position in it, is after the EXIF rotation. */
export type Photo = PixelSize & {
  uri: string;
  /** An upright copy for display, at most `PREVIEW_EDGE` pixels on its long edge. */
  previewUri: string;
  isOpaque: boolean;
};

/** A part of a photo, and the size to scale it to. */
export type PhotoRegion = { crop: PixelRect; outputSize: PixelSize };

export class UnreadableImageError extends Error {
  constructor(uri: string, options?: ErrorOptions) {
    super(`the file at uri "${uri}" is not a decodable image`, options);
  }
}

/** Scales `size` down, never up, until its long edge is at most `maxEdge`. */
export function limitSize({ width, height }: PixelSize, maxEdge: number): PixelSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The whole photo, with its long edge at most `maxEdge`. */
export function getWholeRegion({ width, height }: PixelSize, maxEdge: number): PhotoRegion {
  return {
    crop: { left: 0, top: 0, width, height },
    outputSize: limitSize({ width, height }, maxEdge),
  };
}

/** Converts corners in the pixels of a region's output to the pixels of its source. */
export function convertToSourceCorners(
  { crop, outputSize }: PhotoRegion,
  corners: Corners,
): Corners {
  return corners.map(({ x, y }) => ({
    x: crop.left + (x * crop.width) / outputSize.width,
    y: crop.top + (y * crop.height) / outputSize.height,
  })) as Corners;
}
