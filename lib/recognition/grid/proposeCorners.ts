"worklet";

import { MIN_PATTERN_SIDE } from "@/constants/limits";
import {
  composeHomographies,
  createRectangleCorners,
  isConvexClockwise,
  projectCorners,
} from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

import { choosePitch, getRequiredSupport } from "./choosePitch";
import { getBoundsSize, mapBoundsToImage } from "./latticeModel";
import { measureTilt } from "./measureTilt";
import { outlineChart } from "./outlineChart";

/** A square: its center as shares of the image's sides, and its size as a share of the short side. */
type WindowPlacement = { x: number; y: number; size: number };

/** Where a lattice is sought, in order: the center at three sizes, then beside it. */
const WINDOW_PLACEMENTS: WindowPlacement[] = [
  { x: 0.5, y: 0.5, size: 0.45 },
  { x: 0.5, y: 0.5, size: 0.9 },
  { x: 0.5, y: 0.5, size: 0.2 },
  { x: 0.5, y: 0.28, size: 0.45 },
  { x: 0.25, y: 0.5, size: 0.45 },
  { x: 0.75, y: 0.5, size: 0.45 },
  { x: 0.5, y: 0.72, size: 0.45 },
];

/** Support × separation × cells on the short side. With this much, no other window is tried. */
const CONVINCING_SCORE = 2;

/** The window as a parallelogram whose sides run along the edges that it shows. */
function alignWindow(image: RgbaImage, { x, y, size }: WindowPlacement): Corners {
  const side = size * Math.min(image.width, image.height);
  const toImage = [side, 0, x * image.width, 0, side, y * image.height, 0, 0, 1];
  const { columnSlope, rowSlope } = measureTilt(image, toImage);
  const aligned = composeHomographies(toImage, [1, columnSlope, 0, rowSlope, 1, 0, 0, 0, 1]);
  return projectCorners(aligned, createRectangleCorners(1, 1, -0.5, -0.5));
}

/** The outer corners of the chart's cells, without rulers, or null if `image` shows no grid. */
export function proposeCorners(image: RgbaImage): Corners | null {
  let bestCorners: Corners | null = null;
  let bestScore = 0;
  for (const placement of WINDOW_PLACEMENTS) {
    const window = alignWindow(image, placement);
    const pitch = choosePitch(image, window)?.pitch;
    if (!pitch) continue;
    const { model, bounds, support } = outlineChart(image, window, pitch);
    const { width, height } = getBoundsSize(bounds);
    const corners = mapBoundsToImage(model, bounds);
    const shortSide = Math.min(width, height);
    const isConfirmed = support >= getRequiredSupport(pitch);
    if (shortSide < MIN_PATTERN_SIDE || !isConfirmed || !isConvexClockwise(corners)) continue;
    const score = support * pitch.separation * shortSide;
    if (score >= CONVINCING_SCORE) return corners;
    if (score > bestScore) {
      bestCorners = corners;
      bestScore = score;
    }
  }
  return bestCorners;
}
