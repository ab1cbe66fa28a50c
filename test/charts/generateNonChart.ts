import sharp from "sharp";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import { openImage, readPixels } from "./chart";
import { drawRectangle } from "./drawCells";
import { createRandom, type Random } from "./random";
import { drawText, FONT_NAMES } from "./text";

export const NON_CHART_KINDS = [
  "blank",
  "gradient",
  "noise",
  "clouds",
  "shapes",
  "stripes",
  "text",
] as const;

type NonChartKind = (typeof NON_CHART_KINDS)[number];

const WIDTH = 900;
const HEIGHT = 700;
const WORDS = "the beads melt under a warm iron and every row keeps its own color 12 340".split(
  " ",
);

function pickColor(random: Random): string {
  return `hsl(${random.getInteger(0, 359)},60%,${random.getInteger(20, 85)}%)`;
}

function generateNoise(width: number, height: number, random: Random): RgbaImage {
  const pixels = Uint8Array.from({ length: width * height * 4 }, (_, offset) =>
    offset % 4 === 3 ? 255 : random.getInteger(0, 255),
  );
  return { width, height, pixels };
}

function drawShapes(random: Random): string {
  return Array.from({ length: 120 }, () => {
    const [x, y] = [random.getFloat(-50, WIDTH), random.getFloat(-50, HEIGHT)];
    const [width, height] = [random.getFloat(10, 200), random.getFloat(10, 200)];
    return drawRectangle(x, y, width, height, pickColor(random), random.pickItem([0, 100]));
  }).join("");
}

function drawStripes(random: Random): string {
  const spacing = random.getFloat(15, 50);
  return Array.from({ length: HEIGHT / spacing }, (_, index) =>
    drawRectangle(0, index * spacing, WIDTH, spacing / 4, "#4060a0"),
  ).join("");
}

function drawParagraphs(random: Random): string {
  const height = random.getFloat(9, 20);
  const font = random.pickItem(FONT_NAMES);
  return Array.from({ length: HEIGHT / (height * 2) }, (_, index) => {
    const line = Array.from({ length: 30 }, () => random.pickItem(WORDS)).join(" ");
    return drawText(line, 20, (index + 1) * height * 2, {
      font,
      height,
      color: "#222222",
      align: "left",
    });
  }).join("");
}

/** A JPEG picture without a grid, in which recognition is expected to find none. */
export async function generateNonChart(kind: NonChartKind, seed: number): Promise<RgbaImage> {
  const random = createRandom(seed);
  const openSvg = (content: string) =>
    sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        ${drawRectangle(0, 0, WIDTH, HEIGHT, "#ffffff")}${content}</svg>`),
    );
  const pipelines = {
    blank: () => openSvg(""),
    gradient: () =>
      openSvg(`<linearGradient id="fill" y2="1"><stop stop-color="${pickColor(random)}"/>
        <stop offset="1" stop-color="${pickColor(random)}"/></linearGradient>
        ${drawRectangle(0, 0, WIDTH, HEIGHT, "url(#fill)")}`),
    noise: () => openImage(generateNoise(WIDTH, HEIGHT, random)),
    clouds: () =>
      openImage(generateNoise(24, 18, random))
        .resize(WIDTH, HEIGHT)
        .blur(12),
    shapes: () => openSvg(drawShapes(random)),
    stripes: () => openSvg(drawStripes(random)),
    text: () => openSvg(drawParagraphs(random)),
  };
  const quality = random.getInteger(50, 90);
  return readPixels(sharp(await pipelines[kind]().jpeg({ quality }).toBuffer()));
}
