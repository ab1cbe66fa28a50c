import sharp, { type Sharp } from "sharp";

import { measureSides } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { Grid, GridSize } from "@/lib/pattern/grid";

import { createRandom } from "./random";

/** A drawn chart with the result that recognition is expected to give. */
export type Chart = { image: RgbaImage; grid: Grid; corners: Corners };

/** Cells. How far a finger misses a corner on each axis. */
const MAX_JITTER = 0.4;

/** Opens pixels in sharp, for example to encode them: `openImage(image).png().toBuffer()`. */
export function openImage({ width, height, pixels }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export async function readPixels(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, pixels };
}

/** Saves the chart as a JPEG of `quality` (1 to 100) and opens it again. */
export async function compressChart(chart: Chart, quality: number): Promise<Chart> {
  const bytes = await openImage(chart.image).jpeg({ quality }).toBuffer();
  return { ...chart, image: await readPixels(sharp(bytes)) };
}

/** Resamples the chart, as a social network does, so that cells span no whole number of pixels. */
export async function scaleChart(chart: Chart, scale: number): Promise<Chart> {
  const width = Math.round(chart.image.width * scale);
  const height = Math.round(chart.image.height * scale);
  const image = await readPixels(openImage(chart.image).resize(width, height, { fit: "fill" }));
  const corners = chart.corners.map(({ x, y }) => ({
    x: (x * width) / chart.image.width,
    y: (y * height) / chart.image.height,
  })) as Corners;
  return { ...chart, image, corners };
}

/** Turns the image clockwise. `grid` stays upright, and `corners` start at the image's top left. */
export async function rotateChart(chart: Chart, quarterTurnCount: number): Promise<Chart> {
  if (quarterTurnCount === 0) return chart;
  const image = await readPixels(openImage(chart.image).rotate(90));
  const [topLeft, topRight, bottomRight, bottomLeft] = chart.corners.map(({ x, y }) => ({
    x: chart.image.height - y,
    y: x,
  }));
  const corners: Corners = [bottomLeft, topLeft, topRight, bottomRight];
  return rotateChart({ ...chart, image, corners }, quarterTurnCount - 1);
}

/** Moves each coordinate of `corners` by a seeded amount, as a finger would. */
export function jitterCorners(corners: Corners, size: GridSize, seed: number): Corners {
  const random = createRandom(seed);
  const sides = measureSides(corners);
  const limit = (MAX_JITTER * (sides.width + sides.height)) / (size.width + size.height);
  return corners.map(({ x, y }) => ({
    x: x + random.getFloat(-limit, limit),
    y: y + random.getFloat(-limit, limit),
  })) as Corners;
}
