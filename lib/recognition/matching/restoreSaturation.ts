"worklet";

import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import { OPAQUE_STANDARD_COLORS } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";
import type { CellSamples } from "../cells/sampleCells";
import { clamp, computeQuantile, computeSum, findLargestIndex } from "../cells/statistics";
import type { FlatColor } from "./findFlatColors";

/** A print and a camera together lose up to about a third of the saturation. */
const SATURATION_GAINS = [1, 1.05, 1.1, 1.15, 1.2, 1.25, 1.3, 1.35, 1.4];
/** Only the largest colors, which are the most exact, choose the gain. */
const MAX_COLOR_COUNT = 16;

function saturate(rgb: number[], gain: number): Lab {
  const gray = computeSum(rgb) / 3;
  const [red, green, blue] = rgb.map((channel) => clamp(gray + (channel - gray) * gain, 0, 255));
  return convertRgbToLab(red, green, blue);
}

function measurePaletteDistance(color: Lab): number {
  return Math.sqrt(
    Math.min(...OPAQUE_STANDARD_COLORS.map(({ lab }) => measureSquaredFillDistance(color, lab))),
  );
}

/** A photo's `flatColors`, fullest first, at the saturation that brings them closest to the palette. */
export function restoreSaturation(
  { colors }: CellSamples,
  flatColors: readonly FlatColor[],
): Lab[] {
  const medians = flatColors.map(({ cells }) =>
    [0, 1, 2].map((channel) =>
      computeQuantile(
        cells.map((cell) => colors[3 * cell + channel]),
        0.5,
      ),
    ),
  );
  const scores = SATURATION_GAINS.map((gain) => {
    const costs = medians
      .slice(0, MAX_COLOR_COUNT)
      .map(
        (rgb, index) =>
          Math.log(1 + flatColors[index].cells.length) *
          measurePaletteDistance(saturate(rgb, gain)),
      );
    return -computeSum(costs);
  });
  const gain = SATURATION_GAINS[findLargestIndex(scores)];
  return medians.map((rgb) => saturate(rgb, gain));
}
