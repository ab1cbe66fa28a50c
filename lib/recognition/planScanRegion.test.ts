import * as fc from "fast-check";

import { MAX_SCAN_IMAGE_EDGE } from "@/constants/limits";
import { createRectangleCorners } from "@/lib/image/homography";

import { planScanRegion } from "./planScanRegion";

const SOURCE_SIZE = { width: 8000, height: 6000 };

test("a small crop keeps the source's resolution and gains a margin", () => {
  expect(planScanRegion(SOURCE_SIZE, createRectangleCorners(1000, 500, 2000, 3000))).toEqual({
    crop: { left: 1900, top: 2900, width: 1200, height: 700 },
    outputSize: { width: 1200, height: 700 },
    corners: createRectangleCorners(1000, 500, 100, 100),
  });
});

test("the margin shrinks before the crop is scaled down", () => {
  const { crop, outputSize } = planScanRegion(
    SOURCE_SIZE,
    createRectangleCorners(3900, 3000, 900, 900),
  );
  expect(outputSize).toEqual({ width: crop.width, height: crop.height });
});

test("the crop lies in the source and the output within the limit, wherever the corners are", async () => {
  const position = fc.integer({ min: -500, max: 9000 });
  const length = fc.integer({ min: 1, max: 9000 });
  await fc.assert(
    fc.property(length, length, position, position, (width, height, left, top) => {
      const { crop, outputSize } = planScanRegion(
        SOURCE_SIZE,
        createRectangleCorners(width, height, left, top),
      );
      expect(Math.min(crop.left, crop.top, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(
        0,
      );
      expect(crop.left + crop.width).toBeLessThanOrEqual(SOURCE_SIZE.width);
      expect(crop.top + crop.height).toBeLessThanOrEqual(SOURCE_SIZE.height);
      expect(Math.max(outputSize.width, outputSize.height)).toBeLessThanOrEqual(
        MAX_SCAN_IMAGE_EDGE,
      );
    }),
  );
});
