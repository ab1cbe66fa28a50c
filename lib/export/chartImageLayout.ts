import { countBeads } from "@/lib/pattern/countBeads";
import type { Grid } from "@/lib/pattern/grid";

import { drawChart } from "./drawChart";
import { describeChart, drawLegend, layOutLegend, measureLegendHeight } from "./drawLegend";
import { PRINT_COLORS, type Painter, type Rect } from "./painter";

/** The cell area's long edge stays between these, in pixels: 20 px a cell at 200 × 200. */
const MIN_CHART_EDGE = 720;
const MAX_CHART_EDGE = 4000;
const PREFERRED_CELL_SIZE = 48;
/** Leaves a narrow pattern room for its title and legend, in pixels. */
const MIN_CONTENT_WIDTH = 900;
/** The legend's font size is this share of the content's width, and at least this many pixels. */
const FONT_SHARE = 1 / 90;
const MIN_FONT_SIZE = 20;

export type ChartImageLayout = {
  width: number;
  height: number;
  /** The name goes here, on one line of this height. */
  titleRect: Rect;
  /** The outer edges of the cells. */
  cellArea: Rect;
  /** Draws everything but the name. */
  draw(painter: Painter): void;
};

/** Lays out the PNG chart: title, summary, cells with rulers, then the legend. */
export function layOutChartImage(grid: Grid, isMirrored: boolean): ChartImageLayout {
  const beadCounts = countBeads(grid.cells);
  const longSide = Math.max(grid.width, grid.height);
  const chartEdge = Math.min(
    MAX_CHART_EDGE,
    Math.max(MIN_CHART_EDGE, longSide * PREFERRED_CELL_SIZE),
  );
  const cellSize = Math.floor(chartEdge / longSide);
  const contentWidth = Math.max(MIN_CONTENT_WIDTH, grid.width * cellSize);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(contentWidth * FONT_SHARE));
  const margin = 3 * fontSize;

  const titleRect = { x: margin, y: 2 * fontSize, width: contentWidth, height: 2.5 * fontSize };
  const summaryY = titleRect.y + titleRect.height + fontSize;
  const cellArea = {
    x: margin + Math.round((contentWidth - grid.width * cellSize) / 2),
    y: Math.round(summaryY + 2 * fontSize + cellSize),
    width: grid.width * cellSize,
    height: grid.height * cellSize,
  };
  const legend = layOutLegend(contentWidth, fontSize);
  // A gap of less than a cell could make a scan take the legend for one more row.
  const legendY = cellArea.y + cellArea.height + cellSize + fontSize;
  const width = contentWidth + 2 * margin;
  const height = Math.round(
    legendY + measureLegendHeight(legend, beadCounts.length) + 2 * fontSize,
  );

  function draw(painter: Painter): void {
    const region = { column: 0, row: 0, width: grid.width, height: grid.height };
    painter.fillRect({ x: 0, y: 0, width, height }, PRINT_COLORS.paper);
    painter.drawText(describeChart(grid, beadCounts, isMirrored), margin, summaryY, {
      fontSize,
      hex: PRINT_COLORS.mutedInk,
      align: "left",
    });
    drawChart(painter, grid, { region, x: cellArea.x, y: cellArea.y, cellSize }, 1);
    drawLegend(painter, beadCounts, legend, margin, legendY);
  }

  return { width, height, titleRect, cellArea, draw };
}
