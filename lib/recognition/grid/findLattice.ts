"worklet";

import { MAX_PATTERN_SIDE } from "@/constants/limits";
import { computeRectangleHomography, projectPoint } from "@/lib/image/homography";
import type { Lattice, RecognitionErrorCode, RecognitionRequest } from "@/lib/recognition/types";

import { estimateCellCounts } from "./estimateCellCounts";

/** Finds the cells inside the corners of `request`. */
export function findLattice(
  request: RecognitionRequest,
): Lattice | { error: RecognitionErrorCode } {
  const counts = request.size ?? estimateCellCounts(request.image, request.corners);
  if (!counts) return { error: "grid_not_found" };
  const width = Math.round(counts.width);
  const height = Math.round(counts.height);
  if (Math.max(width, height) > MAX_PATTERN_SIDE) return { error: "grid_too_large" };
  const toImage = computeRectangleHomography(width, height, request.corners);
  const vertices = new Float32Array((width + 1) * (height + 1) * 2);
  for (let row = 0; row <= height; row++) {
    for (let column = 0; column <= width; column++) {
      const { x, y } = projectPoint(toImage, column, row);
      vertices.set([x, y], (row * (width + 1) + column) * 2);
    }
  }
  return { width, height, vertices };
}
