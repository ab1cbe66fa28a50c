"worklet";

import { computeRectangleHomography } from "@/lib/image/homography";
import type { Corners, ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

import type { LatticeGuess } from "./fitLatticeModel";
import { type CellBounds, type LatticeModel, mapToLattice } from "./latticeModel";
import { measureSupport, refineLattice, trackLattice } from "./trackLattice";

/** A lattice and the part of it that holds the chart. */
export type CellArea = {
  model: LatticeModel;
  bounds: CellBounds;
  /** See `measureSupport`. */
  support: number;
};

/** Cells. How far a finger is likely to miss a corner. */
const CORNER_DEVIATION = 0.3;

/** The likely error of an estimated cell count, as a share of it. */
const COUNT_DEVIATION_SHARE = 0.003;

/** With less support, tracking may have gone astray among the labels, and starts again. */
export const CONVINCING_SUPPORT = 0.4;

/** Fewer edges give a less exact lattice, so one from shared edges needs this much support. */
const MIN_SHARED_EDGE_SUPPORT = 0.25;

/** Where `corners` lie on the lattice, with fractions. */
export function locateCorners(model: LatticeModel, corners: Corners): CellBounds {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
    mapToLattice(model, corner),
  );
  return {
    left: (topLeft.x + bottomLeft.x) / 2,
    top: (topLeft.y + topRight.y) / 2,
    right: (topRight.x + bottomRight.x) / 2,
    bottom: (bottomLeft.y + bottomRight.y) / 2,
  };
}

function snapCorners(model: LatticeModel, corners: Corners): CellBounds {
  const { left, top, right, bottom } = locateCorners(model, corners);
  return {
    left: Math.round(left),
    top: Math.round(top),
    right: Math.round(right),
    bottom: Math.round(bottom),
  };
}

function snapFromOrigin(
  image: RgbaImage,
  corners: Corners,
  guess: LatticeGuess,
  origin: ImagePoint,
): CellArea {
  const tracked = trackLattice(image, guess, origin);
  const refined = refineLattice(image, tracked, snapCorners(tracked.model, corners));
  return {
    model: refined.model,
    bounds: snapCorners(refined.model, corners),
    support: measureSupport(refined),
  };
}

/**
 * Fits a lattice of about `counts` cells to the area inside `corners`, and moves each side to the
 * nearest boundary. `origin` is a crossing of boundaries, in cells from the first corner.
 */
export function snapToCells(
  image: RgbaImage,
  corners: Corners,
  { width, height }: GridSize,
  origin: ImagePoint,
): CellArea {
  const guess = {
    toImage: computeRectangleHomography(width, height, corners),
    bounds: { left: 0, top: 0, right: width, bottom: height },
    deviation: CORNER_DEVIATION + COUNT_DEVIATION_SHARE * Math.max(width, height),
  };
  // The four corners' errors mostly cancel at the center, which makes it an independent start.
  const center = {
    x: (width + (Math.round(width) % 2)) / 2,
    y: (height + (Math.round(height) % 2)) / 2,
  };
  const retries = [
    { start: origin, edgeMode: "shared", minSupport: MIN_SHARED_EDGE_SUPPORT },
    { start: center, edgeMode: "all", minSupport: 0 },
  ] as const;
  let best = snapFromOrigin(image, corners, { ...guess, edgeMode: "all" }, origin);
  for (const { start, edgeMode, minSupport } of retries) {
    if (best.support >= CONVINCING_SUPPORT) break;
    const area = snapFromOrigin(image, corners, { ...guess, edgeMode }, start);
    if (area.support > Math.max(minSupport, best.support)) best = area;
  }
  return best;
}
