import type { GridSize } from "./grid";

/**
 * Where a source image lies on a grid: the affine map from the image's unit square (u, v) to
 * cells. `[a, b, c, d, e, f]` gives column `a·u + b·v + c` and row `d·u + e·v + f`.
 */
export type SourcePlacement = [number, number, number, number, number, number];

/** The placement of an image whose edges are the grid's edges. */
export function createDefaultPlacement({ width, height }: GridSize): SourcePlacement {
  return [width, 0, 0, 0, height, 0];
}
