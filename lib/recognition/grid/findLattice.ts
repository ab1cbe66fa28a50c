"worklet";

import { MAX_PATTERN_SIDE } from "@/constants/limits";
import { computeRectangleHomography } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import type { Lattice, RecognitionErrorCode, RecognitionRequest } from "@/lib/recognition/types";

import { estimateCellCounts } from "./estimateCellCounts";
import { findFillPhase } from "./findFillPhase";
import { type CellBounds, type LatticeModel, mapToImage, mapToLattice } from "./latticeModel";
import { refineLattice, trackLattice } from "./trackLattice";

/** Cells. How far a finger is likely to miss a corner. */
const CORNER_DEVIATION = 0.3;

function snapCorners(model: LatticeModel, corners: Corners): CellBounds {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
    mapToLattice(model, corner),
  );
  return {
    left: Math.round((topLeft.x + bottomLeft.x) / 2),
    top: Math.round((topLeft.y + topRight.y) / 2),
    right: Math.round((topRight.x + bottomRight.x) / 2),
    bottom: Math.round((bottomLeft.y + bottomRight.y) / 2),
  };
}

function createLattice(model: LatticeModel, { left, top, right, bottom }: CellBounds): Lattice {
  const vertices = new Float32Array((right - left + 1) * (bottom - top + 1) * 2);
  let offset = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const { x, y } = mapToImage(model, column, row);
      vertices[offset++] = x;
      vertices[offset++] = y;
    }
  }
  return { width: right - left, height: bottom - top, vertices };
}

function trackCells(image: RgbaImage, corners: Corners, { width, height }: GridSize) {
  const guess = {
    toImage: computeRectangleHomography(width, height, corners),
    bounds: { left: 0, top: 0, right: width, bottom: height },
    deviation: CORNER_DEVIATION,
  };
  const phase = findFillPhase(image, guess);
  const tracked = trackLattice(image, guess, phase);
  const refined = refineLattice(image, tracked, snapCorners(tracked.model, corners));
  return { ...refined, bounds: snapCorners(refined.model, corners) };
}

/** Finds the cells inside the corners of `request`. */
export function findLattice(
  request: RecognitionRequest,
): Lattice | { error: RecognitionErrorCode } {
  const { image, corners } = request;
  const counts = request.size ?? estimateCellCounts(image, corners);
  if (!counts) return { error: "grid_not_found" };
  const { model, bounds } = trackCells(image, corners, counts);
  if (Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) > MAX_PATTERN_SIDE) {
    return { error: "grid_too_large" };
  }
  return createLattice(model, bounds);
}
