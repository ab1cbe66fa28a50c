import { createRectangleCorners } from "@/lib/image/homography";
import { createEmptyGrid } from "@/lib/pattern/grid";
import { getLatticeCorners, getVertex } from "@/lib/scan/latticeGeometry";
import { jitterCorners } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";
import { generateChart } from "@/test/charts/generateChart";
import { generateNonChart, NON_CHART_KINDS } from "@/test/charts/generateNonChart";
import { createTestPattern, measureCornerError } from "@/test/geometry";
import { photographChart } from "@/test/charts/photographChart";

import { findLattice } from "./findLattice";
import { proposeCorners } from "./proposeCorners";

const SIZE = { width: 23, height: 19 };
const PATTERN = createTestPattern(SIZE);

function findWithFinger(chart, size?) {
  const corners = jitterCorners(chart.corners, chart.grid, 1);
  return findLattice({ image: chart.image, corners, size });
}

function expectCells(lattice, chart, maxErrorInCells = 0.08) {
  expect(lattice).toMatchObject({ width: chart.grid.width, height: chart.grid.height });
  expect(measureCornerError(getLatticeCorners(lattice), chart)).toBeLessThan(maxErrorInCells);
}

describe("findLattice", () => {
  test.each([
    ["a clean chart", {}],
    [
      "faint lines between heavy ones",
      {
        labels: "none",
        lineColor: "#00000012",
        heavyLines: { interval: 5, color: "#000000", isDashed: false },
      },
    ],
    ["labels without lines", { lineColor: null, heavyLines: null }],
    ["neither labels nor lines", { labels: "none", lineColor: null, heavyLines: null }],
    ["round beads", { cellShape: "round" }],
    ["beads with holes", { cellShape: "ring", labels: "none", lineColor: null, heavyLines: null }],
    [
      "a checkerboard at half the pitch",
      { emptyCells: "checkerboard", lineColor: null, heavyLines: null },
    ],
    ["labels in a corner", { labelPosition: "topLeft", labelHeight: 0.26, lineColor: "#00000018" }],
    ["a watermark", { hasWatermark: true }],
    ["cells of 6 pixels", { cellSize: 6, labels: "none" }],
    ["cells of 90 pixels", { cellSize: 90 }],
  ] as const)("snaps a finger's corners to the cells, given %s", async (_, style) => {
    const chart = await drawChart(PATTERN, style);
    expectCells(findWithFinger(chart), chart, 0.15);
  });

  test("places the corners of a chart without lines within half a pixel", async () => {
    const chart = await drawChart(PATTERN, {
      cellSize: 20,
      labels: "none",
      lineColor: null,
      heavyLines: null,
      emptyCells: "alternating",
    });
    expectCells(findWithFinger(chart), chart, 0.5 / 20);
  });

  test.each([1, 2, 3, 4])("finds the cells of the random chart with seed %i", async (seed) => {
    const chart = await generateChart(seed, { size: SIZE });
    expectCells(findWithFinger(chart), chart, 0.15);
  });

  test.each([
    ["round beads whose halves also repeat", 5206],
    ["round beads whose edges are weak beside heavy lines", 5257],
    ["round beads whose heavy lines separate fills by chance", 5210],
    ["thin lines that alias", 5021],
  ])("finds the pitch of %s", async (_, seed) => {
    const chart = await generateChart(seed);
    expectCells(findLattice({ image: chart.image, corners: chart.corners }), chart, 0.15);
  });

  test("finds the smallest pattern", async () => {
    const chart = await drawChart(createTestPattern({ width: 5, height: 5 }));
    expectCells(findWithFinger(chart), chart);
  });

  test("keeps the pitch of the lines for art drawn in blocks of 2 × 2", async () => {
    const grid = createEmptyGrid({ width: 2 * SIZE.width, height: 2 * SIZE.height });
    grid.cells = grid.cells.map((_, index) => {
      const row = Math.floor(index / grid.width) >> 1;
      return PATTERN.cells[row * SIZE.width + ((index % grid.width) >> 1)];
    });
    const chart = await drawChart(grid, { cellSize: 14, labels: "none" });
    expectCells(findWithFinger(chart), chart);
  });

  test("corrects perspective", async () => {
    const chart = await photographChart(await drawChart(PATTERN), 1, {
      scale: 1,
      perspective: 0.12,
      curl: 0,
    });
    expectCells(findWithFinger(chart), chart);
  });

  test("bends the rows of a curled page", async () => {
    const page = await drawChart(PATTERN, { rulers: "none", legend: "none", margin: 0.5 });
    const curl = 0.02;
    const chart = await photographChart(page, 1, {
      scale: 1,
      rotationDegrees: 0,
      perspective: 0,
      curl,
    });
    const lattice = findWithFinger(chart);
    const bow = getVertex(lattice, 11, 0).y - getVertex(lattice, 0, 0).y;
    const expectedBow = curl * page.image.height * (SIZE.width / (SIZE.width + 1)) ** 2;
    expect(Math.abs(bow - expectedBow)).toBeLessThan(1.5);
  });

  test("leaves out rulers that the crop includes", async () => {
    const chart = await drawChart(PATTERN, {
      rulers: "cells",
      hasRulersOnAllSides: true,
      cellSize: 28,
    });
    const [{ x, y }] = chart.corners;
    const corners = createRectangleCorners(
      (SIZE.width + 2) * 28,
      (SIZE.height + 2) * 28,
      x - 28,
      y - 28,
    );
    expectCells(findLattice({ image: chart.image, corners }), chart);
  });

  test.each([
    [201, 40],
    [240, 240],
    [420, 60],
  ])("refuses %i × %i cells as too large", async (width, height) => {
    const chart = await drawChart(createTestPattern({ width, height }), {
      cellSize: 7,
      labels: "none",
      rulers: "none",
    });
    expect(findWithFinger(chart)).toEqual({ error: "grid_too_large" });
  });

  test("accepts 200 cells on a side", async () => {
    const chart = await drawChart(createTestPattern({ width: 200, height: 40 }), {
      cellSize: 7,
      labels: "none",
      rulers: "none",
    });
    expectCells(findWithFinger(chart), chart, 0.15);
  });

  test.each(NON_CHART_KINDS)("finds no grid in a picture of kind %s", async (kind) => {
    const image = await generateNonChart(kind, 1);
    const corners = createRectangleCorners(image.width, image.height);
    expect(findLattice({ image, corners })).toEqual({ error: "grid_not_found" });
  });

  test.each([
    ["monospaced text", "text", 8],
    ["text", "text", 19],
    ["text", "text", 24],
    ["text", "text", 34],
    ["compression blocks", "clouds", 21],
    ["compression blocks", "clouds", 40],
  ] as const)("finds no grid in %s (%s, seed %i)", async (_, kind, seed) => {
    const image = await generateNonChart(kind, seed);
    const corners = createRectangleCorners(image.width, image.height);
    expect(findLattice({ image, corners })).toEqual({ error: "grid_not_found" });
  });

  test.each([
    ["text", 8],
    ["clouds", 7],
    ["clouds", 19],
  ] as const)("finds no grid in the crop proposed for %s with seed %i", async (kind, seed) => {
    const image = await generateNonChart(kind, seed);
    const corners = proposeCorners(image) ?? createRectangleCorners(image.width, image.height);
    expect(findLattice({ image, corners })).toEqual({ error: "grid_not_found" });
  });

  test.each([0.8, 1, 1.3, 1.6])(
    "finds no grid in a crop that is %d cells high",
    async (rowCount) => {
      const chart = await drawChart(PATTERN, { cellSize: 28 });
      const [{ x, y }] = chart.corners;
      const corners = createRectangleCorners(SIZE.width * 28, rowCount * 28, x, y + 9 * 28);
      expect(findLattice({ image: chart.image, corners })).toEqual({ error: "grid_not_found" });
    },
  );

  test.each([
    [
      "cross",
      [
        { x: 0, y: 0 },
        { x: 500, y: 400 },
        { x: 500, y: 0 },
        { x: 0, y: 400 },
      ],
    ],
    ["enclose two pixels", createRectangleCorners(2, 1, 50, 50)],
    ["lie outside the image", createRectangleCorners(300, 300, 5000, 5000)],
  ])("finds no grid inside corners that %s", async (_, corners) => {
    const { image } = await drawChart(PATTERN);
    expect(findLattice({ image, corners })).toEqual({ error: "grid_not_found" });
  });
});

describe("findLattice with an entered size", () => {
  test("still snaps to the cells if the size is the chart's", async () => {
    const chart = await drawChart(PATTERN);
    expectCells(findWithFinger(chart, SIZE), chart);
  });

  test("drops a column and keeps the pitch if the width is one less", async () => {
    const lattice = findWithFinger(await drawChart(PATTERN, { cellSize: 28 }), {
      ...SIZE,
      width: 22,
    });
    expect(lattice).toMatchObject({ ...SIZE, width: 22 });
    expect(getVertex(lattice, 22, 0).x - getVertex(lattice, 0, 0).x).toBeCloseTo(22 * 28, -0.3);
  });

  test("obeys a size that contradicts the chart", async () => {
    const size = { width: 40, height: 7 };
    expect(findWithFinger(await drawChart(PATTERN), size)).toMatchObject(size);
  });

  test("divides a picture without a grid evenly", async () => {
    const image = await generateNonChart("gradient", 2);
    const corners = createRectangleCorners(500, 400, 100, 100);
    const lattice = findLattice({ image, corners, size: { width: 10, height: 8 } });
    expect(getVertex(lattice, 3, 2)).toEqual({ x: 250, y: 200 });
  });

  test("refuses a size over the limit", async () => {
    const lattice = findWithFinger(await drawChart(PATTERN), { width: 201, height: 10 });
    expect(lattice).toEqual({ error: "grid_too_large" });
  });
});
