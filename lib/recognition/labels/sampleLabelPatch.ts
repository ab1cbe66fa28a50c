"worklet";

import {
  accumulateLuma,
  type ChartImage,
  computeLuma,
  countTapsPerSide,
  getCellFrame,
  type SampleWindow,
} from "../cells/cellSampler";
import { type CellLayout, findSpan, INTERIOR_EXTENT } from "../cells/measureLayout";
import { sampleFills } from "../cells/sampleFills";
import { PATCH_HEIGHT, PATCH_WIDTH } from "./labelReader";

/** In patch widths. A smaller label is magnified to this height. */
const MIN_LABEL_HEIGHT = 0.25;
/** In cells from the center. The patch of a label this far up or down reaches into the next cell. */
const MIN_EDGE_LABEL_OFFSET = 0.15;
/** Bilinear taps for each sample of the patch, shared among its cells. */
const TAPS_PER_SAMPLE = 9;

type CellIndexes = Uint16Array | number[];

function createWindow(x: number, y: number, width: number): SampleWindow {
  const height = (width * PATCH_HEIGHT) / PATCH_WIDTH;
  return { x, y, width, height, columns: PATCH_WIDTH, rows: PATCH_HEIGHT };
}

/** The mean of `cells`. Averaging removes noise and watermarks, and recovers fine strokes. */
function sampleWindow(
  chart: ChartImage,
  layout: CellLayout,
  cells: CellIndexes,
  window: SampleWindow,
): Float32Array {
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

/** Sets the samples on the grid lines and in adjacent cells to the fill. */
function maskExterior(patch: Float32Array, window: SampleWindow): Float32Array {
  return patch.map((value, index) => {
    const x = window.x + window.width * (((index % PATCH_WIDTH) + 0.5) / PATCH_WIDTH - 0.5);
    const y =
      window.y + window.height * ((Math.floor(index / PATCH_WIDTH) + 0.5) / PATCH_HEIGHT - 0.5);
    return Math.max(Math.abs(x), Math.abs(y)) < INTERIOR_EXTENT ? value : 0;
  });
}

/** The horizontal middle of the ink, in patch widths from the center of `patch`. */
function locateInk(patch: Float32Array): number {
  const columnInks = new Float64Array(PATCH_WIDTH);
  patch.forEach((value, index) => (columnInks[index % PATCH_WIDTH] += Math.abs(value)));
  return findSpan(columnInks).middle;
}

/** The mean label of `cells`, centered in the patch as the reader expects it. */
export function sampleLabelPatch(
  chart: ChartImage,
  layout: CellLayout,
  cells: CellIndexes,
): Float32Array {
  const { label } = layout;
  const width = Math.min(1, label.height / MIN_LABEL_HEIGHT);
  if (Math.abs(label.y) < MIN_EDGE_LABEL_OFFSET) {
    return sampleWindow(chart, layout, cells, createWindow(label.x, label.y, width));
  }

  const sampleInterior = (window: SampleWindow): Float32Array =>
    maskExterior(sampleWindow(chart, layout, cells, window), window);
  // A label in a corner is aligned to one side, so its middle depends on its length.
  const x = locateInk(sampleInterior(createWindow(0, label.y, 1)));
  return sampleInterior(createWindow(x, label.y, width));
}
