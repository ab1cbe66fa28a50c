"worklet";

import type { Corners, ImagePoint } from "@/lib/image/rgbaImage";

/** A perspective transform: a row-major 3 × 3 matrix that multiplies the column (x, y, 1). */
export type Homography = number[];

export function projectPoint(matrix: Homography, x: number, y: number): ImagePoint {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

export function projectCorners(matrix: Homography, corners: Corners): Corners {
  return corners.map(({ x, y }) => projectPoint(matrix, x, y)) as Corners;
}

/** The transform that applies `inner` first and `outer` second. */
export function composeHomographies(outer: Homography, inner: Homography): Homography {
  const product: Homography = [];
  for (let row = 0; row < 9; row += 3) {
    for (let column = 0; column < 3; column++) {
      product.push(
        outer[row] * inner[column] +
          outer[row + 1] * inner[column + 3] +
          outer[row + 2] * inner[column + 6],
      );
    }
  }
  return product;
}

export function invertHomography(matrix: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  return adjugate.map((value) => value / determinant);
}

export function createRectangleCorners(width: number, height: number, left = 0, top = 0): Corners {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

/** Maps the rectangle from (0, 0) to (`width`, `height`) onto `corners`, which must be convex. */
export function computeRectangleHomography(
  width: number,
  height: number,
  corners: Corners,
): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const rightX = topRight.x - bottomRight.x;
  const rightY = topRight.y - bottomRight.y;
  const bottomX = bottomLeft.x - bottomRight.x;
  const bottomY = bottomLeft.y - bottomRight.y;
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightX * bottomY - bottomX * rightY;
  const depthX = (skewX * bottomY - bottomX * skewY) / determinant;
  const depthY = (rightX * skewY - skewX * rightY) / determinant;
  return [
    (topRight.x * (1 + depthX) - topLeft.x) / width,
    (bottomLeft.x * (1 + depthY) - topLeft.x) / height,
    topLeft.x,
    (topRight.y * (1 + depthX) - topLeft.y) / width,
    (bottomLeft.y * (1 + depthY) - topLeft.y) / height,
    topLeft.y,
    depthX / width,
    depthY / height,
    1,
  ];
}

/** Maps each of `source` onto the same corner of `target`. Both must be convex. */
export function computeHomography(source: Corners, target: Corners): Homography {
  return composeHomographies(
    computeRectangleHomography(1, 1, target),
    invertHomography(computeRectangleHomography(1, 1, source)),
  );
}

/** Whether `corners` run clockwise around a convex area, so that a homography to them exists. */
export function isConvexClockwise(corners: Corners): boolean {
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % 4];
    const opposite = corners[(index + 2) % 4];
    return (
      (next.x - corner.x) * (opposite.y - next.y) > (next.y - corner.y) * (opposite.x - next.x)
    );
  });
}

/** The mean length of the top and bottom sides, and of the left and right sides. */
export function measureSides(corners: Corners): { width: number; height: number } {
  const [top, right, bottom, left] = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    return Math.hypot(next.x - corner.x, next.y - corner.y);
  });
  return { width: (top + bottom) / 2, height: (left + right) / 2 };
}
