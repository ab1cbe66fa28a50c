"worklet";

import {
  computeRectangleHomography,
  createRectangleCorners,
  invertHomography,
  projectCorners,
} from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import { computeQuantile } from "@/lib/recognition/cells/statistics";

import type { Pitch } from "./choosePitch";
import type { LatticeGuess } from "./fitLatticeModel";
import { growBounds } from "./growBounds";
import { type CellBounds, getBoundsSize } from "./latticeModel";
import type { Observation } from "./observeTile";
import type { CellArea } from "./snapToCells";
import { measureSupport, refineLattice, trackLattice } from "./trackLattice";
import { LIKELY_RULER, trimRulers } from "./trimRulers";

/** How far perspective moves the lattice at the image's edge, as a share of the distance there. */
const PERSPECTIVE_SHARE = 0.03;

/** Growth starts from the tiles that were seen this clearly, less the outlying share on each side. */
const MIN_CLEAR_CONFIDENCE = 0.2;
const OUTLYING_TILE_SHARE = 0.2;

/** Cells by which bounds retreat before they grow, in case a side has overshot the chart. */
const RETREAT = 2;

/** Cells on a side that a retreat leaves. A shorter strip shows too little to grow from. */
const MIN_START_LENGTH = 4;

function extendGuess(image: RgbaImage, window: Corners, { width, height }: Pitch): LatticeGuess {
  const toImage = computeRectangleHomography(width, height, window);
  const corners = projectCorners(
    invertHomography(toImage),
    createRectangleCorners(image.width, image.height),
  );
  const columns = corners.map(({ x }) => x);
  const rows = corners.map(({ y }) => y);
  const bounds = {
    left: Math.min(...columns),
    top: Math.min(...rows),
    right: Math.max(...columns),
    bottom: Math.max(...rows),
  };
  const size = getBoundsSize(bounds);
  return {
    toImage,
    bounds,
    deviation: (PERSPECTIVE_SHARE * Math.max(size.width, size.height)) / 2,
    edgeMode: "all",
  };
}

function retreatSpan(start: number, end: number): [number, number] {
  const middle = Math.round((start + end) / 2);
  return [
    Math.min(middle - MIN_START_LENGTH / 2, Math.round(start) + RETREAT),
    Math.max(middle + MIN_START_LENGTH / 2, Math.round(end) - RETREAT),
  ];
}

function retreatBounds(bounds: CellBounds): CellBounds {
  const [left, right] = retreatSpan(bounds.left, bounds.right);
  const [top, bottom] = retreatSpan(bounds.top, bounds.bottom);
  return { left, top, right, bottom };
}

function findClearBounds(observations: Observation[]): CellBounds {
  const clear = observations.filter(
    ({ xConfidence, yConfidence }) => Math.min(xConfidence, yConfidence) >= MIN_CLEAR_CONFIDENCE,
  );
  const columns = clear.map(({ column }) => column);
  const rows = clear.map(({ row }) => row);
  return {
    left: computeQuantile(columns, OUTLYING_TILE_SHARE),
    top: computeQuantile(rows, OUTLYING_TILE_SHARE),
    right: computeQuantile(columns, 1 - OUTLYING_TILE_SHARE),
    bottom: computeQuantile(rows, 1 - OUTLYING_TILE_SHARE),
  };
}

/** Follows the lattice that `window` shows through the whole image, and finds where the chart ends. */
export function outlineChart(image: RgbaImage, window: Corners, pitch: Pitch): CellArea {
  const tracked = trackLattice(image, extendGuess(image, window, pitch), pitch.origin);
  const roughBounds = growBounds(
    image,
    tracked.model,
    retreatBounds(findClearBounds(tracked.observations)),
  );
  // Tiles outside the chart have had a say so far. Without them, the model is exact at the edges.
  const refined = refineLattice(image, tracked, roughBounds);
  const bounds = growBounds(image, refined.model, retreatBounds(roughBounds));
  return {
    model: refined.model,
    bounds: trimRulers(image, refined.model, bounds, LIKELY_RULER),
    support: measureSupport(refined),
  };
}
