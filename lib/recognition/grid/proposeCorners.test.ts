import { getColorByCode } from "@/lib/palette/palette";
import { rotateChart } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";
import { generateNonChart } from "@/test/charts/generateNonChart";
import { createTestPattern, measureCornerError } from "@/test/geometry";
import { photographChart } from "@/test/charts/photographChart";

import { proposeCorners } from "./proposeCorners";

const PATTERN = createTestPattern({ width: 23, height: 19 });

function expectChartCorners(chart) {
  expect(measureCornerError(proposeCorners(chart.image), chart)).toBeLessThan(0.15);
}

describe("proposeCorners", () => {
  test.each([
    ["numbered cells on all sides", { rulers: "cells", hasRulersOnAllSides: true }],
    ["numbers in the margin", { rulers: "numbers" }],
    ["every fifth number", { rulers: "sparse", hasRulersOnAllSides: true }],
    ["a title and a legend beside the chart", { hasTitle: true, legend: "right" }],
    ["a screenshot's bars and button", { hasScreenChrome: true }],
    ["a wide margin", { margin: 20, cellSize: 16 }],
  ] as const)("leaves out %s", async (_, style) => {
    expectChartCorners(await drawChart(PATTERN, style));
  });

  test("keeps every cell of a chart that fills the image", async () => {
    expectChartCorners(await drawChart(PATTERN, { rulers: "none", legend: "none", margin: 0 }));
  });

  test("keeps a border of equal beads, which is no ruler", async () => {
    const cells = PATTERN.cells.map((cell, index) => (index < PATTERN.width ? 3 : cell));
    expectChartCorners(await drawChart({ ...PATTERN, cells }, { rulers: "none" }));
  });

  test("keeps a pastel background on a chart without lines or labels", async () => {
    const peach = getColorByCode("G1").sortIndex;
    const cells = PATTERN.cells.map((cell, index) => {
      const x = (index % PATTERN.width) - PATTERN.width / 2;
      const y = Math.floor(index / PATTERN.width) - PATTERN.height / 2;
      return Math.hypot(x, y) < 6 ? cell : peach;
    });
    const style = { labels: "none", lineColor: null, heavyLines: null, rulers: "none" } as const;
    expectChartCorners(await drawChart({ ...PATTERN, cells }, style));
  });

  test("finds the smallest pattern", async () => {
    expectChartCorners(
      await drawChart(createTestPattern({ width: 5, height: 5 }), { legend: "none" }),
    );
  });

  test.each([-25, 8])(
    "finds a page that is photographed at %i degrees",
    async (rotationDegrees) => {
      const page = await drawChart(PATTERN, { rulers: "cells" });
      expectChartCorners(await photographChart(page, 3, { scale: 1, rotationDegrees }));
    },
  );

  test("leaves out the rulers of a sideways chart", async () => {
    const chart = await rotateChart(await drawChart(PATTERN, { rulers: "cells" }), 1);
    expectChartCorners({ ...chart, grid: { width: PATTERN.height, height: PATTERN.width } });
  });

  test.each(["gradient", "noise", "text"] as const)(
    "proposes nothing for a picture of kind %s",
    async (kind) => {
      expect(proposeCorners(await generateNonChart(kind, 1))).toBeNull();
    },
  );

  test("proposes nothing for a single pixel", () => {
    expect(proposeCorners({ width: 1, height: 1, pixels: new Uint8Array(4) })).toBeNull();
  });
});
