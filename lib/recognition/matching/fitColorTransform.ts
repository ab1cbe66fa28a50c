"worklet";

import type { Lab } from "@/lib/color/lab";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { computeQuantile, solveLinearSystem } from "../cells/statistics";

export type ColorPair = { observed: Lab; expected: Lab };

/** Lab units in one unit of a regression feature, which makes the features about 1 in size. */
const FEATURE_SCALE = 50;
/** The weight, in pairs, that pulls the transform toward the identity. */
const RIDGE_WEIGHT = 0.25;
const FIT_ROUND_COUNT = 3;
const MIN_OUTLIER_DISTANCE = 0.1;

function listFeatures({ l, a, b }: Lab): number[] {
  return [1, l / FEATURE_SCALE - 1, a / FEATURE_SCALE, b / FEATURE_SCALE];
}

function fitChannel(pairs: ColorPair[], weights: number[], channel: keyof Lab): Float64Array {
  const matrix = new Float64Array(16).map((_, index) => (index % 5 === 0 ? RIDGE_WEIGHT : 0));
  const vector = new Float64Array(4);
  pairs.forEach(({ observed, expected }, index) => {
    const features = listFeatures(observed);
    for (let row = 0; row < 4; row++) {
      const factor = weights[index] * features[row];
      vector[row] += factor * (expected[channel] - observed[channel]);
      for (let column = 0; column < 4; column++)
        matrix[4 * row + column] += factor * features[column];
    }
  });
  return solveLinearSystem(matrix, vector);
}

/** Fits the affine map in Lab that undoes a print's or a camera's color shift, ignoring outliers. */
export function fitColorTransform(pairs: ColorPair[]): (color: Lab) => Lab {
  let transform = (color: Lab): Lab => color;
  for (let round = 0; round < FIT_ROUND_COUNT; round++) {
    const previous = transform;
    const residuals = pairs.map((pair) =>
      measureSquaredFillDistance(previous(pair.observed), pair.expected),
    );
    const scale = Math.max(MIN_OUTLIER_DISTANCE ** 2, 4 * computeQuantile(residuals, 0.5));
    const weights = residuals.map((residual) => 1 / (1 + residual / scale));
    const [l, a, b] = (["l", "a", "b"] as const).map((channel) =>
      fitChannel(pairs, weights, channel),
    );
    transform = (color) => {
      const features = listFeatures(color);
      const getShift = (coefficients: Float64Array): number =>
        features.reduce((sum, feature, index) => sum + feature * coefficients[index], 0);
      return { l: color.l + getShift(l), a: color.a + getShift(a), b: color.b + getShift(b) };
    };
  }
  return transform;
}
