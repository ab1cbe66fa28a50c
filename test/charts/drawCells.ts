import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

import type { ChartStyle } from "./chartStyle";
import { createRandom } from "./random";
import { drawText } from "./text";

/** A label is dark on a fill with a higher luma (0 to 255), and white on any other. */
const DARK_LABEL_LUMA = 140;

/** Cells between an off-center label and the cell's edge. */
const LABEL_INSET = 0.1;

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** How the tool of `style` prints one palette color. */
export function describeBead(
  paletteIndex: number,
  style: ChartStyle,
): { fill: string; labelColor: string; label: string } {
  const { rgb, code, series } = PALETTE[paletteIndex];
  const random = createRandom(style.colorSeed * PALETTE.length + paletteIndex);
  const sharedShift = random.getFloat(-0.5, 0.5);
  const [red, green, blue] = [rgb.red, rgb.green, rgb.blue].map((channel) => {
    const shift = (sharedShift + random.getFloat(-0.5, 0.5)) * style.colorDeviation;
    return Math.max(0, Math.min(255, Math.round(channel + shift)));
  });
  const labels = {
    plain: code,
    padded: series + code.slice(series.length).padStart(2, "0"),
    otherBrand: `H${random.getInteger(1, 99)}`,
    none: "",
  };
  const isLight = 0.299 * red + 0.587 * green + 0.114 * blue > DARK_LABEL_LUMA;
  return {
    fill: `rgb(${red},${green},${blue})`,
    labelColor: isLight ? "#1a1a1a" : "#ffffff",
    label: labels[style.labels],
  };
}

/** In cells from a cell's top left. */
function getLabelAnchor({ labelPosition, labelHeight }: ChartStyle) {
  const top = LABEL_INSET + labelHeight / 2;
  const anchors = {
    center: { x: 0.5, y: 0.5, align: "center" },
    topLeft: { x: LABEL_INSET, y: top, align: "left" },
    bottom: { x: 0.5, y: 1 - top, align: "center" },
    bottomRight: { x: 1 - LABEL_INSET, y: 1 - top, align: "right" },
  } as const;
  return anchors[labelPosition];
}

function drawBead(paletteIndex: number, style: ChartStyle): string {
  const size = style.cellSize;
  const { fill, labelColor, label } = describeBead(paletteIndex, style);
  const center = `cx="${size / 2}" cy="${size / 2}"`;
  const shapes = {
    square: drawRectangle(0, 0, size, size, fill),
    rounded: drawRectangle(size * 0.04, size * 0.04, size * 0.92, size * 0.92, fill, size * 0.2),
    round: `<circle ${center} r="${size * 0.47}" fill="${fill}" stroke="#0003"/>`,
    ring: `<circle ${center} r="${size * 0.35}" fill="#0006" stroke="${fill}" stroke-width="${size * 0.28}"/>`,
  };
  const { x, y, align } = getLabelAnchor(style);
  const text = drawText(label, size * x, size * y, {
    align,
    slant: style.labelSlant,
    font: style.font,
    height: size * style.labelHeight,
    color: labelColor,
    maxWidth: size * (style.cellShape === "square" ? 0.88 : 0.78),
  });
  return shapes[style.cellShape] + text;
}

function drawEmptyCell(isOdd: boolean, { cellSize: size, emptyCells }: ChartStyle): string {
  const background = drawRectangle(0, 0, size, size, "#ffffff");
  const drawCheckerboard = (count: number, color: string) =>
    Array.from({ length: count * count }, (_, index) => [index % count, Math.floor(index / count)])
      .filter(([column, row]) => (column + row) % 2 === 0)
      .map(([column, row]) => {
        const side = size / count;
        return drawRectangle(column * side, row * side, side, side, color);
      })
      .join("");
  const marks = {
    white: "",
    tinted: drawRectangle(0, 0, size, size, "#f3f3f0"),
    checkerboard: drawCheckerboard(2, "#e0e0e0"),
    fineCheckerboard: drawCheckerboard(4, "#ececec"),
    alternating: isOdd ? drawRectangle(0, 0, size, size, "#f1f1f1") : "",
    dot: `<circle cx="${size / 2}" cy="${size / 2}" r="${size * 0.09}" fill="#d0d0d0"/>`,
  };
  return background + marks[emptyCells];
}

/** Lines between the cells of an area whose top left is at the origin. */
export function drawLines(
  columnCount: number,
  rowCount: number,
  cellSize: number,
  line: { interval: number; color: string; width: number; isDashed?: boolean },
): string {
  // An odd width is centered on a pixel, as a tool that draws crisp lines does it.
  const offset = (line.width % 2) / 2;
  let outline = "";
  for (let column = 0; column <= columnCount; column += line.interval) {
    outline += `M${column * cellSize + offset} 0V${rowCount * cellSize}`;
  }
  for (let row = 0; row <= rowCount; row += line.interval) {
    outline += `M0 ${row * cellSize + offset}H${columnCount * cellSize}`;
  }
  const dashes = line.isDashed ? `stroke-dasharray="${cellSize / 4}"` : "";
  return `<path d="${outline}" stroke="${line.color}" stroke-width="${line.width}" ${dashes}/>`;
}

/** The SVG of the cell area, with its top left at the origin. */
export function drawCells({ width, height, cells }: Grid, style: ChartStyle): string {
  const { cellSize, lineColor, heavyLines } = style;
  const beads = [...new Set(cells)].filter((cell) => cell !== EMPTY_CELL);
  const parts = [
    "<defs>",
    ...[0, 1].map((parity) => `<g id="empty${parity}">${drawEmptyCell(parity === 1, style)}</g>`),
    ...beads.map((cell) => `<g id="bead${cell}">${drawBead(cell, style)}</g>`),
    "</defs>",
    drawRectangle(0, 0, width * cellSize, height * cellSize, "#ffffff"),
  ];
  cells.forEach((cell, index) => {
    const column = index % width;
    const row = Math.floor(index / width);
    const id = cell === EMPTY_CELL ? `empty${(column + row) % 2}` : `bead${cell}`;
    parts.push(`<use href="#${id}" x="${column * cellSize}" y="${row * cellSize}"/>`);
  });
  const lineWidth = Math.ceil(cellSize / 40);
  if (lineColor) {
    const line = { interval: 1, color: lineColor, width: lineWidth };
    parts.push(drawLines(width, height, cellSize, line));
  }
  if (heavyLines) {
    parts.push(drawLines(width, height, cellSize, { ...heavyLines, width: lineWidth + 1 }));
  }
  return parts.join("");
}
