import type { Chart } from "@/test/charts/chart";
import { generateChart } from "@/test/charts/generateChart";
import { photographChart } from "@/test/charts/photographChart";
import { createFakeLabelReader } from "@/test/FakeLabelReader";

import { findLattice } from "../grid/findLattice";
import type { Lattice } from "../types";
import { sampleCells } from "./sampleCells";

function sampleChart(chart: Chart) {
  return sampleCells(chart.image, findLattice(chart) as Lattice, createFakeLabelReader()).samples;
}

function generateCompressedChart() {
  return generateChart(1019, { style: { labels: "none", colorDeviation: 0 }, jpegQuality: 94 });
}

test("compression noise is not taken for uneven light", async () => {
  expect(sampleChart(await generateCompressedChart()).isPhoto).toBe(false);
});

test("a photo of the same chart is corrected for its light", async () => {
  const photo = await photographChart(await generateCompressedChart(), 1);

  expect(sampleChart(photo).isPhoto).toBe(true);
});
