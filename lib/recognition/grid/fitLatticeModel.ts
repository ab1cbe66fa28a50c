"worklet";

import {
  composeHomographies,
  type Homography,
  invertHomography,
  projectPoint,
} from "@/lib/image/homography";

import { type CellBounds, type LatticeModel, listCurlTerms } from "./latticeModel";
import type { EdgeMode, Observation } from "./observeTile";
import { computeResidual, type Equation, solveLeastSquares } from "./solveLeastSquares";

/** What is known of a lattice before any tile is observed. */
export type LatticeGuess = {
  toImage: Homography;
  /** The area to search. */
  bounds: CellBounds;
  /** Cells. How far `toImage` is likely to be off at the edge of `bounds`. */
  deviation: number;
  edgeMode: EdgeMode;
};

/** Cells. The error of an observation with full weight. */
const OBSERVATION_DEVIATION = 0.03;

/** Cells. An observation this far from the fit keeps a quarter of its weight. */
const OUTLIER_DISTANCE = 0.08;
const REWEIGHT_COUNT = 2;

/** The likely size of a curl's terms, as a share of half the area's long side, by degree. */
const CURL_SHARE = 0.018;
const CUBIC_CURL_SHARE = 0.004;

/** A curl is kept if it leaves at most this share of the misfit. Otherwise it only fits noise. */
const MAX_CURL_MISFIT_SHARE = 0.6;

/** A misfit (see `measureMisfit`) that is no more than the noise of the observations. */
const NEGLIGIBLE_MISFIT = 0.06;

function solveRobustly(equations: Equation[], priorDeviations: number[]): number[] {
  let unknowns = solveLeastSquares(equations, priorDeviations);
  for (let iteration = 0; iteration < REWEIGHT_COUNT; iteration++) {
    const reweighted = equations.map((equation) => {
      const distance = computeResidual(equation, unknowns) / OUTLIER_DISTANCE;
      const weight = equation.weight / (1 + distance ** 2) ** 2;
      return { terms: equation.terms, value: equation.value, weight };
    });
    unknowns = solveLeastSquares(reweighted, priorDeviations);
  }
  return unknowns;
}

/** The weighted share of `equations` that `unknowns` miss: 0 for an exact fit, 1 for all outliers. */
function measureMisfit(equations: Equation[], unknowns: number[]): number {
  let misfit = 0;
  let totalWeight = Number.MIN_VALUE;
  for (const equation of equations) {
    const squaredDistance = (computeResidual(equation, unknowns) / OUTLIER_DISTANCE) ** 2;
    misfit += (equation.weight * squaredDistance) / (1 + squaredDistance);
    totalWeight += equation.weight;
  }
  return misfit / totalWeight;
}

function fitPerspective(guess: LatticeGuess, observations: Observation[]): Homography {
  const { left, top, right, bottom } = guess.bounds;
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  const fromCentered = composeHomographies(guess.toImage, [1, 0, centerX, 0, 1, centerY, 0, 0, 1]);
  const toCentered = invertHomography(fromCentered);
  const equations: Equation[] = [];
  for (const { column, row, point, xWeight, yWeight } of observations) {
    const x = column - centerX;
    const y = row - centerY;
    const seen = projectPoint(toCentered, point.x, point.y);
    equations.push(
      {
        terms: [x, y, 1, 0, 0, 0, -x * seen.x, -y * seen.x],
        value: seen.x - x,
        weight: xWeight / OBSERVATION_DEVIATION ** 2,
      },
      {
        terms: [0, 0, 0, x, y, 1, -x * seen.y, -y * seen.y],
        value: seen.y - y,
        weight: yWeight / OBSERVATION_DEVIATION ** 2,
      },
    );
  }
  const radiusX = (right - left) / 2;
  const radiusY = (bottom - top) / 2;
  const affineScales = [radiusX, radiusY, 1];
  const scales = [...affineScales, ...affineScales, radiusX ** 2, radiusY ** 2];
  const [a, b, c, d, e, f, g, h] = solveRobustly(
    equations,
    scales.map((scale) => guess.deviation / scale),
  );
  const corrected = composeHomographies(fromCentered, [1 + a, b, c, d, 1 + e, f, g, h, 1]);
  return composeHomographies(corrected, [1, 0, -centerX, 0, 1, -centerY, 0, 0, 1]);
}

/** The coefficients of one axis of the curl, or null if the page is flat along it. */
function fitCurlAxis(equations: Equation[], radius: number): number[] | null {
  const priorDeviations = [
    ...new Array<number>(6).fill(radius * CURL_SHARE),
    ...new Array<number>(4).fill(radius * CUBIC_CURL_SHARE),
  ];
  const flatMisfit = measureMisfit(equations, new Array<number>(priorDeviations.length).fill(0));
  if (flatMisfit < NEGLIGIBLE_MISFIT) return null;
  const coefficients = solveRobustly(equations, priorDeviations);
  const isCurled = measureMisfit(equations, coefficients) < MAX_CURL_MISFIT_SHARE * flatMisfit;
  return isCurled ? coefficients : null;
}

/** The perspective, and the curl if there is one, that best explain `observations`. */
export function fitLatticeModel(guess: LatticeGuess, observations: Observation[]): LatticeModel {
  const { bounds } = guess;
  const toImage = fitPerspective(guess, observations);
  const toLattice = invertHomography(toImage);
  const xEquations: Equation[] = [];
  const yEquations: Equation[] = [];
  for (const { column, row, point, xWeight, yWeight } of observations) {
    const terms = listCurlTerms(bounds, column, row);
    const { x, y } = projectPoint(toLattice, point.x, point.y);
    xEquations.push({ terms, value: x - column, weight: xWeight / OBSERVATION_DEVIATION ** 2 });
    yEquations.push({ terms, value: y - row, weight: yWeight / OBSERVATION_DEVIATION ** 2 });
  }
  const radius = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) / 2;
  const xCoefficients = fitCurlAxis(xEquations, radius);
  const yCoefficients = fitCurlAxis(yEquations, radius);
  if (!xCoefficients && !yCoefficients) return { toImage };
  const flat = listCurlTerms(bounds, 0, 0).fill(0);
  return {
    toImage,
    curl: { bounds, xCoefficients: xCoefficients ?? flat, yCoefficients: yCoefficients ?? flat },
  };
}
