"worklet";

import type { GridSize } from "@/lib/pattern/grid";

import { computeResidual, type Equation, solveLeastSquares } from "../grid/solveLeastSquares";
import { computeLuma } from "./cellSampler";
import { INK_LENGTH, type Inks } from "./sampleInks";
import { computeQuantile, listScatteredIndexes } from "./statistics";

/** Two nearby cells that seem to be the same bead, and the log of their brightness ratio. */
type CellPair = { first: number; second: number; logRatio: number; weight: number };

/** Nodes on a side of the bilinear mesh that models the light. */
const MESH_SIDE = 7;
const NODE_COUNT = MESH_SIDE * MESH_SIDE;
const MAX_PAIR_ORIGINS = 500;
/** Columns and rows from a cell to those that it is compared with, on one color of a checkerboard. */
const PAIR_OFFSETS = [
  [2, 0],
  [0, 2],
  [1, 1],
  [4, 0],
  [0, 4],
];
/** Light changes by less than this log ratio between nearby cells. */
const MAX_LOG_RATIO = 0.15;
/** RGB levels by which two cells of one bead differ at most, at equal brightness. */
const MAX_TINT_DIFFERENCE = 7;
const MIN_INK_CORRELATION = 0.7;
/** The energy of a thumbnail with an RMS of 8 luma levels. */
const BLANK_INK_ENERGY = INK_LENGTH * 4 * 4;
/** Luma levels added before a ratio is taken, since noise dominates the darkest cells. */
const LUMA_OFFSET = 8;
/** The weight, in pairs, that holds adjacent nodes together where the chart has no pairs. */
const SMOOTHNESS = 0.01;
/** Pairs that differ from the fit by several times the median are different beads. */
const OUTLIER_SCALE = 3;
/** A quarter of a luma level on white: any smaller difference is rounding. */
const MIN_LOG_RATIO = 0.001;
/** Wide: it only fixes the overall brightness, which ratios leave open. */
const NODE_PRIOR_DEVIATION = 100;

function haveSimilarInk({ values, energies }: Inks, first: number, second: number): boolean {
  if (energies[first] < BLANK_INK_ENERGY && energies[second] < BLANK_INK_ENERGY) return true;
  const start = first * INK_LENGTH;
  const end = start + INK_LENGTH;
  const offset = (second - first) * INK_LENGTH;
  let product = 0;
  for (let index = start; index < end; index++) product += values[index] * values[index + offset];
  return product > MIN_INK_CORRELATION * Math.sqrt(energies[first] * energies[second]);
}

function findPairs({ width, height }: GridSize, colors: Float32Array, inks: Inks): CellPair[] {
  const getLuma = (cell: number): number =>
    computeLuma(colors[3 * cell], colors[3 * cell + 1], colors[3 * cell + 2]) + LUMA_OFFSET;
  const pairs: CellPair[] = [];
  for (const first of listScatteredIndexes(width * height, MAX_PAIR_ORIGINS)) {
    for (const [columns, rows] of PAIR_OFFSETS) {
      const second = first + rows * width + columns;
      if ((first % width) + columns >= width || second >= width * height) continue;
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

/** Calls `visit` with each of the four mesh nodes around `cell` and its bilinear weight. */
function visitNodes(
  { width, height }: GridSize,
  cell: number,
  visit: (node: number, weight: number) => void,
): void {
  const x = (((cell % width) + 0.5) / width) * (MESH_SIDE - 1);
  const y = ((Math.floor(cell / width) + 0.5) / height) * (MESH_SIDE - 1);
  const node = (y | 0) * MESH_SIDE + (x | 0);
  const right = x % 1;
  const below = y % 1;
  visit(node, (1 - right) * (1 - below));
  visit(node + 1, right * (1 - below));
  visit(node + MESH_SIDE, (1 - right) * below);
  visit(node + MESH_SIDE + 1, right * below);
}

function createPairEquation(
  size: GridSize,
  { first, second, logRatio, weight }: CellPair,
): Equation {
  const terms = new Array<number>(NODE_COUNT).fill(0);
  visitNodes(size, second, (node, nodeWeight) => (terms[node] += nodeWeight));
  visitNodes(size, first, (node, nodeWeight) => (terms[node] -= nodeWeight));
  return { terms, value: logRatio, weight };
}

function listSmoothnessEquations(): Equation[] {
  const equations: Equation[] = [];
  const addLink = (first: number, second: number): void => {
    const terms = new Array<number>(NODE_COUNT).fill(0);
    terms[first] = 1;
    terms[second] = -1;
    equations.push({ terms, value: 0, weight: SMOOTHNESS });
  };
  for (let node = 0; node < NODE_COUNT; node++) {
    if (node % MESH_SIDE > 0) addLink(node, node - 1);
    if (node >= MESH_SIDE) addLink(node, node - MESH_SIDE);
  }
  return equations;
}

/**
 * Estimates the relative brightness of the light on each cell, from how equal beads differ.
 * Returns nothing when they don't differ, as on an exported chart.
 */
export function fitShading(
  size: GridSize,
  colors: Float32Array,
  inks: Inks,
): Float32Array | undefined {
  const pairs = findPairs(size, colors, inks);
  const differences = pairs.map((pair) => Math.abs(pair.logRatio));
  if (computeQuantile(differences, 0.5) < MIN_LOG_RATIO) return undefined;

  const equations = pairs.map((pair) => createPairEquation(size, pair));
  const solveMesh = (residuals: number[]): number[] => {
    const scale = Math.max(MIN_LOG_RATIO, OUTLIER_SCALE * computeQuantile(residuals, 0.5));
    const weighted = equations.map((equation, index) => ({
      ...equation,
      weight: equation.weight / (1 + (residuals[index] / scale) ** 2),
    }));
    const priorDeviations = new Array<number>(NODE_COUNT).fill(NODE_PRIOR_DEVIATION);
    return solveLeastSquares(weighted.concat(listSmoothnessEquations()), priorDeviations);
  };
  const firstMesh = solveMesh(differences);
  const mesh = solveMesh(
    equations.map((equation) => Math.abs(computeResidual(equation, firstMesh))),
  );

  return new Float32Array(size.width * size.height).map((_, cell) => {
    let logBrightness = 0;
    visitNodes(size, cell, (node, weight) => (logBrightness += mesh[node] * weight));
    return Math.exp(logBrightness);
  });
}
