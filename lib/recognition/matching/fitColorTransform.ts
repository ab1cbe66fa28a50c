"worklet";

import type { Lab } from "@/lib/color/lab";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { computeQuantile, computeSum } from "../cells/statistics";
import { solveLeastSquares } from "../grid/solveLeastSquares";

export type ColorPair = { observed: Lab; expected: Lab };
export type ColorTransform = (color: Lab) => Lab;

/** Lab units in one unit of a regression feature, which makes the features about 1 in size. */
const FEATURE_SCALE = 50;
/** A prior of this deviation pulls the transform toward the identity as much as one pair does. */
const PRIOR_DEVIATIONS = [1, 1, 1, 1];
const FIT_ROUND_COUNT = 3;
const MIN_OUTLIER_DISTANCE = 0.1;

function listFeatures({ l, a, b }: Lab): number[] {
  return [1, l / FEATURE_SCALE - 1, a / FEATURE_SCALE, b / FEATURE_SCALE];
}

function fitTransform(pairs: ColorPair[], weights: number[]): ColorTransform {
  const [l, a, b] = (["l", "a", "b"] as const).map((channel) => {
    const equations = pairs.map(({ observed, expected }, index) => ({
      terms: listFeatures(observed),
      value: expected[channel] - observed[channel],
      weight: weights[index],
    }));
    return solveLeastSquares(equations, PRIOR_DEVIATIONS);
  });
  return (color) => {
    const features = listFeatures(color);
    const getShift = (coefficients: number[]): number =>
      computeSum(features.map((feature, index) => feature * coefficients[index]));
    return { l: color.l + getShift(l), a: color.a + getShift(a), b: color.b + getShift(b) };
  };
}

/** Fits the affine map in Lab that undoes a print's or a camera's color shift, ignoring outliers. */
export function fitColorTransform(pairs: ColorPair[]): ColorTransform {
  let transform: ColorTransform = (color) => color;
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    const residuals = pairs.map(({ observed, expected }) =>
      measureSquaredFillDistance(transform(observed), expected),
    );
    const scale = Math.max(MIN_OUTLIER_DISTANCE ** 2, 4 * computeQuantile(residuals, 0.5));
    transform = fitTransform(
      pairs,
      residuals.map((residual) => 1 / (1 + residual / scale)),
    );
  }
  return transform;
}
