import { createChartImage } from "./cellSampler";
import { measureLayout } from "./measureLayout";

const CELL_SIZE = 40;
const LABEL = { width: 20, height: 12 };

/** One white cell with vertical black strokes, whose top left is at (`left`, `top`) in pixels. */
function createCell(left: number, top: number) {
  const pixels = new Uint8Array(4 * CELL_SIZE * CELL_SIZE).fill(255);
  for (let y = top; y < top + LABEL.height; y++) {
    for (let x = left; x < left + LABEL.width; x += 6) {
      const offset = 4 * (y * CELL_SIZE + x);
      pixels.set([0, 0, 0, 255, 0, 0, 0, 255], offset);
    }
  }
  const vertices = Float32Array.of(0, 0, CELL_SIZE, 0, 0, CELL_SIZE, CELL_SIZE, CELL_SIZE);
  const image = { width: CELL_SIZE, height: CELL_SIZE, pixels };
  return createChartImage(image, { width: 1, height: 1, vertices });
}

test("a centered label is found with its height", () => {
  const { label } = measureLayout(createCell(10, 14));

  expect(label).toEqual({ x: 0, y: expect.closeTo(0), height: expect.closeTo(0.3) });
});

test("a label in a corner is found there", () => {
  const { label } = measureLayout(createCell(4, 4));

  // The label's middle is at (-0.15, -0.25). The reader tolerates a shift of 2 of its 32 samples.
  expect(Math.hypot(label.x + 0.15, label.y + 0.25)).toBeLessThan(2 / 32);
});
