import { runInline } from "@/lib/backgroundRunner";
import { rotateChart } from "@/test/charts/chart";
import { generateChart } from "@/test/charts/generateChart";
import { photographChart } from "@/test/charts/photographChart";
import { createWorkletRunner } from "@/test/createWorkletRunner";

import { recognizeChart } from "./recognizeChart";

const size = { width: 12, height: 10 };

async function createSidewaysPhoto() {
  const chart = await generateChart(1, { size, style: { cellSize: 24 } });
  return rotateChart(await photographChart(chart, 1), 1);
}

function createUnlabeledChart() {
  return generateChart(2, { size, style: { labels: "none", hasWatermark: true }, jpegQuality: 70 });
}

test.each([
  ["a sideways photo with codes", createSidewaysPhoto],
  ["a watermarked chart without codes", createUnlabeledChart],
])("%s gives the same result on a worklet runtime", async (_description, createChart) => {
  const { image, corners } = await createChart();
  const expected = await recognizeChart({ image, corners }, { runInBackground: runInline });

  const result = await recognizeChart(
    { image, corners },
    { runInBackground: createWorkletRunner() },
  );

  expect(result).toHaveProperty("matches");
  // Typed arrays from another context have other prototypes.
  expect(JSON.stringify(result)).toBe(JSON.stringify(expected));
});
