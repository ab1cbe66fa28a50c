import { PALETTE, type PaletteColor } from "@/lib/palette/palette";
import type { CellRect } from "@/lib/pattern/cellPosition";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

import { PRINT_COLORS, type Painter, type TextStyle } from "./painter";

const HEAVY_LINE_INTERVAL = 5;
/** Font sizes as shares of a cell. A three-character code fills most of the cell's width. */
const CODE_FONT_SHARE = 0.4;
const RULER_FONT_SHARE = 0.42;
/** The CIELAB lightness below which white text has more contrast than ink. */
const MAX_DARK_LIGHTNESS = 52;

/** Where a part of the pattern is drawn: the top left corner of its cells, and their size. */
export type ChartPlacement = { region: CellRect; x: number; y: number; cellSize: number };

export function getLabelHex(color: PaletteColor): string {
  return color.lab.l < MAX_DARK_LIGHTNESS ? PRINT_COLORS.paper : PRINT_COLORS.ink;
}

/** Fills the cells, with one rectangle for each run of a color. */
export function drawCells(
  painter: Painter,
  grid: Grid,
  { region, x, y, cellSize }: ChartPlacement,
): void {
  for (let row = 0; row < region.height; row++) {
    const rowOffset = (region.row + row) * grid.width + region.column;
    for (let start = 0, end = 1; start < region.width; start = end++) {
      const cell = grid.cells[rowOffset + start];
      while (end < region.width && grid.cells[rowOffset + end] === cell) end++;
      if (cell === EMPTY_CELL) continue;
      const rect = {
        x: x + start * cellSize,
        y: y + row * cellSize,
        width: (end - start) * cellSize,
        height: cellSize,
      };
      painter.fillRect(rect, PALETTE[cell].hex);
    }
  }
}

function drawCodes(painter: Painter, grid: Grid, { region, x, y, cellSize }: ChartPlacement): void {
  const styles = PALETTE.map((color): TextStyle => ({
    fontSize: cellSize * CODE_FONT_SHARE,
    hex: getLabelHex(color),
    align: "center",
  }));
  for (let row = 0; row < region.height; row++) {
    for (let column = 0; column < region.width; column++) {
      const cell = grid.cells[(region.row + row) * grid.width + region.column + column];
      if (cell === EMPTY_CELL) continue;
      painter.drawText(
        PALETTE[cell].code,
        x + (column + 0.5) * cellSize,
        y + (row + 0.5) * cellSize,
        styles[cell],
      );
    }
  }
}

/** Draws the border and each line whose number in the whole pattern is a multiple of `interval`. */
function drawLines(
  painter: Painter,
  { region, x, y, cellSize }: ChartPlacement,
  interval: number,
  thickness: number,
  hex: string,
): void {
  const [left, top] = [x - thickness / 2, y - thickness / 2];
  const width = region.width * cellSize + thickness;
  const height = region.height * cellSize + thickness;
  for (let column = 0; column <= region.width; column++) {
    if (column % region.width !== 0 && (region.column + column) % interval !== 0) continue;
    painter.fillRect({ x: left + column * cellSize, y: top, width: thickness, height }, hex);
  }
  for (let row = 0; row <= region.height; row++) {
    if (row % region.height !== 0 && (region.row + row) % interval !== 0) continue;
    painter.fillRect({ x: left, y: top + row * cellSize, width, height: thickness }, hex);
  }
}

function drawRulers(painter: Painter, { region, x, y, cellSize }: ChartPlacement): void {
  const fontSize = cellSize * RULER_FONT_SHARE;
  const style = { fontSize, hex: PRINT_COLORS.mutedInk };
  for (let column = 0; column < region.width; column++) {
    const number = String(region.column + column + 1);
    painter.drawText(number, x + (column + 0.5) * cellSize, y - fontSize, {
      ...style,
      align: "center",
    });
  }
  for (let row = 0; row < region.height; row++) {
    const number = String(region.row + row + 1);
    painter.drawText(number, x - fontSize / 2, y + (row + 0.5) * cellSize, {
      ...style,
      align: "right",
    });
  }
}

/** Draws cells, lines and codes. The rulers take about one cell above and to the left. */
export function drawChart(
  painter: Painter,
  grid: Grid,
  placement: ChartPlacement,
  lineThickness: number,
): void {
  drawCells(painter, grid, placement);
  drawLines(painter, placement, 1, lineThickness, PRINT_COLORS.thinLine);
  drawLines(painter, placement, HEAVY_LINE_INTERVAL, 2 * lineThickness, PRINT_COLORS.heavyLine);
  drawCodes(painter, grid, placement);
  drawRulers(painter, placement);
}
