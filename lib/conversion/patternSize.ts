import { MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";
import type { GridSize } from "@/lib/pattern/grid";
import type { PixelSize } from "@/lib/photo/photo";

function clampSide(side: number): number {
  return Math.min(MAX_PATTERN_SIDE, Math.max(MIN_PATTERN_SIDE, Math.round(side)));
}

/** The widest pattern of the picture's shape that fits a square of `side` cells. */
export function fitWidth(picture: PixelSize, side: number): number {
  return clampSide(Math.floor(side * Math.min(1, picture.width / picture.height)));
}

/** The size that keeps the picture's shape at `width` cells. */
export function getPatternSize(picture: PixelSize, width: number): GridSize {
  return { width, height: clampSide((width * picture.height) / picture.width) };
}
