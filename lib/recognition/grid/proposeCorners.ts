"worklet";

import { createRectangleCorners } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

import { estimateCellCounts } from "./estimateCellCounts";

/** The outer corners of the chart's cells, or null if `image` shows no grid. */
export function proposeCorners(image: RgbaImage): Corners | null {
  const corners = createRectangleCorners(image.width, image.height);
  return estimateCellCounts(image, corners) ? corners : null;
}
