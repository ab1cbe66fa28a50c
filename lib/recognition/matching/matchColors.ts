"worklet";

import type { Lab } from "@/lib/color/lab";

import { type Cluster, getCellColor, getColorTolerance } from "../cells/clusterCells";
import type { CellSamples } from "../cells/sampleCells";
import type { CellMatches } from "../types";
import { findFlatColors } from "./findFlatColors";
import { findNearestColor } from "./findNearestColor";
import { matchMarkedCells } from "./matchMarkedCells";
import { restoreSaturation } from "./restoreSaturation";

/** In color tolerances: how exactly a fill must equal a special color to be given its code. */
const SPECIAL_COLOR_MARGIN = 0.1;
/** The luma spread of a cell under a watermark: a floor, and more for each level of the chart's noise. */
const MARKED_SPREAD = { min: 3, perNoiseLevel: 2 };

/** The largest share of a neighbor's hue in a cell's fill, on a lossy chart without labels. */
const MAX_BLEED = 0.2;
/** The noise in a cluster's mean color, as a share of that in one cell's. */
const CLUSTER_MEAN_NOISE = 0.6;
/** The factor on the tolerance for what the lighting correction leaves of a shadow. */
const UNEVEN_LIGHT_FACTOR = 1.5;
/** An empty cluster of this many cells shows the paper's own color. */
const MIN_PAPER_CELL_COUNT = 20;

/** Writes into `matches` the code that the fill color gives each cell of `beadClusters`. */
export function matchColors(
  samples: CellSamples,
  {
    beadClusters,
    emptyClusters,
  }: { beadClusters: readonly Cluster[]; emptyClusters: readonly Cluster[] },
  hasLabels: boolean,
  matches: CellMatches,
): void {
  const tolerance =
    getColorTolerance(samples) *
    (hasLabels ? CLUSTER_MEAN_NOISE : 1) *
    (samples.isPhoto ? UNEVEN_LIGHT_FACTOR : 1);
  const markedSpread = MARKED_SPREAD.min + MARKED_SPREAD.perNoiseLevel * samples.noise;
  const colors = new Array<Lab>(matches.cells.length);
  const cleanCells: number[] = [];
  const markedCells: number[] = [];
  for (const { cells, color } of emptyClusters) for (const cell of cells) colors[cell] = color;
  for (const { cells, color } of beadClusters) {
    for (const cell of cells) {
      // Cells with one label are one bead, so their mean is the better color.
      colors[cell] = hasLabels ? color : getCellColor(samples, cell);
      const isMarked = !hasLabels && samples.spreads[cell] > markedSpread;
      (isMarked ? markedCells : cleanCells).push(cell);
    }
  }

  const canBleed = !hasLabels && samples.noise > 0;
  const grid = { width: samples.width, colors, maxBleed: canBleed ? MAX_BLEED : 0 };
  const paper = emptyClusters
    .filter(({ cells }) => canBleed && cells.length >= MIN_PAPER_CELL_COUNT)
    .map(({ color }) => ({ color, cells: [], peakCount: 0 }));
  const peaks = findFlatColors(grid, cleanCells, tolerance, paper);
  const trueColors = samples.isPhoto
    ? restoreSaturation(samples, peaks)
    : peaks.map(({ color }) => color);
  const specialMargin = samples.isPhoto ? 0 : SPECIAL_COLOR_MARGIN * tolerance;
  const flatColors = peaks.map((peak, index) => ({
    ...peak,
    ...findNearestColor(trueColors[index], specialMargin),
  }));
  for (const { cells, code, confidence } of flatColors) {
    for (const cell of cells) {
      matches.cells[cell] = code;
      matches.confidences[cell] *= confidence;
    }
  }
  matchMarkedCells(samples, markedCells, flatColors, matches);
}
