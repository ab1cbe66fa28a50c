"worklet";

import { MIN_PATTERN_SIDE } from "@/constants/limits";
import {
  composeHomographies,
  computeRectangleHomography,
  createRectangleCorners,
  invertHomography,
  isConvexClockwise,
  projectCorners,
} from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

import { choosePitch, type Pitch } from "./choosePitch";
import { growBounds } from "./growBounds";
import { type CellBounds, mapBoundsToImage } from "./latticeModel";
import { measureTilt } from "./measureTilt";
import type { Observation } from "./observeTile";
import { transposeAxes } from "./scanLine";
import { measureSupport, MIN_SUPPORT, refineLattice, trackLattice } from "./trackLattice";
import { trimRulers } from "./trimRulers";

/** Square windows in which a lattice is sought, in order: the center as shares of the image's sides, and the size as a share of its short side. */
const WINDOWS = [
  { x: 0.5, y: 0.5, size: 0.45 },
  { x: 0.5, y: 0.5, size: 0.9 },
  { x: 0.5, y: 0.5, size: 0.2 },
  { x: 0.5, y: 0.28, size: 0.45 },
  { x: 0.25, y: 0.5, size: 0.45 },
  { x: 0.75, y: 0.5, size: 0.45 },
  { x: 0.5, y: 0.72, size: 0.45 },
];

/** How far perspective moves the lattice at the image's edge, as a share of the distance there. */
const PERSPECTIVE_SHARE = 0.03;

/** The growth starts from the tiles that were seen clearly, less this share on each side. */
const OUTLYING_TILE_SHARE = 0.2;
const MIN_CLEAR_CONFIDENCE = 0.2;

function alignWindow(image: RgbaImage, { x, y, size }: (typeof WINDOWS)[number]): Corners {
  const side = size * Math.min(image.width, image.height);
  const toImage = [side, 0, x * image.width, 0, side, y * image.height, 0, 0, 1];
  const columnSlope = measureTilt(image, toImage);
  const rowSlope = measureTilt(image, transposeAxes(toImage));
  const aligned = composeHomographies(toImage, [1, columnSlope, 0, rowSlope, 1, 0, 0, 0, 1]);
  return projectCorners(aligned, createRectangleCorners(1, 1, -0.5, -0.5));
}

function findCoreBounds(observations: Observation[]): CellBounds {
  const clear = observations.filter(
    ({ xConfidence, yConfidence }, index) =>
      index === 0 || Math.min(xConfidence, yConfidence) >= MIN_CLEAR_CONFIDENCE,
  );
  const skippedCount = Math.floor(clear.length * OUTLYING_TILE_SHARE);
  const columns = clear
    .map(({ column }) => Math.round(column))
    .sort((first, second) => first - second);
  const rows = clear.map(({ row }) => Math.round(row)).sort((first, second) => first - second);
  return {
    left: columns[skippedCount] - 1,
    top: rows[skippedCount] - 1,
    right: columns[clear.length - 1 - skippedCount] + 1,
    bottom: rows[clear.length - 1 - skippedCount] + 1,
  };
}

/** Follows the lattice that `window` shows through the whole image, and finds where it ends. */
function outlineChart(image: RgbaImage, window: Corners, pitch: Pitch) {
  const toImage = computeRectangleHomography(pitch.width, pitch.height, window);
  const imageCorners = projectCorners(
    invertHomography(toImage),
    createRectangleCorners(image.width, image.height),
  );
  const columns = imageCorners.map(({ x }) => x);
  const rows = imageCorners.map(({ y }) => y);
  const searched = {
    left: Math.min(...columns),
    top: Math.min(...rows),
    right: Math.max(...columns),
    bottom: Math.max(...rows),
  };
  const radius = Math.max(searched.right - searched.left, searched.bottom - searched.top) / 2;
  const guess = { toImage, bounds: searched, deviation: PERSPECTIVE_SHARE * radius };
  const tracked = trackLattice(image, guess, pitch.origin);
  const core = findCoreBounds(tracked.observations);
  const roughBounds = growBounds(image, tracked.model, core);
  const refined = refineLattice(image, tracked, roughBounds);
  const grown = growBounds(image, refined.model, roughBounds);
  const bounds = trimRulers(image, refined.model, grown);
  return {
    corners: mapBoundsToImage(refined.model, bounds),
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
    support: measureSupport(refined),
  };
}

/** The outer corners of the chart's cells, without rulers, or null if `image` shows no grid. */
export function proposeCorners(image: RgbaImage): Corners | null {
  for (const placement of WINDOWS) {
    const window = alignWindow(image, placement);
    const pitch = choosePitch(image, window);
    if (!pitch) continue;
    const { corners, width, height, support } = outlineChart(image, window, pitch);
    if (
      Math.min(width, height) < MIN_PATTERN_SIDE ||
      support < MIN_SUPPORT ||
      !isConvexClockwise(corners)
    )
      continue;
    return corners;
  }
  return null;
}
