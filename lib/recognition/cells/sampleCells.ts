"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import type { LabelReader } from "../labels/labelReader";
import type { Lattice } from "../types";
import { createChartImage } from "./cellSampler";
import { correctLighting } from "./correctLighting";
import { orientChart, type OrientedChart } from "./orientChart";
import { sampleFills } from "./sampleFills";
import { type Inks, sampleInks } from "./sampleInks";
import { computeQuantile } from "./statistics";

export type CellSamples = GridSize & {
  /** Red, green and blue of each cell's fill, as under even, white light. */
  colors: Float32Array;
  inks: Inks;
  /** How much a flat fill varies, in luma levels: 0 on a lossless chart. */
  noise: number;
  isPhoto: boolean;
};

/** High, because flat areas stay clean even in a JPEG file that garbles the rest. */
const NOISE_QUANTILE = 0.9;

/** Reduces the image to a fill color and a label thumbnail for each cell. */
export function sampleCells(
  image: RgbaImage,
  lattice: Lattice,
  readLabel: LabelReader,
): { chart: OrientedChart; samples: CellSamples } {
  const chart = orientChart(image, lattice, readLabel);
  const chartImage = createChartImage(image, chart.lattice);
  const fills = sampleFills(chartImage, chart.layout);
  const inks = sampleInks(chartImage, chart.layout);
  const { colors, isPhoto } = correctLighting(chartImage, fills.colors, inks);
  const { width, height } = chart.lattice;
  const noise = computeQuantile(fills.spreads, NOISE_QUANTILE);
  return { chart, samples: { width, height, colors, inks, noise, isPhoto } };
}
