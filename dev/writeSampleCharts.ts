// Draws the sample charts that the Scan screen offers in development. Existing files are kept.
import { existsSync, mkdirSync } from "node:fs";
import { dirname, join } from "node:path";

import { openImage, type Chart } from "@/test/charts/chart";
import { drawChart } from "@/test/charts/drawChart";
import { photographChart } from "@/test/charts/photographChart";
import { SAMPLE_ART } from "@/test/sampleArt";

import { SAMPLE_CHART_PATHS } from "./sampleCharts";

const PHOTO_SEED = 1;

const DRAWINGS: Record<(typeof SAMPLE_CHART_PATHS)[number], () => Promise<Chart>> = {
  "samples/labeled.jpg": () => drawChart(SAMPLE_ART["Autumn fox"], { cellSize: 36 }),
  "samples/photographed.jpg": async () =>
    photographChart(await drawChart(SAMPLE_ART["Strawberry coaster"]), PHOTO_SEED),
  "samples/unlabeled.jpg": () =>
    drawChart(SAMPLE_ART["Little whale"], { labels: "none", cellShape: "round", legend: "none" }),
};

async function writeSampleCharts(): Promise<void> {
  for (const path of SAMPLE_CHART_PATHS) {
    const filePath = join(__dirname, "public", path);
    if (existsSync(filePath)) continue;
    mkdirSync(dirname(filePath), { recursive: true });
    const { image } = await DRAWINGS[path]();
    await openImage(image).jpeg({ quality: 92 }).toFile(filePath);
  }
}

void writeSampleCharts();
