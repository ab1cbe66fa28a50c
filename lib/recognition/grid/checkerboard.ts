"worklet";

import { measureColorDistance } from "./scanLine";

/** The two RGB colors that alternate in the pattern of transparency. */
export type Checkerboard = { first: Uint8Array; second: Uint8Array };

/** Color levels, summed over the channels. Samples this close are the same color. */
const COLOR_TOLERANCE = 18;

/**
 * Counts the 2 × 2 groups that alternate between two colors in a square of `side` × `side` RGB
 * samples, and returns the colors of the last such group.
 */
export function findAlternation(
  samples: Uint8Array,
  side: number,
): { count: number; colors: Checkerboard | null } {
  const isSameColor = (first: number, second: number): boolean =>
    measureColorDistance(samples, first, samples, second) <= COLOR_TOLERANCE;
  let count = 0;
  let colors: Checkerboard | null = null;
  for (let row = 0; row < side - 1; row++) {
    for (let column = 0; column < side - 1; column++) {
      const top = (row * side + column) * 3;
      const bottom = top + side * 3;
      if (isSameColor(top, top + 3)) continue;
      if (!isSameColor(top, bottom + 3) || !isSameColor(top + 3, bottom)) continue;
      count++;
      colors = { first: samples.slice(top, top + 3), second: samples.slice(top + 3, top + 6) };
    }
  }
  return { count, colors };
}

/** Overwrites the `samples` that have either color, or a blend of both, with the first color. */
export function flattenCheckerboard(samples: Uint8Array, { first, second }: Checkerboard): void {
  const maxDistance = measureColorDistance(first, 0, second, 0) + 2 * COLOR_TOLERANCE;
  for (let offset = 0; offset < samples.length; offset += 3) {
    const distance =
      measureColorDistance(samples, offset, first, 0) +
      measureColorDistance(samples, offset, second, 0);
    if (distance <= maxDistance) samples.set(first, offset);
  }
}
