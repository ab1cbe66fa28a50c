import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { computeRectangleHomography, invertHomography, projectPoint } from "@/lib/image/homography";
import { PALETTE } from "@/lib/palette/palette";
import type { Grid } from "@/lib/pattern/grid";
import { createScan } from "@/test/createScanDraft";
import { parseLetterGrid } from "@/test/letterGrid";

import { renderSourceImage } from "./renderSourceImage";
import { createSourceCells } from "./sourceCells";

const PHOTO_EDGE = 300;

/** Draws flat cells in perspective, and returns the photo with the true lattice. */
function photographGrid({ width, height, cells }: Grid) {
  const toPhoto = computeRectangleHomography(width, height, [
    { x: 70, y: 20 },
    { x: 280, y: 60 },
    { x: 250, y: 290 },
    { x: 10, y: 220 },
  ]);
  const toGrid = invertHomography(toPhoto);
  const pixels = new Uint8Array(PHOTO_EDGE ** 2 * 4).fill(255);
  for (let index = 0; index < PHOTO_EDGE ** 2; index++) {
    const { x, y } = projectPoint(toGrid, index % PHOTO_EDGE, Math.floor(index / PHOTO_EDGE));
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const { red, green, blue } = PALETTE[cells[Math.floor(y) * width + Math.floor(x)]].rgb;
    pixels.set([red, green, blue], index * 4);
  }
  const vertices = Array.from({ length: (width + 1) * (height + 1) }, (_, index) => {
    const { x, y } = projectPoint(toPhoto, index % (width + 1), Math.floor(index / (width + 1)));
    return [x, y];
  });
  return {
    image: { width: PHOTO_EDGE, height: PHOTO_EDGE, pixels },
    lattice: { width, height, vertices: Float32Array.from(vertices.flat()) },
  };
}

const grid = parseLetterGrid(["ajnsaj", "nsajns", "jaasnn", "ssjnaj", "najsja"]);

function straightenGrid() {
  const { image, lattice } = photographGrid(grid);
  return createSourceCells(createScan(grid, { sourceImage: renderSourceImage(image, lattice) }));
}

test("every cell of a photo in perspective lands on its square", () => {
  const source = straightenGrid();
  const errors = Array.from(grid.cells, (value, cellIndex) =>
    computeDeltaE2000(source.measureColor(cellIndex), PALETTE[value].lab),
  );
  expect(Math.max(...errors)).toBeLessThan(2);
});

test("the image has the grid's proportions, at the photo's resolution", () => {
  const { image } = straightenGrid();
  expect([image.width(), image.height()]).toEqual([6 * 39, 5 * 39]);
});
