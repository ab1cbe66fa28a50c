import { z } from "zod";

import type { GridSize } from "./grid";

export const sourcePlacementSchema = z.tuple([
  z.int(),
  z.int(),
  z.int(),
  z.int(),
  z.int(),
  z.int(),
]);

/**
 * Where a source image lies on a grid: the affine map from the image's unit square (u, v) to
 * cells. `[a, b, c, d, e, f]` gives column `a·u + b·v + c` and row `d·u + e·v + f`.
 */
export type SourcePlacement = z.infer<typeof sourcePlacementSchema>;

/** The placement of an image whose edges are the grid's edges. */
export function createDefaultPlacement({ width, height }: GridSize): SourcePlacement {
  return [width, 0, 0, 0, height, 0];
}
