import { formatCount, formatNumber, formatSize } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { sumBeadCounts, type BeadCount } from "@/lib/pattern/countBeads";
import type { GridSize } from "@/lib/pattern/grid";

import { getLabelHex } from "./drawChart";
import { PRINT_COLORS, type Painter } from "./painter";

/** The sizes of one entry, in font sizes. */
const ENTRY_WIDTH = 8.5;
const ENTRY_HEIGHT = 2.3;
const SWATCH_WIDTH = 3.4;
const SWATCH_HEIGHT = 1.8;
const SWATCH_BORDER = 0.06;

export type LegendLayout = {
  columnCount: number;
  rowHeight: number;
  columnWidth: number;
  fontSize: number;
};

export function layOutLegend(width: number, fontSize: number): LegendLayout {
  const columnCount = Math.floor(width / (ENTRY_WIDTH * fontSize));
  return {
    columnCount,
    rowHeight: ENTRY_HEIGHT * fontSize,
    columnWidth: width / columnCount,
    fontSize,
  };
}

export function measureLegendHeight(layout: LegendLayout, entryCount: number): number {
  return Math.ceil(entryCount / layout.columnCount) * layout.rowHeight;
}

/** Draws a swatch with its code, and the bead count, for each color. */
export function drawLegend(
  painter: Painter,
  beadCounts: BeadCount[],
  layout: LegendLayout,
  left: number,
  top: number,
): void {
  const { columnCount, columnWidth, rowHeight, fontSize } = layout;
  const [width, height, border] = [SWATCH_WIDTH, SWATCH_HEIGHT, SWATCH_BORDER].map(
    (size) => size * fontSize,
  );
  beadCounts.forEach(({ colorIndex, count }, index) => {
    const color = PALETTE[colorIndex];
    const x = left + (index % columnCount) * columnWidth;
    const y = top + Math.floor(index / columnCount) * rowHeight;
    painter.fillRect({ x, y, width, height }, PRINT_COLORS.thinLine);
    painter.fillRect(
      { x: x + border, y: y + border, width: width - 2 * border, height: height - 2 * border },
      color.hex,
    );
    painter.drawText(color.code, x + width / 2, y + height / 2, {
      fontSize,
      hex: getLabelHex(color),
      align: "center",
    });
    painter.drawText(formatNumber(count), x + width + fontSize / 2, y + height / 2, {
      fontSize,
      hex: PRINT_COLORS.ink,
      align: "left",
    });
  });
}

/** The line under an export's title. */
export function describeChart(
  size: GridSize,
  beadCounts: BeadCount[],
  isMirrored: boolean,
): string {
  const facts = [
    formatSize(size),
    formatCount(sumBeadCounts(beadCounts), "bead"),
    formatCount(beadCounts.length, "MARD color"),
  ];
  return (isMirrored ? [...facts, "Mirrored"] : facts).join(" · ");
}
