"worklet";

import type { GridSize } from "@/lib/pattern/grid";

import { computeLuma } from "./cellSampler";
import { INK_LENGTH, type Inks } from "./sampleInks";
import { computeQuantile, listScatteredIndexes, solveLinearSystem } from "./statistics";

/** Two nearby cells that seem to be the same bead, and the log of their brightness ratio. */
type CellPair = { first: number; second: number; logRatio: number; weight: number };

/** Nodes on a side of the bilinear mesh that models the light. */
const MESH_SIDE = 8;
const NODE_COUNT = MESH_SIDE * MESH_SIDE;
const MAX_PAIR_ORIGINS = 900;
/** Columns and rows from a cell to those that it is compared with. */
const PAIR_OFFSETS = [
  [1, 0],
  [0, 1],
  [3, 0],
  [0, 3],
];
/** Light changes by less than this log ratio between nearby cells. */
const MAX_LOG_RATIO = 0.15;
/** RGB levels by which two cells of one bead differ at most, at equal brightness. */
const MAX_TINT_DIFFERENCE = 7;
const MIN_INK_CORRELATION = 0.7;
/** Luma levels added before a ratio is taken, since noise dominates the darkest cells. */
const LUMA_OFFSET = 8;
/** The weight, in pairs, that holds adjacent nodes together where the chart has no pairs. */
const SMOOTHNESS = 0.01;
/** Pairs that differ from the fit by several times the median are different beads. */
const OUTLIER_SCALE = 3;
const MIN_OUTLIER_LOG_RATIO = 0.002;
const FIT_ROUND_COUNT = 2;

function haveSimilarInk({ values, energies }: Inks, first: number, second: number): boolean {
  const faintEnergy = 16 * INK_LENGTH;
  if (energies[first] < faintEnergy && energies[second] < faintEnergy) return true;
  let product = 0;
  for (let index = 0; index < INK_LENGTH; index++) {
    product += values[first * INK_LENGTH + index] * values[second * INK_LENGTH + index];
  }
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

/** The four mesh nodes around a cell, with their bilinear weights. */
function locateCell(
  { width, height }: GridSize,
  cell: number,
): { nodes: number[]; weights: number[] } {
  const x = (((cell % width) + 0.5) / width) * (MESH_SIDE - 1);
  const y = ((Math.floor(cell / width) + 0.5) / height) * (MESH_SIDE - 1);
  const node = (y | 0) * MESH_SIDE + (x | 0);
  const right = x % 1;
  const below = y % 1;
  return {
    nodes: [node, node + 1, node + MESH_SIDE, node + MESH_SIDE + 1],
    weights: [(1 - right) * (1 - below), right * (1 - below), (1 - right) * below, right * below],
  };
}

function interpolateMesh(mesh: Float64Array, size: GridSize, cell: number): number {
  const { nodes, weights } = locateCell(size, cell);
  return nodes.reduce((sum, node, index) => sum + mesh[node] * weights[index], 0);
}

/** Weighted least squares for the mesh whose differences explain the pairs' log ratios. */
function solveMesh(size: GridSize, pairs: CellPair[], pairWeights: number[]): Float64Array {
  const matrix = new Float64Array(NODE_COUNT * NODE_COUNT);
  const vector = new Float64Array(NODE_COUNT);
  const addEquation = (nodes: number[], factors: number[], value: number, weight: number): void => {
    for (let row = 0; row < nodes.length; row++) {
      const factor = weight * factors[row];
      const rowStart = nodes[row] * NODE_COUNT;
      vector[nodes[row]] += factor * value;
      for (let column = 0; column < nodes.length; column++) {
        matrix[rowStart + nodes[column]] += factor * factors[column];
      }
    }
  };
  addEquation([0], [1], 0, 1);
  for (let node = 0; node < NODE_COUNT; node++) {
    if ((node + 1) % MESH_SIDE > 0) addEquation([node, node + 1], [1, -1], 0, SMOOTHNESS);
    if (node >= MESH_SIDE) addEquation([node, node - MESH_SIDE], [1, -1], 0, SMOOTHNESS);
  }
  pairs.forEach((pair, index) => {
    const first = locateCell(size, pair.first);
    const second = locateCell(size, pair.second);
    const factors = second.weights.concat(first.weights.map((weight) => -weight));
    addEquation(second.nodes.concat(first.nodes), factors, pair.logRatio, pairWeights[index]);
  });
  return solveLinearSystem(matrix, vector);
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
  let residuals = pairs.map((pair) => Math.abs(pair.logRatio));
  if (computeQuantile(residuals, 0.5) === 0) return undefined;

  let mesh: Float64Array = new Float64Array(NODE_COUNT);
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    const scale = Math.max(MIN_OUTLIER_LOG_RATIO, OUTLIER_SCALE * computeQuantile(residuals, 0.5));
    const weights = pairs.map((pair, index) => pair.weight / (1 + (residuals[index] / scale) ** 2));
    const fitted = solveMesh(size, pairs, weights);
    residuals = pairs.map(({ first, second, logRatio }) =>
      Math.abs(
        interpolateMesh(fitted, size, second) - interpolateMesh(fitted, size, first) - logRatio,
      ),
    );
    mesh = fitted;
  }
  return new Float32Array(size.width * size.height).map((_, cell) =>
    Math.exp(interpolateMesh(mesh, size, cell)),
  );
}
