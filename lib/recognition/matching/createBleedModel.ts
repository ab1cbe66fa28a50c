"worklet";

import type { Lab } from "@/lib/color/lab";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import { clamp } from "../cells/statistics";

/** The fill of every cell, row-major. `maxBleed` is the largest share of a neighbor's hue in a cell. */
export type ColorGrid = { width: number; colors: Lab[]; maxBleed: number };

/**
 * JPEG stores hue coarsely, so a neighbor's hue bleeds into a small cell. Returns a function that
 * gives the squared fill distance from `cell` to a color that is tinted by the best-fitting neighbor.
 */
export function createBleedModel(
  { width, colors, maxBleed }: ColorGrid,
  cell: number,
): (source: Lab) => number {
  const color = colors[cell];
  const neighbors = [cell - 1, cell + 1, cell - width, cell + width].map(
    (index) => colors[index] ?? color,
  );
  return (source) => {
    let best = Infinity;
    for (const neighbor of neighbors) {
      const a = neighbor.a - source.a;
      const b = neighbor.b - source.b;
      const projection =
        ((color.a - source.a) * a + (color.b - source.b) * b) / (a * a + b * b + 1);
      const bleed = clamp(projection, 0, maxBleed);
      const tinted = { l: source.l, a: source.a + bleed * a, b: source.b + bleed * b };
      best = Math.min(best, measureSquaredFillDistance(color, tinted));
    }
    return best;
  };
}
