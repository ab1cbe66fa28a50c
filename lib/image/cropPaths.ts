"worklet";

import type { GridSize } from "@/lib/pattern/grid";

import { computeRectangleHomography, measureSides, projectPoint } from "./homography";
import type { Corners, ImagePoint } from "./rgbaImage";

/** Closer lines, in points, would hide the photo, so only those of every `SPARSE_STEP` are drawn. */
const MIN_LINE_SPACING = 5;
const SPARSE_STEP = 5;

function createLinePath(points: ImagePoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
}

/** SVG path data. */
export function createPolygonPath(corners: Corners): string {
  return `${createLinePath(corners)}Z`;
}

/** SVG path data for the inner lines of a grid, in perspective. */
export function createGridPath(corners: Corners, { width, height }: GridSize): string {
  const matrix = computeRectangleHomography(width, height, corners);
  const step = measureSides(corners).width / width < MIN_LINE_SPACING ? SPARSE_STEP : 1;
  let path = "";
  for (let column = step; column < width; column += step) {
    path += createLinePath([projectPoint(matrix, column, 0), projectPoint(matrix, column, height)]);
  }
  for (let row = step; row < height; row += step) {
    path += createLinePath([projectPoint(matrix, 0, row), projectPoint(matrix, width, row)]);
  }
  return path;
}
