"worklet";

import {
  computeRectangleHomography,
  createRectangleCorners,
  type Homography,
  invertHomography,
  projectPoint,
} from "@/lib/image/homography";
import type { Corners, ImagePoint } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";

/** A rectangle in lattice coordinates, where cell boundaries lie on whole numbers. */
export type CellBounds = { left: number; top: number; right: number; bottom: number };

/** The bend of a page that is not flat: offsets in cells, as polynomials over `bounds`. */
export type Curl = { bounds: CellBounds; xCoefficients: number[]; yCoefficients: number[] };

/** Maps lattice coordinates to image pixels: first `curl`, then the perspective of `toImage`. */
export type LatticeModel = { toImage: Homography; curl?: Curl };

/** Iterations that invert a curl. Its slope is a few percent, so each gains over one digit. */
const CURL_INVERSION_COUNT = 3;

export function getBoundsSize({ left, top, right, bottom }: CellBounds): GridSize {
  return { width: right - left, height: bottom - top };
}

/** The monomials up to degree 3 of a position, scaled so that `bounds` span -1 to 1. */
export function listCurlTerms(bounds: CellBounds, column: number, row: number): number[] {
  const x = (2 * column - bounds.left - bounds.right) / (bounds.right - bounds.left);
  const y = (2 * row - bounds.top - bounds.bottom) / (bounds.bottom - bounds.top);
  return [1, x, y, x * x, x * y, y * y, x * x * x, x * x * y, x * y * y, y * y * y];
}

function computeCurlOffset(curl: Curl | undefined, column: number, row: number): ImagePoint {
  const offset = { x: 0, y: 0 };
  if (!curl) return offset;
  const terms = listCurlTerms(curl.bounds, column, row);
  for (let index = 0; index < terms.length; index++) {
    offset.x += terms[index] * curl.xCoefficients[index];
    offset.y += terms[index] * curl.yCoefficients[index];
  }
  return offset;
}

export function mapToImage(model: LatticeModel, column: number, row: number): ImagePoint {
  const offset = computeCurlOffset(model.curl, column, row);
  return projectPoint(model.toImage, column + offset.x, row + offset.y);
}

export function mapToLattice(model: LatticeModel, point: ImagePoint): ImagePoint {
  const curled = projectPoint(invertHomography(model.toImage), point.x, point.y);
  let position = curled;
  for (let iteration = 0; iteration < CURL_INVERSION_COUNT; iteration++) {
    const offset = computeCurlOffset(model.curl, position.x, position.y);
    position = { x: curled.x - offset.x, y: curled.y - offset.y };
  }
  return position;
}

export function mapBoundsToImage(model: LatticeModel, bounds: CellBounds): Corners {
  const { left, top, right, bottom } = bounds;
  return createRectangleCorners(right - left, bottom - top, left, top).map(({ x, y }) =>
    mapToImage(model, x, y),
  ) as Corners;
}

/** Maps a small block of cells to the image, with the origin at the block's top left. */
export function computeBlockHomography(model: LatticeModel, bounds: CellBounds): Homography {
  const { left, top, right, bottom } = bounds;
  return computeRectangleHomography(right - left, bottom - top, mapBoundsToImage(model, bounds));
}
