import sharp from "sharp";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

import { readPixels } from "./charts/chart";

export function decodePicture(input: Buffer | string): Promise<RgbaImage> {
  return readPixels(sharp(input));
}

function drawSvg(edge: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${edge}" height="${edge}" viewBox="0 0 100 100">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A face in A8, H2 and F2 with smoothed H7 outlines, as a PNG. */
export function drawCartoon(background = "#ffffff", edge = 600): Promise<Buffer> {
  return drawSvg(
    edge,
    `<rect width="100" height="100" fill="${background}"/>
    <g stroke="#000" stroke-width="2.4">
      <circle cx="50" cy="50" r="42" fill="#FFDA45"/>
      <circle cx="35" cy="38" r="11" fill="#fff"/><circle cx="65" cy="38" r="11" fill="#fff"/>
      <circle cx="37" cy="39" r="3"/><circle cx="63" cy="39" r="3"/>
      <path d="M30 60 h40 a20 19 0 0 1 -40 0z" fill="#FC3D46"/>
    </g>`,
  );
}

/** Seeded clouds of color with fine texture, in place of a photo, as a PNG. */
export function drawPhotoTexture(seed: number, edge = 600): Promise<Buffer> {
  return drawSvg(
    edge,
    `<filter id="noise" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.025" numOctaves="6" seed="${seed}"/>
      <feColorMatrix values="1.6 0.6 0 0 -0.55  0.6 1.2 0.3 0 -0.55  0.5 0.3 1.3 0 -0.6  0 0 0 0 1"/>
    </filter>
    <rect width="100" height="100" filter="url(#noise)"/>`,
  );
}

/** The grid as pixel art, enlarged by `scale`, with empty cells transparent, as a PNG. */
export function drawSprite({ width, height, cells }: Grid, scale: number): Promise<Buffer> {
  const channels = Array.from(cells).flatMap((cell) =>
    cell === EMPTY_CELL ? [0, 0, 0, 0] : [...Object.values(PALETTE[cell].rgb), 255],
  );
  return sharp(Buffer.from(channels), { raw: { width, height, channels: 4 } })
    .resize(Math.round(width * scale), Math.round(height * scale), {
      kernel: "nearest",
      fit: "fill",
    })
    .png()
    .toBuffer();
}
