"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import type { Lattice } from "../types";

/** An image with one integer a pixel, red in the low byte, and the lattice on it. */
export type ChartImage = { width: number; height: number; pixels: Int32Array; lattice: Lattice };

/** A cell's center, and the vectors across it and down it, in pixels. */
export type CellFrame = {
  x: number;
  y: number;
  acrossX: number;
  acrossY: number;
  downX: number;
  downY: number;
};

/** A grid of samples inside a cell. Its center's offset from the cell's and its size are in cells. */
export type SampleWindow = {
  x: number;
  y: number;
  width: number;
  height: number;
  columns: number;
  rows: number;
};

/** Positions are integers with 12 fraction bits, as interpreters are slow with floats. */
const FIXED_POINT_ONE = 1 << 12;
/** Pixels between bilinear taps beyond which a tap would miss thin strokes. */
const MAX_TAP_SPACING = 1.7;

export function createChartImage(image: RgbaImage, lattice: Lattice): ChartImage {
  const { width, height, pixels } = image;
  const packedPixels = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  return { width, height, pixels: packedPixels, lattice };
}

export function getCellFrame({ width, vertices }: Lattice, cellIndex: number): CellFrame {
  const top = 2 * (cellIndex + Math.floor(cellIndex / width));
  const bottom = top + 2 * (width + 1);
  const fallingX = (vertices[bottom + 2] - vertices[top]) / 2;
  const fallingY = (vertices[bottom + 3] - vertices[top + 1]) / 2;
  const risingX = (vertices[top + 2] - vertices[bottom]) / 2;
  const risingY = (vertices[top + 3] - vertices[bottom + 1]) / 2;
  return {
    x: vertices[top] + fallingX,
    y: vertices[top + 1] + fallingY,
    acrossX: fallingX + risingX,
    acrossY: fallingY + risingY,
    downX: fallingX - risingX,
    downY: fallingY - risingY,
  };
}

/** The side of the middle cell, in pixels. */
function measureCellSize(lattice: Lattice): number {
  const middleIndex = (lattice.height >> 1) * lattice.width + (lattice.width >> 1);
  const frame = getCellFrame(lattice, middleIndex);
  return Math.hypot(frame.acrossX, frame.acrossY);
}

/** The taps along each side of a sample that cover it without aliasing, up to `maxTaps`. */
export function countTapsPerSide(lattice: Lattice, window: SampleWindow, maxTaps: number): number {
  const sampleSize = (measureCellSize(lattice) * window.width) / window.columns;
  return Math.max(1, Math.min(Math.ceil(sampleSize / MAX_TAP_SPACING), Math.floor(maxTaps))) | 0;
}

/**
 * Adds `tapsPerSide`² bilinear luma taps, from 0 to 255, to each of the window's row-major `sums`.
 * A transparent pixel, or one above or below the image, counts as white.
 */
export function accumulateLuma(
  { width, pixels }: ChartImage,
  frame: CellFrame,
  window: SampleWindow,
  tapsPerSide: number,
  sums: Int32Array,
): void {
  const { columns, rows } = window;
  const tapWidth = window.width / (columns * tapsPerSide);
  const tapHeight = window.height / (rows * tapsPerSide);
  const left = window.x - (window.width - tapWidth) / 2;
  const top = window.y - (window.height - tapHeight) / 2;
  // Pixel centers are at 0.5, and 1/16 rounds the positions to the nearest eighth of a pixel.
  const originX = frame.x + left * frame.acrossX + top * frame.downX - 0.5 + 1 / 16;
  const originY = frame.y + left * frame.acrossY + top * frame.downY - 0.5 + 1 / 16;
  const stepX = (tapWidth * frame.acrossX * FIXED_POINT_ONE) | 0;
  const stepY = (tapWidth * frame.acrossY * FIXED_POINT_ONE) | 0;
  const lastIndex = pixels.length - width - 2;

  for (let tapRow = 0; tapRow < rows * tapsPerSide; tapRow++) {
    let x = ((originX + tapRow * tapHeight * frame.downX) * FIXED_POINT_ONE) | 0;
    let y = ((originY + tapRow * tapHeight * frame.downY) * FIXED_POINT_ONE) | 0;
    const rowStart = ((tapRow / tapsPerSide) | 0) * columns;
    for (let sample = rowStart; sample < rowStart + columns; sample++) {
      let sum = 0;
      for (let tap = 0; tap < tapsPerSide; tap++, x += stepX, y += stepY) {
        const index = (y >> 12) * width + (x >> 12);
        const topLeft = pixels[index];
        // The sign bit is the high bit of alpha.
        if (index < 0 || index > lastIndex || topLeft >= 0) {
          sum += 255;
          continue;
        }
        const topRight = pixels[index + 1];
        const bottomLeft = pixels[index + width];
        const bottomRight = pixels[index + width + 1];
        // The four weights add up to 64, so red and blue can share one integer.
        const eighthsX = (x >> 9) & 7;
        const eighthsY = (y >> 9) & 7;
        const bottomRightWeight = eighthsX * eighthsY;
        const topRightWeight = eighthsX * 8 - bottomRightWeight;
        const bottomLeftWeight = eighthsY * 8 - bottomRightWeight;
        const topLeftWeight = 64 - eighthsX * 8 - bottomLeftWeight;
        const redAndBlue =
          (topLeft & 0xff00ff) * topLeftWeight +
          (topRight & 0xff00ff) * topRightWeight +
          (bottomLeft & 0xff00ff) * bottomLeftWeight +
          (bottomRight & 0xff00ff) * bottomRightWeight;
        const green =
          (topLeft & 0xff00) * topLeftWeight +
          (topRight & 0xff00) * topRightWeight +
          (bottomLeft & 0xff00) * bottomLeftWeight +
          (bottomRight & 0xff00) * bottomRightWeight;
        sum += ((redAndBlue & 0xffff) * 77 + (green >> 8) * 150 + (redAndBlue >> 16) * 29) >> 14;
      }
      sums[sample] += sum;
    }
  }
}

/** The same luma as `accumulateLuma` gives: JPEG's, which keeps full resolution in a JPEG file. */
export function computeLuma(red: number, green: number, blue: number): number {
  return (red * 77 + green * 150 + blue * 29) / 256;
}
