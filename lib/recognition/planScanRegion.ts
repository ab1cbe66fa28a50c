import { MAX_SCAN_IMAGE_EDGE, MIN_PATTERN_SIDE } from "@/constants/limits";
import type { Corners } from "@/lib/image/rgbaImage";

type ImageSize = { width: number; height: number };

export type ScanRegion = {
  /** The part of the source to decode, in whole source pixels. */
  crop: ImageSize & { left: number; top: number };
  /** The size to scale that part to. It is never larger than `crop`. */
  outputSize: ImageSize;
  /** The given corners in the pixels of the output. */
  corners: Corners;
};

/** The margin as a share of the long side: half a cell of the smallest grid, so snapping has room. */
const MAX_MARGIN_SHARE = 0.5 / MIN_PATTERN_SIDE;

/** The margin shrinks to this share before the crop is scaled down: 4 cells of a 200-cell grid. */
const MIN_MARGIN_SHARE = 0.02;

function planSpan(coordinates: number[], margin: number, limit: number): [number, number] {
  const start = Math.min(limit - 1, Math.max(0, Math.floor(Math.min(...coordinates) - margin)));
  const end = Math.min(limit, Math.ceil(Math.max(...coordinates) + margin));
  return [start, Math.max(1, end - start)];
}

/** Chooses the pixels that recognition gets: the area in `corners` with a margin, capped in size. */
export function planScanRegion(sourceSize: ImageSize, corners: Corners): ScanRegion {
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const longSide = Math.max(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys));
  const spareMargin = Math.floor((MAX_SCAN_IMAGE_EDGE - longSide) / 2) - 1;
  const margin = Math.min(
    longSide * MAX_MARGIN_SHARE,
    Math.max(longSide * MIN_MARGIN_SHARE, spareMargin),
  );
  const [left, width] = planSpan(xs, margin, sourceSize.width);
  const [top, height] = planSpan(ys, margin, sourceSize.height);
  const scale = Math.min(1, MAX_SCAN_IMAGE_EDGE / Math.max(width, height));
  const outputSize = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  return {
    crop: { left, top, width, height },
    outputSize,
    corners: corners.map(({ x, y }) => ({
      x: ((x - left) * outputSize.width) / width,
      y: ((y - top) * outputSize.height) / height,
    })) as Corners,
  };
}
