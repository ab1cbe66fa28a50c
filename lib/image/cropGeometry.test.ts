import * as fc from "fast-check";

import { layOutImage, moveCorner, rotateCorners } from "./cropGeometry";
import { createRectangleCorners, isConvexClockwise, projectCorners } from "./homography";

const imageSize = { width: 400, height: 200 };
const wholeImage = createRectangleCorners(400, 200);
const limits = { shape: "quadrilateral", imageSize, minSideLength: 20 } as const;

const coordinate = fc.integer({ min: -100, max: 500 });
const movesArbitrary = fc.array(fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate })));

test("no sequence of moves folds the crop or leaves the image", async () => {
  await fc.assert(
    fc.property(movesArbitrary, (moves) => {
      const corners = moves.reduce(
        (current, [index, target]) => moveCorner(current, index, target, limits),
        wholeImage,
      );
      expect(isConvexClockwise(corners)).toBe(true);
      expect(corners.filter(({ x, y }) => x < 0 || y < 0 || x > 400 || y > 200)).toEqual([]);
    }),
  );
});

test("a rectangle stays upright through any moves", async () => {
  await fc.assert(
    fc.property(movesArbitrary, (moves) => {
      const corners = moves.reduce(
        (current, [index, target]) =>
          moveCorner(current, index, target, { ...limits, shape: "rectangle" }),
        wholeImage,
      );
      const [{ x, y }, , bottomRight] = corners;
      expect(corners).toEqual(createRectangleCorners(bottomRight.x - x, bottomRight.y - y, x, y));
      expect(Math.min(bottomRight.x - x, bottomRight.y - y)).toBeGreaterThanOrEqual(20);
    }),
  );
});

test("a quadrilateral's corner moves alone", () => {
  const [, ...otherCorners] = wholeImage;
  const target = { x: 30, y: 40 };
  expect(moveCorner(wholeImage, 0, target, limits)).toEqual([target, ...otherCorners]);
});

test("after a quarter turn the renumbered corners start at the top left of the view", () => {
  const { imageToView } = layOutImage(imageSize, { width: 300, height: 220 }, 1, 10);
  expect(projectCorners(imageToView, rotateCorners(wholeImage))).toEqual(
    createRectangleCorners(100, 200, 100, 10),
  );
});
