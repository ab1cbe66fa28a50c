"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

/** Pixels averaged into one bin at most. More would cost time and add little. */
const MAX_SAMPLES_PER_BIN = 3;

/** Pixels between samples, where the limit above allows. A wider step can miss a thin line. */
const MAX_SAMPLE_SPACING = 1.07;

/** Marks a bin that reaches outside the image. */
const OUTSIDE = -1;

/** The same plane with its two axes swapped, so that code written for rows also serves columns. */
export function transposeAxes(matrix: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  return [b, a, c, e, d, f, h, g, i];
}

/** The image pixels that one unit along the plane's x axis spans at (`x`, `y`). */
export function measureUnitLength(toImage: Homography, x: number, y: number): number {
  const depth = toImage[6] * x + toImage[7] * y + toImage[8];
  const imageX = (toImage[0] * x + toImage[1] * y + toImage[2]) / depth;
  const imageY = (toImage[3] * x + toImage[4] * y + toImage[5]) / depth;
  const slope = Math.hypot(toImage[0] - toImage[6] * imageX, toImage[3] - toImage[6] * imageY);
  return slope / Math.abs(depth);
}

/** Fills `colors` with the mean red, green and blue of consecutive bins along a row of a plane. */
export function scanColors(
  { width, height, pixels }: RgbaImage,
  toImage: Homography,
  startX: number,
  y: number,
  binWidth: number,
  colors: Float32Array,
): void {
  const length = colors.length;
  const binPixels = binWidth * measureUnitLength(toImage, startX + (binWidth * length) / 6, y);
  const sampleCount = Math.max(
    1,
    Math.min(MAX_SAMPLES_PER_BIN, Math.ceil(binPixels / MAX_SAMPLE_SPACING)),
  );
  const step = binWidth / sampleCount;
  const stepX = toImage[0] * step;
  const stepY = toImage[3] * step;
  const stepDepth = toImage[6] * step;
  let scaledX = toImage[0] * startX + toImage[1] * y + toImage[2] + stepX / 2;
  let scaledY = toImage[3] * startX + toImage[4] * y + toImage[5] + stepY / 2;
  let depth = toImage[6] * startX + toImage[7] * y + toImage[8] + stepDepth / 2;

  for (let index = 0; index < length; index += 3) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let isInside = true;
    for (let sample = 0; sample < sampleCount; sample++) {
      const imageX = scaledX / depth;
      const imageY = scaledY / depth;
      scaledX += stepX;
      scaledY += stepY;
      depth += stepDepth;
      if (imageX >= 0 && imageY >= 0 && imageX < width && imageY < height) {
        const offset = ((imageY | 0) * width + (imageX | 0)) << 2;
        red += pixels[offset];
        green += pixels[offset + 1];
        blue += pixels[offset + 2];
      } else {
        isInside = false;
      }
    }
    colors[index] = isInside ? red / sampleCount : OUTSIDE;
    colors[index + 1] = green / sampleCount;
    colors[index + 2] = blue / sampleCount;
  }
}

/**
 * Adds the mean channel difference (0 to 255) between each bin and the one `lag` bins later to
 * `sums`. A shorter `sums` wraps around, which folds the line onto one period.
 */
export function addDifferences(colors: Float32Array, lag: number, sums: Float32Array): void {
  const sumCount = sums.length;
  const length = colors.length;
  for (let first = 0, second = lag * 3, bin = 0; second < length; first += 3, second += 3, bin++) {
    if (colors[first] < 0 || colors[second] < 0) continue;
    const red = colors[first] - colors[second];
    const green = colors[first + 1] - colors[second + 1];
    const blue = colors[first + 2] - colors[second + 2];
    // Comparisons, because a call to Math.abs costs several times more without a JIT.
    sums[bin % sumCount] +=
      ((red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue)) / 3;
  }
}

/** A number from 0 to 1. Consecutive indexes spread evenly, and never in step with a lattice. */
export function getScatteredFraction(index: number): number {
  return (index * 0.6180339887) % 1;
}

export function subtractMean(profile: Float32Array): void {
  const length = profile.length;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += profile[index];
  const mean = sum / length;
  for (let index = 0; index < length; index++) profile[index] -= mean;
}

/** The red, green and blue of the nearest pixel at each point of a square raster on a plane. */
export function samplePoints(
  { width, height, pixels }: RgbaImage,
  toImage: Homography,
  columnCount: number,
  rowCount: number,
  spacing: number,
): Uint8Array {
  const colors = new Uint8Array(columnCount * rowCount * 3);
  const stepX = toImage[0] * spacing;
  const stepY = toImage[3] * spacing;
  const stepDepth = toImage[6] * spacing;
  for (let row = 0, index = 0; row < rowCount; row++) {
    let scaledX = toImage[1] * row * spacing + toImage[2];
    let scaledY = toImage[4] * row * spacing + toImage[5];
    let depth = toImage[7] * row * spacing + toImage[8];
    for (let column = 0; column < columnCount; column++) {
      const imageX = scaledX / depth;
      const imageY = scaledY / depth;
      const x = imageX < 0 ? 0 : imageX < width ? imageX | 0 : width - 1;
      const y = imageY < 0 ? 0 : imageY < height ? imageY | 0 : height - 1;
      const offset = (y * width + x) << 2;
      colors[index++] = pixels[offset];
      colors[index++] = pixels[offset + 1];
      colors[index++] = pixels[offset + 2];
      scaledX += stepX;
      scaledY += stepY;
      depth += stepDepth;
    }
  }
  return colors;
}

/** The difference, summed over red, green and blue, between two colors that start at the offsets. */
export function measureColorDistance(
  first: Uint8Array,
  firstOffset: number,
  second: Uint8Array,
  secondOffset: number,
): number {
  const red = first[firstOffset] - second[secondOffset];
  const green = first[firstOffset + 1] - second[secondOffset + 1];
  const blue = first[firstOffset + 2] - second[secondOffset + 2];
  return (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
}
