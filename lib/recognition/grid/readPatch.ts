"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import { samplePoints } from "./scanLine";

/** The print in a cell. */
export type Patch = {
  /** Levels (0 to 255): the standard deviation of the brightness. */
  contrast: number;
  /** The changes of brightness along and across the strip, scaled to unit length. */
  strokes: Float32Array;
};

/** Samples on a side of a patch, and the share of the cell that it covers, which leaves out lines. */
const PATCH_SIDE = 12;
const PATCH_SHARE = 0.72;

/** Cells from the cell's edges to the four points that give its fill, beside any label. */
const FILL_INSET = 0.18;

/** The green channel, interpolated, so that equal labels read alike wherever the pixels fall. */
function readBrightness({ width, height, pixels }: RgbaImage, x: number, y: number): number {
  const left = (x - 0.5) | 0;
  const top = (y - 0.5) | 0;
  if (x < 0.5 || y < 0.5 || left >= width - 1 || top >= height - 1) return 0;
  const shareX = x - 0.5 - left;
  const upper = (top * width + left) * 4 + 1;
  const lower = upper + width * 4;
  const upperLevel = pixels[upper] + (pixels[upper + 4] - pixels[upper]) * shareX;
  const lowerLevel = pixels[lower] + (pixels[lower + 4] - pixels[lower]) * shareX;
  return upperLevel + (lowerLevel - upperLevel) * (y - 0.5 - top);
}

/** The median red, green and blue near the corners of the cell that `toImage` maps the unit square to. */
export function readFill(image: RgbaImage, toImage: Homography): number[] {
  const [a, b, c, d, e, f, g, h, i] = toImage;
  const inset = [
    a,
    b,
    c + (a + b) * FILL_INSET,
    d,
    e,
    f + (d + e) * FILL_INSET,
    g,
    h,
    i + (g + h) * FILL_INSET,
  ];
  const samples = samplePoints(image, inset, 2, 2, 1 - 2 * FILL_INSET);
  return [0, 1, 2].map((channel) => {
    const levels = [0, 3, 6, 9]
      .map((offset) => samples[offset + channel])
      .sort((first, second) => first - second);
    return (levels[1] + levels[2]) / 2;
  });
}

export function readPatch(image: RgbaImage, toImage: Homography): Patch {
  const [a, b, c, d, e, f, g, h, i] = toImage;
  const levels = new Float32Array(PATCH_SIDE ** 2);
  let sum = 0;
  let squareSum = 0;
  for (let row = 0, index = 0; row < PATCH_SIDE; row++) {
    const y = 0.5 + PATCH_SHARE * (row / (PATCH_SIDE - 1) - 0.5);
    for (let column = 0; column < PATCH_SIDE; column++) {
      const x = 0.5 + PATCH_SHARE * (column / (PATCH_SIDE - 1) - 0.5);
      const depth = g * x + h * y + i;
      const level = readBrightness(image, (a * x + b * y + c) / depth, (d * x + e * y + f) / depth);
      levels[index++] = level;
      sum += level;
      squareSum += level * level;
    }
  }
  const mean = sum / levels.length;
  const contrast = Math.sqrt(Math.max(0, squareSum / levels.length - mean * mean));
  const strokes = levels.map((level) => (level - mean) / (contrast * PATCH_SIDE + 1e-6));
  return { contrast, strokes };
}

/** 0 for equal print, and 1 for unrelated print. */
export function comparePatches({ strokes: first }: Patch, { strokes: second }: Patch): number {
  const length = first.length;
  let correlation = 0;
  for (let index = 0; index < length; index++) correlation += first[index] * second[index];
  return 1 - correlation;
}
