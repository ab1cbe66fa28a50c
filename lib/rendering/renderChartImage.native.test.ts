import { readFileSync } from "node:fs";

import { Skia } from "@shopify/react-native-skia";

import { runInline } from "@/lib/backgroundRunner";
import { layOutChartImage } from "@/lib/export/chartImageLayout";
import { proposeCorners } from "@/lib/recognition/grid/proposeCorners";
import { recognizeChart } from "@/lib/recognition/recognizeChart";
import { createRainbowGrid } from "@/test/createRainbowGrid";
import { decodePicture } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { renderChartImage } from "./renderChartImage";

const fontBytes = readFileSync("node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf");
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fontBytes));

test("the largest pattern gets 20 px a cell", () => {
  expect(layOutChartImage(createRainbowGrid(200), false).cellArea.width).toBe(200 * 20);
});

test.each([
  ["a figure with white beads", SAMPLE_ART["Autumn fox"]],
  ["the smallest size", createRainbowGrid(5)],
  ["all 291 colors", createRainbowGrid(40, 27)],
  ["the largest size", createRainbowGrid(200)],
])("scanning the exported chart of %s gives back every cell", async (_description, grid) => {
  const image = await decodePicture(
    Buffer.from(renderChartImage(typeface, "Round trip", grid, false)),
  );

  const chart = await recognizeChart(
    { image, corners: proposeCorners(image) },
    { runInBackground: runInline },
  );

  expect(chart.lattice).toMatchObject({ width: grid.width, height: grid.height });
  const wrongCells = chart.matches[chart.method].cells.filter(
    (cell, index) => cell !== grid.cells[index],
  );
  expect(wrongCells.length).toBe(0);
});
