import type { CellPosition } from "@/lib/pattern/cellPosition";

import { type Chart, openImage, readPixels } from "./chart";

const BLOT = "M2 6L27 2 30 25 5 30Z";
const STROKES = `fill="none" stroke="#222222" stroke-width="3"`;

/** SVG content for a cell of 32 × 32 units. */
const STAINS = {
  scribbledBlot: `<path d="${BLOT}" fill="#7a6f8a"/><path d="M6 22L14 8 19 24 26 10" ${STROKES}/>`,
  blackBlot: `<path d="${BLOT}" fill="#000000"/>`,
  blueBlot: `<path d="${BLOT}" fill="#2040c0"/>`,
  coffee: `<circle cx="16" cy="16" r="15" fill="#6f4e37" opacity="0.85"/>`,
  scribble: `<path d="M5 20L10 10 14 22 18 9 22 22 27 11" ${STROKES}/>`,
  penCross: `<path d="M5 5L27 27M27 5L5 27" ${STROKES}/>`,
  inkSpot: `<ellipse cx="16" cy="16" rx="11" ry="7" fill="#222222"/>`,
  hiddenDigit: `<rect x="17" y="9" width="12" height="14" fill="#555555"/>`,
};

export type StainKind = keyof typeof STAINS;
export const STAIN_KINDS = Object.keys(STAINS) as StainKind[];

/** Covers the labels of `cells`. The chart must be upright, with cells of whole pixels. */
export async function stainChart(
  chart: Chart,
  cells: CellPosition[],
  kind: StainKind,
): Promise<Chart> {
  const [topLeft, topRight] = chart.corners;
  const cellSize = (topRight.x - topLeft.x) / chart.grid.width;
  const svg = `<svg width="${cellSize}" height="${cellSize}" viewBox="0 0 32 32">${STAINS[kind]}</svg>`;
  const overlays = cells.map(({ column, row }) => ({
    input: Buffer.from(svg),
    left: topLeft.x + column * cellSize,
    top: topLeft.y + row * cellSize,
  }));
  return { ...chart, image: await readPixels(openImage(chart.image).composite(overlays)) };
}
