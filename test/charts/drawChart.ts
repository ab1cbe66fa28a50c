import sharp from "sharp";

import { createRectangleCorners } from "@/lib/image/homography";
import type { Grid } from "@/lib/pattern/grid";

import { type Chart, readPixels } from "./chart";
import { type ChartStyle, CLEAN_STYLE } from "./chartStyle";
import { drawCells, drawRectangle } from "./drawCells";
import { drawLegend, drawRulers, drawScreenChrome, drawWatermark } from "./drawDecorations";
import { drawText } from "./text";

/** Cells. */
const TITLE_HEIGHT = 1.8;
const LEGEND_GAP = 0.45;

/** The page above and below the chart in a screenshot, as a share of the page's width. */
const CHROME_TOP_SHARE = 0.25;
const CHROME_BOTTOM_SHARE = 0.55;

/** Draws `grid` as a chart tool would export it. Without `overrides`, the chart is a clean one. */
export async function drawChart(grid: Grid, overrides: Partial<ChartStyle> = {}): Promise<Chart> {
  const style = { ...CLEAN_STYLE, ...overrides };
  const toPixels = (cellCount: number) => Math.round(cellCount * style.cellSize);
  const legend = drawLegend(grid, style);
  const nearRuler = style.rulers === "none" ? 0 : 1;
  const farRuler = style.hasRulersOnAllSides ? nearRuler : 0;
  const legendLeft = style.legend === "right" ? grid.width + farRuler + LEGEND_GAP : 0;
  const legendTop = style.legend === "below" ? grid.height + farRuler + LEGEND_GAP : 0;
  const contentWidth = Math.max(grid.width + farRuler, legendLeft + legend.width);
  const contentHeight = Math.max(grid.height + farRuler, legendTop + legend.height);

  const left = toPixels(style.margin + nearRuler);
  const width = left + toPixels(contentWidth + style.margin);
  const chromeWidth = style.hasScreenChrome ? width : 0;
  const titleHeight = style.hasTitle ? TITLE_HEIGHT : 0;
  const top = left + toPixels(titleHeight) + Math.round(chromeWidth * CHROME_TOP_SHARE);
  const height =
    top + toPixels(contentHeight + style.margin) + Math.round(chromeWidth * CHROME_BOTTOM_SHARE);

  const title = drawText(
    `My pattern ${grid.width} x ${grid.height}`,
    0,
    -toPixels(nearRuler + TITLE_HEIGHT / 2),
    { font: style.font, height: toPixels(0.8), color: "#444444", align: "left" },
  );
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">`,
    drawRectangle(0, 0, width, height, style.pageColor),
    `<g transform="translate(${left} ${top})">`,
    drawRulers(grid, style),
    drawCells(grid, style),
    style.hasTitle ? title : "",
    `<g transform="translate(${toPixels(legendLeft)} ${toPixels(legendTop)})">${legend.svg}</g>`,
    "</g>",
    style.hasWatermark ? drawWatermark(width, height, style) : "",
    style.hasScreenChrome ? drawScreenChrome(width, height, style) : "",
    "</svg>",
  ].join("");
  return {
    image: await readPixels(sharp(Buffer.from(svg))),
    grid,
    corners: createRectangleCorners(toPixels(grid.width), toPixels(grid.height), left, top),
  };
}
