import * as fc from "fast-check";

import {
  computeHomography,
  createRectangleCorners,
  invertHomography,
  isConvexClockwise,
  projectCorners,
} from "./homography";

const shiftArbitrary = fc.integer({ min: -20, max: 20 });
const cornersArbitrary = fc
  .array(fc.tuple(shiftArbitrary, shiftArbitrary), { minLength: 4, maxLength: 4 })
  .map((shifts) =>
    createRectangleCorners(100, 100).map(({ x, y }, index) => ({
      x: x + shifts[index][0],
      y: y + shifts[index][1],
    })),
  );

function expectCloseCorners(corners, expectedCorners) {
  expect(corners).toEqual(
    expectedCorners.map(({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })),
  );
}

test("computeHomography maps each source corner onto its target corner", async () => {
  await fc.assert(
    fc.property(cornersArbitrary, cornersArbitrary, (source, target) => {
      expectCloseCorners(projectCorners(computeHomography(source, target), source), target);
    }),
  );
});

test("invertHomography maps the target corners back", async () => {
  await fc.assert(
    fc.property(cornersArbitrary, cornersArbitrary, (source, target) => {
      const inverse = invertHomography(computeHomography(source, target));
      expectCloseCorners(projectCorners(inverse, target), source);
    }),
  );
});

test("isConvexClockwise accepts only corners in clockwise order", async () => {
  await fc.assert(
    fc.property(cornersArbitrary, ([first, second, third, fourth]) => {
      expect(isConvexClockwise([first, second, third, fourth])).toBe(true);
      expect(isConvexClockwise([first, fourth, third, second])).toBe(false);
      expect(isConvexClockwise([first, third, second, fourth])).toBe(false);
    }),
  );
});
