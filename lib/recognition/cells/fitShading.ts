"worklet";

import type { GridSize } from "@/lib/pattern/grid";

import { computeResidual, type Equation, solveLeastSquares } from "../grid/solveLeastSquares";
import { type CellPair, findEqualCellPairs } from "./findEqualCellPairs";
import type { Inks } from "./sampleInks";
import { computeQuantile } from "./statistics";

/** Nodes on a side of the bilinear mesh that models the light. */
const MESH_SIDE = 9;
const NODE_COUNT = MESH_SIDE * MESH_SIDE;
/** The weight, in pairs, that holds adjacent nodes together where the chart has no pairs. */
const SMOOTHNESS = 0.002;
/**
 * For each round of the fit, the log ratio from the previous fit beyond which a pair counts as two
 * different beads. The first is wide enough for the edge of a shadow.
 */
const OUTLIER_LOG_RATIOS = [0.3, 0.1, 0.04];
/** A quarter of a luma level on white: any smaller difference is rounding. */
const MIN_LOG_RATIO = 0.001;
/** Wide: it only fixes the overall brightness, which ratios leave open. */
const NODE_PRIOR_DEVIATION = 100;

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
  const pairs = findEqualCellPairs(size, colors, inks);
  const differences = pairs.map((pair) => Math.abs(pair.logRatio));
  if (computeQuantile(differences, 0.5) < MIN_LOG_RATIO) return undefined;

  const equations = pairs.map((pair) => createPairEquation(size, pair));
  const smoothnessEquations = listSmoothnessEquations();
  const priorDeviations = new Array<number>(NODE_COUNT).fill(NODE_PRIOR_DEVIATION);
  const mesh = OUTLIER_LOG_RATIOS.reduce((previous, outlierLogRatio) => {
    const weighted = equations.map((equation) => ({
      ...equation,
      weight: equation.weight / (1 + (computeResidual(equation, previous) / outlierLogRatio) ** 2),
    }));
    return solveLeastSquares(weighted.concat(smoothnessEquations), priorDeviations);
  }, new Array<number>(NODE_COUNT).fill(0));

  return new Float32Array(size.width * size.height).map((_, cell) => {
    let logBrightness = 0;
    visitNodes(size, cell, (node, weight) => (logBrightness += mesh[node] * weight));
    return Math.exp(logBrightness);
  });
}
