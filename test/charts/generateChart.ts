import { OPAQUE_STANDARD_COLORS } from "@/lib/palette/palette";
import type { GridSize } from "@/lib/pattern/grid";

import { type Chart, compressChart, scaleChart } from "./chart";
import { type ChartStyle, pickChartStyle } from "./chartStyle";
import { drawChart } from "./drawChart";
import { generatePattern } from "./generatePattern";
import { createRandom } from "./random";

export type ChartOptions = {
  size?: GridSize;
  style?: Partial<ChartStyle>;
  /** The factor that the export is resampled by. */
  scale?: number;
  /** From 1 to 100, or null for a lossless image. */
  jpegQuality?: number | null;
};

/** Pixels. Tools draw a large grid with smaller cells to stay near this size. */
const MAX_GRID_EDGE = 2400;

/** Without a label, nobody can tell a near-white bead from an empty cell, so none is drawn. */
const NON_WHITE_COLORS = OPAQUE_STANDARD_COLORS.filter(
  ({ lab }) => lab.l < 88 || Math.hypot(lab.a, lab.b) > 8,
);

/** A random pattern as a random tool exports it. `seed` picks whatever `options` leaves open. */
export async function generateChart(
  seed: number,
  options: ChartOptions = {},
): Promise<Chart & { style: ChartStyle }> {
  const random = createRandom(seed);
  const width = random.getBoolean(0.8) ? random.getInteger(12, 58) : random.getInteger(59, 104);
  const height = Math.min(104, Math.round(width * random.getFloat(0.65, 1.4)));
  const randomScale = random.getBoolean(0.5) ? random.getFloat(0.8, 1.1) : 1;
  const randomQuality = random.getBoolean(0.65) ? random.getInteger(60, 95) : null;
  const { size = { width, height }, scale = randomScale, jpegQuality = randomQuality } = options;

  const randomStyle = pickChartStyle(random);
  const maxCellSize = Math.floor(MAX_GRID_EDGE / Math.max(size.width, size.height));
  const cellSize = Math.min(randomStyle.cellSize, maxCellSize);
  const style = { ...randomStyle, cellSize, ...options.style };
  const hasCodes = style.labels === "plain" || style.labels === "padded";
  const palette = hasCodes ? OPAQUE_STANDARD_COLORS : NON_WHITE_COLORS;

  let chart = await drawChart(generatePattern(size, palette, random), style);
  if (scale !== 1) chart = await scaleChart(chart, scale);
  if (jpegQuality !== null) chart = await compressChart(chart, jpegQuality);
  return { ...chart, style };
}
