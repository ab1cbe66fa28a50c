"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import type { LabelReader } from "../labels/labelReader";
import type { Lattice } from "../types";
import { computeLuma, createChartImage } from "./cellSampler";
import { correctLighting } from "./correctLighting";
import { orientChart, type OrientedChart } from "./orientChart";
import { type Fills, sampleFills } from "./sampleFills";
import { type Inks, sampleInks } from "./sampleInks";
import { computeQuantile } from "./statistics";

export type CellSamples = GridSize & {
  /** Red, green and blue of each cell's fill, as under even, white light. */
  colors: Float32Array;
  spreads: Fills["spreads"];
  inks: Inks;
  /** How much a flat fill varies, in luma levels: 0 on a lossless chart. */
  noise: number;
  isPhoto: boolean;
};

/** High, because flat areas stay clean even in a JPEG file that garbles the rest. */
const NOISE_QUANTILE = 0.9;

/** Luma above which a cell may be empty, and its spread a checkerboard's. */
const MAX_NOISE_PROBE_LUMA = 205;
const MIN_NOISE_PROBE_COUNT = 20;

function estimateNoise({ colors, spreads }: Fills): number {
  const beadSpreads = spreads.filter(
    (_, cell) =>
      computeLuma(colors[3 * cell], colors[3 * cell + 1], colors[3 * cell + 2]) <
      MAX_NOISE_PROBE_LUMA,
  );
  return computeQuantile(
    beadSpreads.length < MIN_NOISE_PROBE_COUNT ? spreads : beadSpreads,
    NOISE_QUANTILE,
  );
}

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
  const { width, height } = chart.lattice;
  const { spreads } = fills;
  const noise = estimateNoise(fills);
  const correctedColors = noise > 0 ? correctLighting(chartImage, fills.colors, inks) : undefined;
  const colors = correctedColors ?? fills.colors;
  const isPhoto = correctedColors !== undefined;
  return { chart, samples: { width, height, colors, spreads, inks, noise, isPhoto } };
}
