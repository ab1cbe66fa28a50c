"worklet";

import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import type { ColorGrid, PixelArtLattice } from "./types";

/** Samples on a side of a cell: more for a small pattern, whose cells each cover more detail. */
const MIN_SAMPLE_SIDE = 5;
const MAX_SAMPLE_SIDE = 8;
const SAMPLES_ACROSS_PICTURE = 320;
const MIN_OPAQUE_ALPHA = 128;
/** Samples within this summed RGB difference are one flat color, allowing for JPEG noise. */
const FLAT_TOLERANCE = 40;
/** A summed RGB difference within a cell that marks a drawn edge. Fur and foliage stay below it. */
const EDGE_CONTRAST = 200;
/** A squared RGB distance up to this one cannot reach `EDGE_CONTRAST`. */
const MAX_SMOOTH_SQUARE = (EDGE_CONTRAST * EDGE_CONTRAST) / 3;
/** In a drawing, the two largest flat colors of an edge cell cover at least this share of it. */
const MIN_FLAT_SHARE = 0.6;
/** An outline is thinner than a cell, so its samples count extra: this much at black, none at mid gray. */
const OUTLINE_BONUS = 1.5;
const MID_GRAY_SUM = 384;

/** The pixels that match the first one, which `offset` locates. */
type FlatGroup = { offset: number; members: number[] };

function averagePixels(pixels: Uint8Array, offsets: number[]): Lab {
  let [red, green, blue] = [0, 0, 0];
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index];
    red += pixels[offset];
    green += pixels[offset + 1];
    blue += pixels[offset + 2];
  }
  return convertRgbToLab(red / offsets.length, green / offsets.length, blue / offsets.length);
}

function measureDifference(pixels: Uint8Array, first: number, second: number): number {
  return (
    Math.abs(pixels[first] - pixels[second]) +
    Math.abs(pixels[first + 1] - pixels[second + 1]) +
    Math.abs(pixels[first + 2] - pixels[second + 2])
  );
}

function groupFlatColors(pixels: Uint8Array, offsets: number[]): FlatGroup[] {
  const groups: FlatGroup[] = [];
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index];
    let groupIndex = 0;
    while (
      groupIndex < groups.length &&
      measureDifference(pixels, groups[groupIndex].offset, offset) > FLAT_TOLERANCE
    )
      groupIndex++;
    (groups[groupIndex] ??= { offset, members: [] }).members.push(offset);
  }
  return groups.sort((first, second) => second.members.length - first.members.length);
}

function scoreGroup(pixels: Uint8Array, { offset, members }: FlatGroup): number {
  const darkness = 1 - (pixels[offset] + pixels[offset + 1] + pixels[offset + 2]) / MID_GRAY_SUM;
  return members.length * (1 + OUTLINE_BONUS * Math.max(0, darkness));
}

/** The mean of a smooth or textured cell. At a drawn edge, one side's color, since a mean would be a halo. */
function chooseCellColor(pixels: Uint8Array, offsets: number[]): Lab {
  const hasEdge = offsets.some(
    (offset) => measureDifference(pixels, offsets[0], offset) > EDGE_CONTRAST,
  );
  if (!hasEdge) return averagePixels(pixels, offsets);

  const groups = groupFlatColors(pixels, offsets);
  if (groups[0].members.length + groups[1].members.length < MIN_FLAT_SHARE * offsets.length) {
    return averagePixels(pixels, offsets);
  }
  const winner = groups.reduce((best, group) =>
    scoreGroup(pixels, group) > scoreGroup(pixels, best) ? group : best,
  );
  return averagePixels(pixels, winner.members);
}

/** For each cell along one axis, the pixel positions to sample. */
function spreadSamples(cellCount: number, length: number, sampleCount: number): number[][] {
  return Array.from({ length: cellCount }, (_cell, cell) =>
    Array.from({ length: sampleCount }, (_sample, sample) =>
      Math.floor(((cell + (sample + 0.5) / sampleCount) * length) / cellCount),
    ),
  );
}

function centerSamples(
  cellCount: number,
  length: number,
  start: number,
  pitch: number,
): number[][] {
  return Array.from({ length: cellCount }, (_cell, cell) => [
    Math.min(length - 1, Math.floor(start + (cell + 0.5) * pitch)),
  ]);
}

function sampleDetailedCell({ width, pixels }: RgbaImage, xs: number[], ys: number[]): Lab | null {
  const opaqueOffsets: number[] = [];
  for (let yIndex = 0; yIndex < ys.length; yIndex++) {
    for (let xIndex = 0; xIndex < xs.length; xIndex++) {
      const offset = (ys[yIndex] * width + xs[xIndex]) * 4;
      if (pixels[offset + 3] >= MIN_OPAQUE_ALPHA) opaqueOffsets.push(offset);
    }
  }
  return opaqueOffsets.length * 2 < xs.length * ys.length
    ? null
    : chooseCellColor(pixels, opaqueOffsets);
}

/**
 * Most cells are opaque and smooth, and get the mean of a checkerboard of their samples. Only one
 * that may hold an edge or transparency has all of its samples examined.
 */
function sampleCell(image: RgbaImage, xs: number[], ys: number[]): Lab | null {
  const { width, pixels } = image;
  const side = xs.length;
  const firstOffset = (ys[0] * width + xs[0]) * 4;
  const red = pixels[firstOffset];
  const green = pixels[firstOffset + 1];
  const blue = pixels[firstOffset + 2];
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let count = 0;
  for (let yIndex = 0; yIndex < side; yIndex++) {
    const rowStart = ys[yIndex] * width;
    for (let xIndex = yIndex % 2; xIndex < side; xIndex += 2) {
      const offset = (rowStart + xs[xIndex]) * 4;
      const deltaRed = pixels[offset] - red;
      const deltaGreen = pixels[offset + 1] - green;
      const deltaBlue = pixels[offset + 2] - blue;
      const square = deltaRed * deltaRed + deltaGreen * deltaGreen + deltaBlue * deltaBlue;
      if (square > MAX_SMOOTH_SQUARE || pixels[offset + 3] < MIN_OPAQUE_ALPHA) {
        return sampleDetailedCell(image, xs, ys);
      }
      redSum += deltaRed;
      greenSum += deltaGreen;
      blueSum += deltaBlue;
      count++;
    }
  }
  return convertRgbToLab(red + redSum / count, green + greenSum / count, blue + blueSum / count);
}

export function sampleCellColors(
  image: RgbaImage,
  { width, height }: GridSize,
  pixelArt?: PixelArtLattice,
): ColorGrid {
  const idealSide = Math.round(SAMPLES_ACROSS_PICTURE / Math.max(width, height));
  const sampleSide = Math.min(MAX_SAMPLE_SIDE, Math.max(MIN_SAMPLE_SIDE, idealSide));
  const columns = pixelArt
    ? centerSamples(width, image.width, pixelArt.left, pixelArt.pitch)
    : spreadSamples(width, image.width, sampleSide);
  const rows = pixelArt
    ? centerSamples(height, image.height, pixelArt.top, pixelArt.pitch)
    : spreadSamples(height, image.height, sampleSide);
  const colors: (Lab | null)[] = [];
  for (const ys of rows) for (const xs of columns) colors.push(sampleCell(image, xs, ys));
  return { width, height, colors };
}
