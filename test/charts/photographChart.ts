import {
  computeRectangleHomography,
  createRectangleCorners,
  invertHomography,
  projectPoint,
} from "@/lib/image/homography";
import type { Corners, ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { type Chart, compressChart, openImage, readPixels } from "./chart";
import { createRandom, type Random } from "./random";

export type PhotoOptions = {
  /** Photo pixels for each chart pixel. */
  scale: number;
  rotationDegrees: number;
  /** How far each page corner moves at most, as a share of the page's short side. */
  perspective: number;
  /** How far the middle of the page bows out of line, as a share of the page's height. */
  curl: number;
  /** The share of light that a shadow with a soft edge takes. */
  shadow: number;
  /** The share of light that the bands of a photographed screen take. */
  moire: number;
  /** From 0 for white light to 1 for a warm lamp. */
  warmth: number;
  /** The share of the colors' saturation that is left. */
  saturation: number;
  /** Pixels, from 0.3. */
  blurSigma: number;
  /** The most that sensor noise adds to a channel, from 0 to 255. */
  noise: number;
};

const TABLE_COLOR = [128, 92, 58];

/** The table around the page, as a share of the page's long side. */
const TABLE_MARGIN_SHARE = 0.06;

const PHOTO_JPEG_QUALITY = 88;

/** A prime, so that the repeated noise does not line up with rows. */
const NOISE_LENGTH = 65_521;

function pickPhotoOptions({ getBoolean, getFloat }: Random): PhotoOptions {
  return {
    scale: getFloat(1.2, 1.8),
    rotationDegrees: getFloat(-10, 10),
    perspective: getFloat(0.01, 0.07),
    curl: getBoolean(0.5) ? getFloat(-0.012, 0.012) : 0,
    shadow: getBoolean(0.5) ? getFloat(0.1, 0.35) : 0,
    moire: getBoolean(0.25) ? getFloat(0.04, 0.12) : 0,
    warmth: getFloat(0, 1),
    saturation: getFloat(0.75, 1),
    blurSigma: getFloat(0.5, 1.2),
    noise: getFloat(2, 8),
  };
}

function placePage(page: RgbaImage, options: PhotoOptions, random: Random) {
  const angle = (options.rotationDegrees * Math.PI) / 180;
  const shift = options.perspective * Math.min(page.width, page.height);
  const turned = createRectangleCorners(page.width, page.height).map((corner) => {
    const x = (corner.x + random.getFloat(-shift, shift)) * options.scale;
    const y = (corner.y + random.getFloat(-shift, shift)) * options.scale;
    return {
      x: x * Math.cos(angle) - y * Math.sin(angle),
      y: x * Math.sin(angle) + y * Math.cos(angle),
    };
  });
  const margin = TABLE_MARGIN_SHARE * options.scale * Math.max(page.width, page.height);
  const left = Math.min(...turned.map(({ x }) => x)) - margin;
  const top = Math.min(...turned.map(({ y }) => y)) - margin;
  const corners = turned.map(({ x, y }) => ({ x: x - left, y: y - top })) as Corners;
  return {
    toPhoto: computeRectangleHomography(page.width, page.height, corners),
    width: Math.ceil(Math.max(...corners.map(({ x }) => x)) + margin),
    height: Math.ceil(Math.max(...corners.map(({ y }) => y)) + margin),
  };
}

/** Writes the bilinear color at a point of the page into `color`, or the table's beside it. */
function samplePage({ width, height, pixels }: RgbaImage, x: number, y: number, color: number[]) {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  const isOnPage = left >= 0 && top >= 0 && left < width - 1 && top < height - 1;
  const shareX = x - 0.5 - left;
  const shareY = y - 0.5 - top;
  for (let channel = 0; channel < 3; channel++) {
    const upper = (top * width + left) * 4 + channel;
    const lower = upper + width * 4;
    color[channel] = isOnPage
      ? (pixels[upper] * (1 - shareX) + pixels[upper + 4] * shareX) * (1 - shareY) +
        (pixels[lower] * (1 - shareX) + pixels[lower + 4] * shareX) * shareY
      : TABLE_COLOR[channel];
  }
}

/** The brightness from 0 to 1 at each point of a photo: a gradient, a shadow and moiré bands. */
function createLighting(width: number, height: number, options: PhotoOptions, random: Random) {
  const [slopeX, slopeY] = [random.getFloat(-0.2, 0.2), random.getFloat(-0.2, 0.2)];
  const shadowAngle = random.getFloat(0, 2 * Math.PI);
  const [shadowX, shadowY] = [Math.cos(shadowAngle), Math.sin(shadowAngle)];
  const [bandX, bandY] = [random.getFloat(0.05, 0.4), random.getFloat(-0.2, 0.2)];
  return (x: number, y: number) => {
    const centeredX = x / width - 0.5;
    const centeredY = y / height - 0.5;
    const shadowDepth = (centeredX * shadowX + centeredY * shadowY - 0.1) * 10;
    const band = options.moire && Math.sin(x * bandX + y * bandY + 40 * centeredX * centeredY);
    return (
      (0.82 + slopeX * centeredX + slopeY * centeredY) *
      (1 - options.shadow * Math.max(0, Math.min(1, shadowDepth))) *
      (1 - (options.moire * (1 + band)) / 2)
    );
  };
}

/** Simulates a photo of `chart` on a table. `seed` picks whatever `overrides` leaves open. */
export async function photographChart(
  chart: Chart,
  seed: number,
  overrides: Partial<PhotoOptions> = {},
): Promise<Chart> {
  const random = createRandom(seed);
  const options = { ...pickPhotoOptions(random), ...overrides };
  const page = chart.image;
  const { toPhoto, width, height } = placePage(page, options, random);
  const toPage = invertHomography(toPhoto);
  const getBow = (x: number) => options.curl * page.height * (1 - ((2 * x) / page.width - 1) ** 2);
  const getBrightness = createLighting(width, height, options, random);
  const gains = [1, 1 - 0.08 * options.warmth, 1 - 0.22 * options.warmth];

  const pixels = new Uint8Array(width * height * 4).fill(255);
  const color = [0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = projectPoint(toPage, x + 0.5, y + 0.5);
      samplePage(page, point.x, point.y - getBow(point.x), color);
      const gray = (color[0] + color[1] + color[2]) / 3;
      const brightness = getBrightness(x, y);
      for (let channel = 0; channel < 3; channel++) {
        const value = gray + (color[channel] - gray) * options.saturation;
        pixels[(y * width + x) * 4 + channel] = Math.min(255, value * brightness * gains[channel]);
      }
    }
  }

  const image = await readPixels(openImage({ width, height, pixels }).blur(options.blurSigma));
  const noise = Array.from({ length: NOISE_LENGTH }, () => random.getFloat(-1, 1) * options.noise);
  const channels = new Uint8ClampedArray(image.pixels.buffer, image.pixels.byteOffset);
  for (let offset = 0; offset < image.pixels.length; offset++) {
    if (offset % 4 !== 3) channels[offset] += noise[offset % NOISE_LENGTH];
  }
  const placeCorner = ({ x, y }: ImagePoint) => projectPoint(toPhoto, x, y + getBow(x));
  const corners = chart.corners.map(placeCorner) as Corners;
  return compressChart({ image, grid: chart.grid, corners }, PHOTO_JPEG_QUALITY);
}
