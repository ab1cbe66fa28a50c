import { countBeads, type BeadCount } from "@/lib/pattern/countBeads";
import type { Grid } from "@/lib/pattern/grid";
import { cropGrid } from "@/lib/pattern/transformGrid";

import { drawCells, drawChart } from "./drawChart";
import { describeChart, drawLegend, layOutLegend, measureLegendHeight } from "./drawLegend";
import { PRINT_COLORS, type Painter } from "./painter";
import {
  PAGE_MARGINS,
  PAPER_SIZES,
  planPdfPages,
  POINTS_PER_MILLIMETER,
  type ChartPage,
  type PdfOptions,
  type PdfPlan,
} from "./planPdfPages";

/** All in points. */
const CAPTION_STYLE = { fontSize: 9, hex: PRINT_COLORS.mutedInk, align: "left" } as const;
const CAPTION_Y = 68;
const FOOTER_HEIGHT = 36;
const LEGEND_FONT_SIZE = 8;
const LEGEND_GAP = 18;
const LINE_THICKNESS = 0.4;
const TAG_SIZE = { width: 15, height: 12 };
const MIN_OVERVIEW_HEIGHT = 260;
const MAX_OVERVIEW_CELL_SIZE = 16;

const SCALE_RULER_LENGTH_MM = 100;

/** Draws everything on a page but the pattern's name. */
export type PageDrawer = (painter: Painter) => void;

function describeChartPage(
  { region, boardNumber, partNumber, partCount }: ChartPage,
  boardCount: number,
  isMirrored: boolean,
): string {
  return [
    `Board ${boardNumber} of ${boardCount}${partCount > 1 ? `, part ${partNumber} of ${partCount}` : ""}`,
    `Columns ${region.column + 1}–${region.column + region.width}`,
    `Rows ${region.row + 1}–${region.row + region.height}`,
    ...(isMirrored ? ["Mirrored"] : []),
  ].join(" · ");
}

function drawScaleRuler(painter: Painter, y: number, pitchMm: number): void {
  const width = SCALE_RULER_LENGTH_MM * POINTS_PER_MILLIMETER;
  const x = PAGE_MARGINS.left;
  painter.fillRect({ x, y, width, height: LINE_THICKNESS }, PRINT_COLORS.ink);
  for (let millimeters = 0; millimeters <= SCALE_RULER_LENGTH_MM; millimeters++) {
    const height = millimeters % 10 === 0 ? 9 : millimeters % 5 === 0 ? 6 : 3;
    const tickX = x + millimeters * POINTS_PER_MILLIMETER - LINE_THICKNESS / 2;
    painter.fillRect({ x: tickX, y: y - height, width: LINE_THICKNESS, height }, PRINT_COLORS.ink);
  }
  const instruction = `Print at 100%. This ruler must measure ${SCALE_RULER_LENGTH_MM} mm. Pegs are ${pitchMm} mm apart.`;
  painter.drawText(instruction, x, y + 12, CAPTION_STYLE);
}

/** Draws the whole pattern, with each chart page's area outlined and numbered. */
function drawOverview(
  painter: Painter,
  grid: Grid,
  plan: PdfPlan,
  firstPageNumber: number,
  cellSize: number,
): void {
  const { left, top } = PAGE_MARGINS;
  const wholeGrid = { column: 0, row: 0, width: grid.width, height: grid.height };
  // A tint tells white beads from empty cells.
  painter.fillRect(
    { x: left, y: top, width: grid.width * cellSize, height: grid.height * cellSize },
    PRINT_COLORS.emptyTint,
  );
  drawCells(painter, grid, { region: wholeGrid, x: left, y: top, cellSize });
  if (plan.chartPages.length === 1) return;

  plan.chartPages.forEach(({ region }, index) => {
    const [x, y] = [left + region.column * cellSize, top + region.row * cellSize];
    const [width, height] = [region.width * cellSize, region.height * cellSize];
    for (const edgeX of [x, x + width])
      painter.fillRect({ x: edgeX - 0.5, y, width: 1, height }, PRINT_COLORS.ink);
    for (const edgeY of [y, y + height])
      painter.fillRect({ x, y: edgeY - 0.5, width, height: 1 }, PRINT_COLORS.ink);
    // The tag of a narrow last column moves left, to stay inside the overview.
    const tagX = Math.max(left, Math.min(x, left + grid.width * cellSize - TAG_SIZE.width));
    painter.fillRect({ x: tagX, y, ...TAG_SIZE }, PRINT_COLORS.ink);
    painter.drawText(
      String(firstPageNumber + index),
      tagX + TAG_SIZE.width / 2,
      y + TAG_SIZE.height / 2,
      {
        fontSize: 8,
        hex: PRINT_COLORS.paper,
        align: "center",
      },
    );
  });
}

/** The overview with the legend, a second legend page if needed, then the numbered chart pages. */
export function layOutPdf(grid: Grid, options: PdfOptions): PageDrawer[] {
  const { left, right, top, bottom } = PAGE_MARGINS;
  const paper = PAPER_SIZES[options.paper];
  const [areaWidth, areaHeight] = [paper.width - left - right, paper.height - top - bottom];
  const plan = planPdfPages(grid, options);
  const beadCounts = countBeads(grid.cells);
  const legend = layOutLegend(areaWidth, LEGEND_FONT_SIZE);

  function fitsLegend(counts: BeadCount[], usedHeight: number): boolean {
    return usedHeight + LEGEND_GAP + measureLegendHeight(legend, counts.length) <= areaHeight;
  }

  const firstPageRowCount = Math.floor(
    (areaHeight - MIN_OVERVIEW_HEIGHT - LEGEND_GAP) / legend.rowHeight,
  );
  const firstPageCounts = beadCounts.slice(0, firstPageRowCount * legend.columnCount);
  const overflowCounts = beadCounts.slice(firstPageCounts.length);
  const overviewHeight =
    areaHeight - LEGEND_GAP - measureLegendHeight(legend, firstPageCounts.length);
  const overviewCellSize = Math.min(
    MAX_OVERVIEW_CELL_SIZE,
    areaWidth / grid.width,
    overviewHeight / grid.height,
  );

  const drawOverviewPage: PageDrawer = (painter) => {
    painter.drawText(
      describeChart(grid, beadCounts, options.isMirrored),
      left,
      CAPTION_Y,
      CAPTION_STYLE,
    );
    drawOverview(painter, grid, plan, introPages.length + 1, overviewCellSize);
    drawLegend(
      painter,
      firstPageCounts,
      legend,
      left,
      top + grid.height * overviewCellSize + LEGEND_GAP,
    );
  };
  const drawOverflowPage: PageDrawer = (painter) => {
    painter.drawText("Colors, continued", left, CAPTION_Y, CAPTION_STYLE);
    drawLegend(painter, overflowCounts, legend, left, top);
  };
  const introPages =
    overflowCounts.length > 0 ? [drawOverviewPage, drawOverflowPage] : [drawOverviewPage];

  const chartPages = plan.chartPages.map((page): PageDrawer => (painter) => {
    painter.drawText(
      describeChartPage(page, plan.boardCount, options.isMirrored),
      left,
      CAPTION_Y,
      CAPTION_STYLE,
    );
    drawChart(
      painter,
      grid,
      { region: page.region, x: left, y: top, cellSize: plan.cellSize },
      LINE_THICKNESS,
    );
    const pageCounts = countBeads(cropGrid(grid, page.region).cells);
    const chartHeight = page.region.height * plan.cellSize;
    if (fitsLegend(pageCounts, chartHeight))
      drawLegend(painter, pageCounts, legend, left, top + chartHeight + LEGEND_GAP);
    if (options.pitchMm !== undefined)
      drawScaleRuler(painter, paper.height - FOOTER_HEIGHT - 12, options.pitchMm);
  });

  return [...introPages, ...chartPages].map((drawPage, index, pages) => (painter) => {
    drawPage(painter);
    painter.drawText(
      `Page ${index + 1} of ${pages.length}`,
      paper.width - right,
      paper.height - FOOTER_HEIGHT,
      { ...CAPTION_STYLE, align: "right" },
    );
  });
}
