import type { Random } from "./random";
import { FONT_NAMES, type FontName } from "./text";

export type ChartStyle = {
  /** Pixels on a side of a cell. */
  cellSize: number;
  cellShape: "square" | "rounded" | "round" | "ring";
  /** "plain" is H2, "padded" is H02, and "otherBrand" is a code that contradicts the color. */
  labels: "plain" | "padded" | "otherBrand" | "none";
  font: FontName;
  /** The height of a label's capitals, as a share of the cell. */
  labelHeight: number;
  /** Degrees. 0 is upright, and italics lean by about 12. */
  labelSlant: number;
  labelPosition: "center" | "topLeft" | "bottom" | "bottomRight";
  /** The color of the line between cells, or null for none. */
  lineColor: string | null;
  heavyLines: { interval: number; color: string; isDashed: boolean } | null;
  /** "cells" are numbered cells on the lattice; "numbers" and "sparse" stand in the margin. */
  rulers: "cells" | "numbers" | "sparse" | "none";
  hasRulersOnAllSides: boolean;
  emptyCells: "white" | "tinted" | "checkerboard" | "fineCheckerboard" | "alternating" | "dot";
  legend: "below" | "right" | "none";
  hasTitle: boolean;
  hasWatermark: boolean;
  /** An app's bars and button around the chart, as in a screenshot. */
  hasScreenChrome: boolean;
  pageColor: string;
  /** Cells of blank page around everything. */
  margin: number;
  /** How far the tool's RGB table is from the bundled one: the most per channel, from 0 to 255. */
  colorDeviation: number;
  /** Seeds that RGB table. */
  colorSeed: number;
};

export const CLEAN_STYLE: ChartStyle = {
  cellSize: 28,
  cellShape: "square",
  labels: "plain",
  font: "interSemiBold",
  labelHeight: 0.32,
  labelSlant: 0,
  labelPosition: "center",
  lineColor: "#00000040",
  heavyLines: { interval: 5, color: "#555555", isDashed: false },
  rulers: "numbers",
  hasRulersOnAllSides: false,
  emptyCells: "white",
  legend: "below",
  hasTitle: false,
  hasWatermark: false,
  hasScreenChrome: false,
  pageColor: "#ffffff",
  margin: 1,
  colorDeviation: 0,
  colorSeed: 0,
};

/** Pixels. Tools print no smaller capitals. */
const MIN_LABEL_HEIGHT = 5;

/** The look of one imaginary chart tool. An item that is listed twice is twice as frequent. */
export function pickChartStyle({ getBoolean, getFloat, getInteger, pickItem }: Random): ChartStyle {
  const cellSize = getBoolean(0.75) ? getInteger(18, 30) : getInteger(31, 56);
  const hasLines = getBoolean(0.85);
  const heavyLines = {
    interval: pickItem([5, 5, 10]),
    color: pickItem(["#000000", "#555555", "#e02020", "#f0a030", "#3050c0"]),
    isDashed: getBoolean(0.2),
  };
  const lineColors = ["#00000018", "#00000040", "#dddddd", "#aaaaaa", "#333333", "#ffffff90"];
  return {
    cellSize,
    cellShape: getBoolean(0.78) ? "square" : pickItem(["rounded", "round", "round"]),
    labels: pickItem(["plain", "plain", "padded"]),
    font: pickItem(FONT_NAMES),
    labelHeight: Math.max(getFloat(0.24, 0.42), MIN_LABEL_HEIGHT / cellSize),
    labelSlant: 0,
    labelPosition: "center",
    lineColor: hasLines ? pickItem(lineColors) : null,
    heavyLines: hasLines && getBoolean(0.7) ? heavyLines : null,
    rulers: pickItem(["cells", "cells", "numbers", "sparse", "none"]),
    hasRulersOnAllSides: getBoolean(0.5),
    emptyCells: getBoolean(0.45)
      ? "white"
      : pickItem(["tinted", "checkerboard", "fineCheckerboard", "alternating", "dot"]),
    legend: pickItem(["below", "below", "right", "none"]),
    hasTitle: getBoolean(0.6),
    hasWatermark: getBoolean(0.25),
    hasScreenChrome: getBoolean(0.15),
    pageColor: pickItem(["#ffffff", "#ffffff", "#ffffff", "#faf7f0", "#e4f0fb"]),
    margin: getBoolean(0.2) ? 0 : getFloat(0.3, 3),
    colorDeviation: pickItem([0, 8, 16, 28]),
    colorSeed: getInteger(0, 1_000_000),
  };
}
