"worklet";

import {
  computeRectangleHomography,
  createRectangleCorners,
  isConvexClockwise,
  type Homography,
} from "./homography";
import type { Corners, ImagePoint } from "./rgbaImage";

type Size = { width: number; height: number };

/** "rectangle" keeps the sides parallel to the image's edges. */
export type CropShape = "quadrilateral" | "rectangle";

export type CropLimits = { shape: CropShape; imageSize: Size; minSideLength: number };

export type ImageLayout = {
  /** View points for each image pixel. */
  scale: number;
  imageToView: Homography;
};

/** Renumbers corners for an image turned a quarter clockwise: the bottom left becomes the first. */
export function rotateCorners([topLeft, topRight, bottomRight, bottomLeft]: Corners): Corners {
  return [bottomLeft, topLeft, topRight, bottomRight];
}

/** Centers an image, turned clockwise by `quarterTurns`, as large as fits inside `padding`. */
export function layOutImage(
  imageSize: Size,
  viewSize: Size,
  quarterTurns: number,
  padding: number,
): ImageLayout {
  const isSideways = quarterTurns % 2 === 1;
  const width = isSideways ? imageSize.height : imageSize.width;
  const height = isSideways ? imageSize.width : imageSize.height;
  const scale = Math.min(
    (viewSize.width - 2 * padding) / width,
    (viewSize.height - 2 * padding) / height,
  );
  const left = (viewSize.width - width * scale) / 2;
  const top = (viewSize.height - height * scale) / 2;
  const frame = createRectangleCorners(width * scale, height * scale, left, top);
  const targets = frame.map((_, index) => frame[(index + quarterTurns) % 4]) as Corners;
  return {
    scale,
    imageToView: computeRectangleHomography(imageSize.width, imageSize.height, targets),
  };
}

function isValidCrop(corners: Corners, minSideLength: number): boolean {
  const hasShortSide = corners.some((corner, index) => {
    const next = corners[(index + 1) % 4];
    return Math.hypot(next.x - corner.x, next.y - corner.y) < minSideLength;
  });
  return !hasShortSide && isConvexClockwise(corners);
}

/** Moves one corner, inside the image. A move that would fold or collapse the crop is ignored. */
export function moveCorner(
  corners: Corners,
  cornerIndex: number,
  target: ImagePoint,
  { shape, imageSize, minSideLength }: CropLimits,
): Corners {
  const origin = corners[cornerIndex];
  const x = Math.min(Math.max(target.x, 0), imageSize.width);
  const y = Math.min(Math.max(target.y, 0), imageSize.height);
  const opposite = corners[(cornerIndex + 2) % 4];
  const hasCrossedOpposite =
    (x - opposite.x) * (origin.x - opposite.x) <= 0 &&
    (y - opposite.y) * (origin.y - opposite.y) <= 0;
  const moved = corners.map((corner, index) => {
    if (index === cornerIndex) return { x, y };
    if (shape === "quadrilateral") return corner;
    return { x: corner.x === origin.x ? x : corner.x, y: corner.y === origin.y ? y : corner.y };
  }) as Corners;
  return !hasCrossedOpposite && isValidCrop(moved, minSideLength) ? moved : corners;
}

/** The whole pixels that contain `corners`. */
export function getBoundingRect(corners: Corners): Size & { left: number; top: number } {
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const left = Math.floor(Math.min(...xs));
  const top = Math.floor(Math.min(...ys));
  return {
    left,
    top,
    width: Math.ceil(Math.max(...xs)) - left,
    height: Math.ceil(Math.max(...ys)) - top,
  };
}
