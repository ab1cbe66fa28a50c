"worklet";

import { MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";
import { computeRectangleHomography, isConvexClockwise } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import type { Lattice, RecognitionErrorCode, RecognitionRequest } from "@/lib/recognition/types";

import { choosePitch, CLEAR_SUPPORT, getRequiredSupport } from "./choosePitch";
import { type CellBounds, getBoundsSize, type LatticeModel, mapToImage } from "./latticeModel";
import { probeFills } from "./probeFills";
import { type CellArea, CONVINCING_SUPPORT, locateCorners, snapToCells } from "./snapToCells";
import { MIN_SUPPORT } from "./trackLattice";
import { CLEAR_RULER, trimRulers } from "./trimRulers";

/** Cells. An entered size this close to the detected one corrects the crop, not the pitch. */
const MAX_SIZE_CORRECTION = 2;

function createLattice(model: LatticeModel, bounds: CellBounds): Lattice {
  const size = getBoundsSize(bounds);
  const vertices = new Float32Array((size.width + 1) * (size.height + 1) * 2);
  let offset = 0;
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    for (let column = bounds.left; column <= bounds.right; column++) {
      const { x, y } = mapToImage(model, column, row);
      vertices[offset++] = x;
      vertices[offset++] = y;
    }
  }
  return { ...size, vertices };
}

function findCellArea(image: RgbaImage, corners: Corners): CellArea | null {
  const choice = choosePitch(image, corners);
  if (!choice) return null;
  const { pitch, finer } = choice;
  const area = snapToCells(image, corners, pitch, pitch.origin);
  if (finer && area.support < CLEAR_SUPPORT) {
    const finerArea = snapToCells(image, corners, finer, finer.origin);
    if (finerArea.support >= CONVINCING_SUPPORT) return finerArea;
  }
  return area.support >= getRequiredSupport(pitch) ? area : null;
}

function detectCells(image: RgbaImage, corners: Corners): CellArea | null {
  const area = findCellArea(image, corners);
  if (!area) return null;
  return { ...area, bounds: trimRulers(image, area.model, area.bounds, CLEAR_RULER) };
}

function isNearSize(bounds: CellBounds, size: GridSize, tolerance: number): boolean {
  const { width, height } = getBoundsSize(bounds);
  return Math.abs(width - size.width) <= tolerance && Math.abs(height - size.height) <= tolerance;
}

/** The start of `count` cells in place of `start` to `end`. It moves the side that the crop fits worse. */
function placeSpan(start: number, end: number, count: number, cropCenter: number): number {
  const towardCrop = Math.sign(cropCenter - (start + end) / 2);
  return Math.round((start + end - count) / 2 + towardCrop / 4);
}

/** A lattice of exactly `size`: on the chart's own cells where those agree, or else evenly spaced. */
function fitEnteredSize(image: RgbaImage, corners: Corners, size: GridSize): Lattice {
  const detected = detectCells(image, corners);
  if (detected && isNearSize(detected.bounds, size, MAX_SIZE_CORRECTION)) {
    const { model, bounds } = detected;
    const crop = locateCorners(model, corners);
    const left = placeSpan(bounds.left, bounds.right, size.width, (crop.left + crop.right) / 2);
    const top = placeSpan(bounds.top, bounds.bottom, size.height, (crop.top + crop.bottom) / 2);
    return createLattice(model, { left, top, right: left + size.width, bottom: top + size.height });
  }
  const toImage = computeRectangleHomography(size.width, size.height, corners);
  const bounds = { left: 0, top: 0, right: size.width, bottom: size.height };
  const area = snapToCells(image, corners, size, probeFills(image, toImage, bounds).origin);
  return area.support >= MIN_SUPPORT && isNearSize(area.bounds, size, 0)
    ? createLattice(area.model, area.bounds)
    : createLattice({ toImage }, bounds);
}

function isTooLarge({ width, height }: GridSize): boolean {
  return Math.max(width, height) > MAX_PATTERN_SIDE;
}

/** Finds the cells inside the corners of `request`. docs/grid-detection.md explains the method. */
export function findLattice(
  request: RecognitionRequest,
): Lattice | { error: RecognitionErrorCode } {
  const { image, corners, size } = request;
  if (!isConvexClockwise(corners)) return { error: "grid_not_found" };
  if (size)
    return isTooLarge(size) ? { error: "grid_too_large" } : fitEnteredSize(image, corners, size);

  const area = detectCells(image, corners);
  if (!area) return { error: "grid_not_found" };
  const { width, height } = getBoundsSize(area.bounds);
  if (isTooLarge({ width, height })) return { error: "grid_too_large" };
  if (Math.min(width, height) < MIN_PATTERN_SIDE) return { error: "grid_not_found" };
  return createLattice(area.model, area.bounds);
}
