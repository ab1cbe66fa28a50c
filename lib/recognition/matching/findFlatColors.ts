"worklet";

import type { Lab } from "@/lib/color/lab";

import { averageColors, measureSquaredFillDistance } from "../cells/fillDistance";
import { type ColorGrid, createBleedModel } from "./createBleedModel";

/** Cells whose fills fall in one small box of Lab. */
export type ColorBin = { color: Lab; cells: number[] };

/** One color as the chart's author drew it, and the cells that show it. */
export type FlatColor = ColorBin & { peakCount: number };

/** All in color tolerances: a bin's side, and how far a bin may lie from the flat color it joins. */
const BIN_SIZE = 0.25;
const JOIN_DISTANCE = { core: 0.4, fringe: 1 };
/** A bin with less than this share of the cells of a flat color's fullest bin is its fringe. */
const FRINGE_SHARE = 0.1;
/** A bin with fewer cells is too small to show a second color near a first. */
const MIN_PEAK_COUNT = 4;
/** A bin is no color of its own if tinted larger colors explain this share of its cells. */
const EXPLAINED_SHARE = 0.8;
/** More bins than any Lab axis has, to pack three bin coordinates in one number. */
const BIN_KEY_BASE = 16384;

function binColors(colors: readonly Lab[], cells: readonly number[], size: number): ColorBin[] {
  const cellsByKey = new Map<number, number[]>();
  for (const cell of cells) {
    const { l, a, b } = colors[cell];
    const key =
      (Math.round(l / size) * BIN_KEY_BASE + Math.round(a / size / 2)) * BIN_KEY_BASE +
      Math.round(b / size / 2);
    const binCells = cellsByKey.get(key);
    if (binCells) binCells.push(cell);
    else cellsByKey.set(key, [cell]);
  }
  return [...cellsByKey.values()]
    .sort((first, second) => second.length - first.length)
    .map((binCells) => ({
      color: averageColors(binCells.map((cell) => colors[cell])),
      cells: binCells,
    }));
}

function findNearest(
  flatColors: readonly FlatColor[],
  measureSquaredDistance: (color: Lab) => number,
): { flatColor?: FlatColor; distance: number } {
  let flatColor: FlatColor | undefined;
  let best = Infinity;
  for (const candidate of flatColors) {
    const squaredDistance = measureSquaredDistance(candidate.color);
    if (squaredDistance >= best) continue;
    flatColor = candidate;
    best = squaredDistance;
  }
  return { flatColor, distance: Math.sqrt(best) };
}

/**
 * Finds the peaks among the colors of `cells`, fullest first, so that noise adds no further codes.
 * Cells that are only `paper` tinted by their neighbors are moved to it.
 */
export function findFlatColors(
  grid: ColorGrid,
  cells: readonly number[],
  tolerance: number,
  paper: readonly FlatColor[],
): FlatColor[] {
  const coreDistance = JOIN_DISTANCE.core * tolerance;
  const flatColors: FlatColor[] = [];
  for (const bin of binColors(grid.colors, cells, BIN_SIZE * tolerance)) {
    const { flatColor, distance } = findNearest(flatColors, (color) =>
      measureSquaredFillDistance(bin.color, color),
    );
    if (flatColor && distance <= coreDistance) {
      flatColor.color = averageColors(
        [flatColor.color, bin.color],
        [flatColor.cells.length, bin.cells.length],
      );
      bin.cells.forEach((cell) => flatColor.cells.push(cell));
      continue;
    }
    const isPaperBin = paper.some(
      ({ color }) => measureSquaredFillDistance(bin.color, color) < coreDistance ** 2,
    );
    const sources = (isPaperBin ? flatColors : flatColors.concat(paper)).filter(
      ({ color }) => Math.abs(color.l - bin.color.l) < tolerance,
    );
    const bleeds = bin.cells.map((cell) =>
      grid.maxBleed > 0
        ? findNearest(sources, createBleedModel(grid, cell))
        : { flatColor, distance },
    );
    const isFringe =
      bin.cells.length < Math.max(MIN_PEAK_COUNT, FRINGE_SHARE * (flatColor?.peakCount ?? 0));
    const limit = isFringe ? JOIN_DISTANCE.fringe * tolerance : coreDistance;
    const explainedCount = bleeds.filter((bleed) => bleed.distance <= limit).length;
    if (explainedCount < EXPLAINED_SHARE * bin.cells.length) {
      flatColors.push({ ...bin, peakCount: bin.cells.length });
    } else {
      bleeds.forEach((bleed, index) => bleed.flatColor?.cells.push(bin.cells[index]));
    }
  }
  return flatColors;
}
