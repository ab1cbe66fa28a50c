import {
  computeRectangleHomography,
  createRectangleCorners,
  invertHomography,
  projectCorners,
} from "@/lib/image/homography";
import type { Corners } from "@/lib/image/rgbaImage";
import { OPAQUE_STANDARD_COLORS } from "@/lib/palette/palette";
import type { Grid, GridSize } from "@/lib/pattern/grid";

import type { Chart } from "./charts/chart";
import { generatePattern } from "./charts/generatePattern";
import { createRandom } from "./charts/random";

/** The same figure on an empty background for every call with one `size`. */
export function createTestPattern(size: GridSize): Grid {
  return generatePattern(size, OPAQUE_STANDARD_COLORS, createRandom(4));
}

/** The largest distance along an axis, in cells, between `corners` and the chart's own. */
export function measureCornerError(corners: Corners, chart: Chart): number {
  const { width, height } = chart.grid;
  const toCells = invertHomography(computeRectangleHomography(width, height, chart.corners));
  const expectedCorners = createRectangleCorners(width, height);
  const errors = projectCorners(toCells, corners).flatMap(({ x, y }, index) => [
    Math.abs(x - expectedCorners[index].x),
    Math.abs(y - expectedCorners[index].y),
  ]);
  return Math.max(...errors);
}
