import { runInline } from "@/lib/backgroundRunner";
import { LOW_CONFIDENCE_THRESHOLD } from "@/constants/limits";
import { getColorByCode } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";
import { type Chart, compressChart, rotateChart } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";
import { generateChart } from "@/test/charts/generateChart";
import { photographChart } from "@/test/charts/photographChart";
import { STAIN_KINDS, stainChart } from "@/test/charts/stainChart";
import { createFakeLabelReader } from "@/test/FakeLabelReader";

import { type RecognitionOptions, recognizeChart } from "./recognizeChart";
import type { RecognizedChart } from "./types";

const SIZE = { width: 16, height: 12 };

/** Diagonal stripes, three cells wide, of `codes`. Null is an empty cell. */
function createStripes(codes: (string | null)[], size = SIZE): Grid {
  const cells = new Uint16Array(size.width * size.height).map((_, index) => {
    const diagonal = (index % size.width) + Math.floor(index / size.width);
    const code = codes[Math.floor(diagonal / 3) % codes.length];
    return code === null ? EMPTY_CELL : getColorByCode(code).sortIndex;
  });
  return { ...size, cells };
}

const STRIPES = createStripes(["F5", null, "H2", "C8", "H7", "A13", "B12"]);
const STRIPES_WITHOUT_WHITE = createStripes(["F5", null, "C8", "H7", "A13", "B12"]);

async function recognize({ image, corners }: Chart, options: Partial<RecognitionOptions> = {}) {
  const result = await recognizeChart(
    { image, corners },
    { runInBackground: runInline, ...options },
  );
  if ("error" in result) throw new Error(`recognition failed with ${result.error}`);
  return result;
}

function getGrid({ lattice, matches, method }: RecognizedChart): Grid {
  return { width: lattice.width, height: lattice.height, cells: matches[method].cells };
}

describe("a chart with codes", () => {
  test.each([
    ["plain codes", {}],
    ["zero-padded codes", { labels: "padded" }],
    ["round beads", { cellShape: "round" }],
    ["a checkerboard in empty cells", { emptyCells: "checkerboard" }],
    ["a dot in empty cells", { emptyCells: "dot" }],
    ["a watermark", { hasWatermark: true }],
    ["another tool's RGB values", { colorDeviation: 28 }],
    ["small labels in large cells", { cellSize: 56, labelHeight: 0.15 }],
    ["italic labels", { labelSlant: 12 }],
    ["labels in the top left corner", { labelPosition: "topLeft", labelHeight: 0.26 }],
    ["labels in the bottom right corner", { labelPosition: "bottomRight", labelHeight: 0.26 }],
    ["a font that the reader was not trained on", { font: "lexend" }],
  ])("is read with %s", async (_description, style) => {
    const result = await recognize(await drawChart(STRIPES, style));

    expect(result.method).toBe("label");
    expect(getGrid(result)).toEqual(STRIPES);
  });

  test("tells nearly equal colors apart in a JPEG file", async () => {
    const grid = createStripes(["G15", "H21", "H1", "H2", "T1", "H18"]);

    const result = await recognize(await compressChart(await drawChart(grid), 70));

    expect(getGrid(result)).toEqual(grid);
  });

  test("keeps a single bead among others with nearly its color and label", async () => {
    const grid = createStripes(["E18", "H7"]);
    grid.cells[SIZE.width + 1] = getColorByCode("E19").sortIndex;

    const result = await recognize(await compressChart(await drawChart(grid), 85));

    expect(getGrid(result)).toEqual(grid);
  });

  test("is read from a photo under a warm lamp with a shadow", async () => {
    const photo = await photographChart(await drawChart(STRIPES), 1, { warmth: 1, shadow: 0.35 });

    expect(getGrid(await recognize(photo))).toEqual(STRIPES);
  });

  test.each([1, 2, 3])("is turned upright after %d quarter turns", async (quarterTurnCount) => {
    const grid = createStripes(["F5", null, "H2", "C8"], { width: 14, height: 14 });
    const chart = await rotateChart(await drawChart(grid), quarterTurnCount);

    expect(getGrid(await recognize(chart))).toEqual(grid);
  });

  test("outlines no cell when it is clean", async () => {
    const { matches } = await recognize(await drawChart(STRIPES));

    expect(Math.min(...matches.label.confidences)).toBeGreaterThan(LOW_CONFIDENCE_THRESHOLD);
  });

  test.each([1, 2, 3, 4, 5, 6])("is read in the random style %d", async (seed) => {
    const chart = await generateChart(seed, { size: SIZE });

    expect(getGrid(await recognize(chart))).toEqual(chart.grid);
  });
});

describe("a cell whose label is hidden", () => {
  // One cell of each stripe: F5, empty, H2, C8, H7, A13 and B12.
  const stainedCells = [0, 1, 2, 3, 4, 5, 6].map((stripe) => ({
    column: 1 + 2 * stripe,
    row: stripe,
  }));

  async function listUnflaggedErrors(chart: Chart) {
    const { matches, method } = await recognize(chart);
    const { cells, confidences } = matches[method];
    return [...cells.keys()].filter(
      (index) =>
        cells[index] !== chart.grid.cells[index] && confidences[index] >= LOW_CONFIDENCE_THRESHOLD,
    );
  }

  test.each(STAIN_KINDS)(
    "by the stain %s is right or outlined on an exact export",
    async (kind) => {
      const chart = await stainChart(await drawChart(STRIPES), stainedCells, kind);

      expect(await listUnflaggedErrors(chart)).toEqual([]);
    },
  );

  test.each(STAIN_KINDS)(
    "by the stain %s is right or outlined in another tool's JPEG",
    async (kind) => {
      const chart = await drawChart(STRIPES, { colorDeviation: 16 });

      const stainedChart = await compressChart(await stainChart(chart, stainedCells, kind), 80);

      expect(await listUnflaggedErrors(stainedChart)).toEqual([]);
    },
  );
});

describe("labels and colors that disagree", () => {
  test("a label overrides the nearest color", async () => {
    const chart = await drawChart(createStripes(["F5", null]), { colorDeviation: 4 });

    const result = await recognize(chart, { readLabel: createFakeLabelReader("F4") });

    expect(getGrid(result)).toEqual(createStripes(["F4", null]));
  });

  test("codes that contradict most colors are another brand's", async () => {
    const chart = await drawChart(STRIPES_WITHOUT_WHITE);

    const result = await recognize(chart, { readLabel: createFakeLabelReader("D7") });

    expect(result.method).toBe("color");
    expect(result.matches.label).toBeDefined();
  });

  test("another brand's chart is matched by color, with white beads and empty cells apart", async () => {
    const result = await recognize(await drawChart(STRIPES, { labels: "otherBrand" }));

    expect(result.method).toBe("color");
    expect(getGrid(result)).toEqual(STRIPES);
  });
});

describe("a chart without codes", () => {
  test.each(["square", "round", "ring"])("with %s cells is matched by color", async (cellShape) => {
    const chart = await drawChart(STRIPES_WITHOUT_WHITE, { labels: "none", cellShape });

    const result = await recognize(await compressChart(chart, 75));

    expect(result.matches.label).toBeUndefined();
    expect(getGrid(result)).toEqual(STRIPES_WITHOUT_WHITE);
  });

  test("has white beads where its empty cells are a checkerboard", async () => {
    const grid = createStripes(["F5", null, "C8"]);
    grid.cells.fill(getColorByCode("H2").sortIndex, 5 * SIZE.width + 4, 5 * SIZE.width + 9);
    const chart = await drawChart(grid, { labels: "none", emptyCells: "checkerboard" });

    expect(getGrid(await recognize(chart))).toEqual(grid);
  });

  test("gets one code for each color from an unevenly lit photo", async () => {
    const grid = createStripes(["F5", null, "C8", "H7", "A13", "B12"], { width: 40, height: 30 });
    const chart = await drawChart(grid, { labels: "none", cellSize: 18 });
    const photo = await photographChart(chart, 2, {
      warmth: 1,
      shadow: 0.3,
      saturation: 0.9,
      moire: 0,
    });

    expect(getGrid(await recognize(photo))).toEqual(grid);
  });
});

describe("progress and cancellation", () => {
  test("progress rises to 1", async () => {
    const fractions: number[] = [];

    await recognize(await drawChart(STRIPES), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([...new Set(fractions)].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  test("no stage starts after an abort", async () => {
    const controller = new AbortController();
    const runInBackground = jest.fn(runInline);

    const recognition = recognize(await drawChart(STRIPES), {
      runInBackground,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(recognition).rejects.toMatchObject({ name: "AbortError" });
    expect(runInBackground).toHaveBeenCalledTimes(1);
  });
});
