import { EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";

import type { ChartStyle } from "./chartStyle";
import { describeBead, drawLines, drawRectangle } from "./drawCells";
import { drawText } from "./text";

/** Cells taken by one entry of the legend. */
const LEGEND_ENTRY_SIZE = { width: 3.7, height: 1.35 };

const SPARSE_RULER_INTERVAL = 5;
const RULER_FILLS = ["#dcdcdc", "#e6eefc", "#8f93dc", "#ffffff"];

/** Row and column numbers around a cell area whose top left is at the origin. */
export function drawRulers({ width, height }: GridSize, style: ChartStyle): string {
  const { cellSize: size, rulers, font } = style;
  if (rulers === "none") return "";
  const strips = [
    { left: 0, top: -1, columnCount: width, rowCount: 1 },
    { left: -1, top: 0, columnCount: 1, rowCount: height },
    { left: 0, top: height, columnCount: width, rowCount: 1 },
    { left: width, top: 0, columnCount: 1, rowCount: height },
  ].slice(0, style.hasRulersOnAllSides ? 4 : 2);
  const text = { font, height: size * style.labelHeight, color: "#333333", maxWidth: size * 0.85 };
  const drawStrip = ({ left, top, columnCount, rowCount }: (typeof strips)[number]) => {
    let svg = "";
    if (rulers === "cells") {
      const fill = RULER_FILLS[style.colorSeed % RULER_FILLS.length];
      const line = { interval: 1, color: style.lineColor ?? "none", width: 1 };
      svg += drawRectangle(0, 0, columnCount * size, rowCount * size, fill);
      svg += drawLines(columnCount, rowCount, size, line);
    }
    for (let index = 0; index < columnCount * rowCount; index++) {
      if (rulers === "sparse" && index > 0 && (index + 1) % SPARSE_RULER_INTERVAL !== 0) continue;
      const x = ((index % columnCount) + 0.5) * size;
      const y = (Math.floor(index / columnCount) + 0.5) * size;
      svg += drawText(String(index + 1), x, y, text);
    }
    return `<g transform="translate(${left * size} ${top * size})">${svg}</g>`;
  };
  return strips.map(drawStrip).join("");
}

/** A swatch and a count for each color, from the origin, with the size that they take in cells. */
export function drawLegend(grid: Grid, style: ChartStyle): GridSize & { svg: string } {
  if (style.legend === "none") return { width: 0, height: 0, svg: "" };
  const size = style.cellSize;
  const beads = [...new Set(grid.cells)].filter((cell) => cell !== EMPTY_CELL);
  const columnCount =
    style.legend === "below"
      ? Math.max(1, Math.floor(grid.width / LEGEND_ENTRY_SIZE.width))
      : Math.ceil((beads.length * LEGEND_ENTRY_SIZE.height) / grid.height);
  const entries = beads.map((bead, index) => {
    const { fill, label, labelColor } = describeBead(bead, style);
    const x = (index % columnCount) * LEGEND_ENTRY_SIZE.width * size;
    const y = Math.floor(index / columnCount) * LEGEND_ENTRY_SIZE.height * size;
    const text = { font: style.font, height: size * 0.4, color: labelColor };
    const count = String(grid.cells.filter((cell) => cell === bead).length);
    return (
      drawRectangle(x, y, size * 1.6, size * 1.1, fill, size * 0.2) +
      drawText(label, x + size * 0.8, y + size * 0.55, text) +
      drawText(count, x + size * 1.8, y + size * 0.55, { ...text, color: "#333", align: "left" })
    );
  });
  return {
    width: columnCount * LEGEND_ENTRY_SIZE.width,
    height: Math.ceil(beads.length / columnCount) * LEGEND_ENTRY_SIZE.height,
    svg: entries.join(""),
  };
}

export function drawWatermark(width: number, height: number, style: ChartStyle): string {
  const size = style.cellSize;
  const text = { font: style.font, height: size * 0.55, color: "#50505060" };
  let svg = "";
  for (let y = size * 3; y < height; y += size * 7.3) {
    for (let x = size * 3 + (y % (size * 4)); x < width; x += size * 11.7) {
      svg += `<g transform="rotate(-24 ${x} ${y})">${drawText("@bead_studio", x, y, text)}</g>`;
    }
  }
  return svg;
}

/** A status bar, a heading and a button, at the top and bottom of a page. */
export function drawScreenChrome(width: number, height: number, style: ChartStyle): string {
  const unit = width / 20;
  const text = { font: style.font, height: unit * 0.55, color: "#ffffff" };
  return (
    drawRectangle(0, 0, width, unit * 1.5, "#111111") +
    drawText("9:41", unit * 2, unit * 0.75, text) +
    drawText("Pattern details", width / 2, unit * 2.8, { ...text, color: "#111111" }) +
    drawRectangle(unit, height - unit * 3.5, width - unit * 2, unit * 2, "#2563c9", unit * 0.5) +
    drawText("Start building", width / 2, height - unit * 2.5, text)
  );
}
