import * as fc from "fast-check";

import {
  centerViewportOnCell,
  fitViewport,
  getBoundsCenter,
  getCellAtPoint,
  getCellCenter,
  isInsideBounds,
  moveViewport,
  panViewport,
  revealCell,
} from "./viewport";

const sideArbitrary = fc.integer({ min: 5, max: 200 });
const createBounds = (gridSize) => ({ x: 26, y: 20, width: 364, height: 480, gridSize });
const boundsAndCellArbitrary = fc
  .record({ width: sideArbitrary, height: sideArbitrary })
  .chain((gridSize) =>
    fc.tuple(
      fc.constant(createBounds(gridSize)),
      fc.record({ column: fc.nat(gridSize.width - 1), row: fc.nat(gridSize.height - 1) }),
    ),
  );
const bounds = createBounds({ width: 100, height: 100 });

test("the fitted viewport shows every cell", async () => {
  await fc.assert(
    fc.property(boundsAndCellArbitrary, ([anyBounds, cell]) => {
      expect(isInsideBounds(anyBounds, getCellCenter(fitViewport(anyBounds), cell))).toBe(true);
    }),
  );
});

test("zooming about any cell of the fitted grid keeps that cell under the fingers", async () => {
  await fc.assert(
    fc.property(
      boundsAndCellArbitrary,
      fc.integer({ min: 1, max: 99 }),
      ([anyBounds, cell], scale) => {
        const fitted = fitViewport(anyBounds);
        const point = getCellCenter(fitted, cell);
        const zoomed = moveViewport(fitted, anyBounds, { from: point, to: point, scale });
        expect(getCellAtPoint(zoomed, point)).toEqual(cell);
      },
    ),
  );
});

test("a fitted grid cannot be panned or zoomed out", () => {
  const fitted = fitViewport(bounds);
  const move = { from: { x: 0, y: 0 }, to: { x: 90, y: -90 }, scale: 0.2 };
  expect(moveViewport(fitted, bounds, move)).toEqual(fitted);
});

test("a long pan leaves the grid in view", () => {
  const zoomed = centerViewportOnCell(fitViewport(bounds), bounds, { column: 50, row: 50 }, 30);
  const panned = panViewport(zoomed, bounds, { x: 1e6, y: 1e6 });
  expect(isInsideBounds(bounds, getCellCenter(panned, { column: 0, row: 0 }))).toBe(true);
});

test("centerViewportOnCell centers the cell at the minimum cell size", () => {
  const cell = { column: 40, row: 70 };
  const viewport = centerViewportOnCell(fitViewport(bounds), bounds, cell, 30);
  expect(viewport.cellSize).toBeCloseTo(30);
  expect(getCellAtPoint(viewport, getBoundsCenter(bounds))).toEqual(cell);
});

test("revealCell brings any cell into a zoomed view", async () => {
  await fc.assert(
    fc.property(boundsAndCellArbitrary, ([anyBounds, cell]) => {
      const origin = { column: 0, row: 0 };
      const zoomed = centerViewportOnCell(fitViewport(anyBounds), anyBounds, origin, 40);
      const revealed = revealCell(zoomed, anyBounds, cell);
      expect(isInsideBounds(anyBounds, getCellCenter(revealed, cell))).toBe(true);
    }),
  );
});

test("revealCell does not move for a cell near the center", () => {
  const zoomed = centerViewportOnCell(fitViewport(bounds), bounds, { column: 50, row: 50 }, 30);
  expect(revealCell(zoomed, bounds, { column: 52, row: 48 })).toEqual(zoomed);
});
