"worklet";

import type { GridSize } from "@/lib/pattern/grid";

import { computeLuma } from "./cellSampler";
import { INK_LENGTH, type Inks } from "./sampleInks";
import { listScatteredIndexes } from "./statistics";

/** Two nearby cells that seem to be the same bead, and the log of their brightness ratio. */
export type CellPair = { first: number; second: number; logRatio: number; weight: number };

const MAX_PAIR_ORIGINS = 400;
/** Columns and rows from a cell to those that it is compared with, on one color of a checkerboard. */
const PAIR_OFFSETS = [
  [2, 0],
  [0, 2],
  [1, 1],
  [-1, 1],
  [4, 0],
  [0, 4],
];
/** Light changes by less than this log ratio between nearby cells. */
const MAX_LOG_RATIO = 0.35;
/** RGB levels by which two cells of one bead differ at most, at equal brightness. */
const MAX_TINT_DIFFERENCE = 7;
const MIN_INK_CORRELATION = 0.7;
/** The energy of a thumbnail with an RMS of 8 luma levels. */
const BLANK_INK_ENERGY = INK_LENGTH * 4 * 4;
/** Luma levels added before a ratio is taken, since noise dominates the darkest cells. */
const LUMA_OFFSET = 8;

function haveSimilarInk({ values, energies }: Inks, first: number, second: number): boolean {
  if (energies[first] < BLANK_INK_ENERGY && energies[second] < BLANK_INK_ENERGY) return true;
  const start = first * INK_LENGTH;
  const end = start + INK_LENGTH;
  const offset = (second - first) * INK_LENGTH;
  let product = 0;
  for (let index = start; index < end; index++) product += values[index] * values[index + offset];
  return product > MIN_INK_CORRELATION * Math.sqrt(energies[first] * energies[second]);
}

/** Lists a sample of nearby cells that differ only in brightness. */
export function findEqualCellPairs(
  { width, height }: GridSize,
  colors: Float32Array,
  inks: Inks,
): CellPair[] {
  const getLuma = (cell: number): number =>
    computeLuma(colors[3 * cell], colors[3 * cell + 1], colors[3 * cell + 2]) + LUMA_OFFSET;
  const pairs: CellPair[] = [];
  for (const first of listScatteredIndexes(width * height, MAX_PAIR_ORIGINS)) {
    for (const [columns, rows] of PAIR_OFFSETS) {
      const second = first + rows * width + columns;
      const column = (first % width) + columns;
      if (column < 0 || column >= width || second >= width * height) continue;
      const ratio = getLuma(second) / getLuma(first);
      const logRatio = Math.log(ratio);
      const isSameTint = [0, 1, 2].every(
        (channel) =>
          Math.abs(colors[3 * first + channel] * ratio - colors[3 * second + channel]) <
          MAX_TINT_DIFFERENCE,
      );
      if (Math.abs(logRatio) < MAX_LOG_RATIO && isSameTint && haveSimilarInk(inks, first, second)) {
        pairs.push({ first, second, logRatio, weight: (getLuma(first) / 255) ** 2 });
      }
    }
  }
  return pairs;
}
