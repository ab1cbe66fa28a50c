"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

/** Pixels averaged into one bin at most. More would cost time and add little. */
const MAX_SAMPLES_PER_BIN = 4;

/** The same plane with its two axes swapped, so that code written for rows also serves columns. */
export function transposeAxes(matrix: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  return [b, a, c, e, d, f, h, g, i];
}

/** The image distance in pixels between (`x`, `y`) and (`x` + 1, `y`) of the plane. */
export function measureUnitLength(toImage: Homography, x: number, y: number): number {
  const [a, b, c, d, e, f, g, h, i] = toImage;
  const depth = g * x + h * y + i;
  const deltaX = a - (g * (a * x + b * y + c)) / depth;
  const deltaY = d - (g * (d * x + e * y + f)) / depth;
  return Math.hypot(deltaX, deltaY) / Math.abs(depth);
}

/**
 * Fills `edges` with the color change along one row of a plane: `edges[index]` is the mean
 * difference per channel (0 to 255) between the two bins that meet at `startX + index * binWidth`.
 * It is 0 outside the image.
 */
export function scanEdges(
  { width, height, pixels }: RgbaImage,
  toImage: Homography,
  startX: number,
  y: number,
  binWidth: number,
  edges: Float32Array,
): void {
  const binCount = edges.length;
  const binPixels = binWidth * measureUnitLength(toImage, startX + (binWidth * binCount) / 2, y);
  const sampleCount = Math.max(1, Math.min(MAX_SAMPLES_PER_BIN, Math.round(binPixels)));
  const step = binWidth / sampleCount;
  const firstX = startX - binWidth + step / 2;
  const stepX = toImage[0] * step;
  const stepY = toImage[3] * step;
  const stepDepth = toImage[6] * step;
  let scaledX = toImage[0] * firstX + toImage[1] * y + toImage[2];
  let scaledY = toImage[3] * firstX + toImage[4] * y + toImage[5];
  let depth = toImage[6] * firstX + toImage[7] * y + toImage[8];
  const divisor = 3 * sampleCount;
  let previousRed = 0;
  let previousGreen = 0;
  let previousBlue = 0;
  let wasInside = false;

  for (let index = -1; index < binCount; index++) {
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
    if (isInside && wasInside) {
      // Comparisons, because a call to Math.abs costs several times more without a JIT.
      edges[index] =
        ((red > previousRed ? red - previousRed : previousRed - red) +
          (green > previousGreen ? green - previousGreen : previousGreen - green) +
          (blue > previousBlue ? blue - previousBlue : previousBlue - blue)) /
        divisor;
    } else if (index >= 0) {
      edges[index] = 0;
    }
    previousRed = red;
    previousGreen = green;
    previousBlue = blue;
    wasInside = isInside;
  }
}
