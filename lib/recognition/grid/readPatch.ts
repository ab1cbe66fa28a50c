"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import { computeQuantile } from "@/lib/recognition/cells/statistics";

/** The print in a cell. */
export type Patch = {
  /** The median brightness (0 to 255) along the patch's edges, where little print reaches. */
  background: number;
  /** Levels (0 to 255): the standard deviation of the brightness. */
  contrast: number;
  /** The share of the patch that is about as bright as `background`. */
  blankShare: number;
  /** The brightness, with zero mean and unit length. */
  strokes: Float32Array;
};

/** Samples on a side of a patch, and the share of the cell that it covers, which leaves out lines. */
const PATCH_SIDE = 12;
const PATCH_SHARE = 0.72;

/** A level within this share of the contrast from the background is blank. */
const BLANK_DEVIATION = 0.4;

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

function measureBackground(levels: Float32Array): number {
  const last = PATCH_SIDE - 1;
  const edgeLevels: number[] = [];
  for (let step = 0; step < PATCH_SIDE; step++) {
    const rowStart = step * PATCH_SIDE;
    edgeLevels.push(
      levels[step],
      levels[last * PATCH_SIDE + step],
      levels[rowStart],
      levels[rowStart + last],
    );
  }
  return computeQuantile(edgeLevels, 0.5);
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
  const background = measureBackground(levels);
  const blankLevels = levels.filter(
    (level) => Math.abs(level - background) <= BLANK_DEVIATION * contrast,
  );
  return { background, contrast, blankShare: blankLevels.length / levels.length, strokes };
}

/** 0 for equal print, and 1 for unrelated print. */
export function comparePatches({ strokes: first }: Patch, { strokes: second }: Patch): number {
  const length = first.length;
  let correlation = 0;
  for (let index = 0; index < length; index++) correlation += first[index] * second[index];
  return 1 - correlation;
}
