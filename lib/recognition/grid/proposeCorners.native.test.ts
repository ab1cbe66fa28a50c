import { drawChart } from "@/test/charts/drawChart";
import { createTestPattern } from "@/test/geometry";
import { createWorkletRunner } from "@/test/createWorkletRunner";

import { proposeCorners } from "./proposeCorners";

test("proposeCorners gives the same corners on a worklet runtime", async () => {
  const { image } = await drawChart(createTestPattern({ width: 12, height: 10 }), {
    rulers: "cells",
  });
  const expectedCorners = proposeCorners(image);
  expect(expectedCorners).not.toBeNull();
  expect(await createWorkletRunner()(proposeCorners, image)).toEqual(expectedCorners);
});
