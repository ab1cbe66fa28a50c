"worklet";

import {
  accumulateLuma,
  type ChartImage,
  computeLuma,
  countTapsPerSide,
  getCellFrame,
} from "../cells/cellSampler";
import type { CellLayout } from "../cells/measureLayout";
import { sampleFills } from "../cells/sampleFills";
import { PATCH_HEIGHT, PATCH_WIDTH } from "./labelReader";

/** In patch widths. A smaller label is magnified to this height. */
const MIN_LABEL_HEIGHT = 0.25;
/** Bilinear taps for each sample of the patch, shared among its cells. */
const TAPS_PER_SAMPLE = 9;

/** The mean label of `cells`. Averaging removes noise and watermarks, and recovers fine strokes. */
export function sampleLabelPatch(
  chart: ChartImage,
  layout: CellLayout,
  cells: Uint16Array | number[],
): Float32Array {
  const { label } = layout;
  const width = Math.min(1, label.height / MIN_LABEL_HEIGHT);
  const height = (width * PATCH_HEIGHT) / PATCH_WIDTH;
  const window = {
    x: label.x,
    y: label.y,
    width,
    height,
    columns: PATCH_WIDTH,
    rows: PATCH_HEIGHT,
  };
  const tapsPerSide = countTapsPerSide(chart.lattice, window, Math.sqrt(TAPS_PER_SAMPLE));
  const sampledCells = [...cells.slice(0, Math.ceil(TAPS_PER_SAMPLE / tapsPerSide ** 2))];

  const sums = new Int32Array(PATCH_WIDTH * PATCH_HEIGHT);
  const { colors } = sampleFills(chart, layout, sampledCells);
  let fillLuma = 0;
  sampledCells.forEach((cell, index) => {
    accumulateLuma(chart, getCellFrame(chart.lattice, cell), window, tapsPerSide, sums);
    const [red, green, blue] = colors.subarray(3 * index, 3 * index + 3);
    fillLuma += computeLuma(red, green, blue) / sampledCells.length;
  });
  const tapCount = sampledCells.length * tapsPerSide ** 2;
  return new Float32Array(sums).map((sum) => sum / tapCount - fillLuma);
}
