"worklet";

import { getColorTolerance } from "../cells/clusterCells";
import type { CellSamples } from "../cells/sampleCells";
import type { ReadCluster } from "../labels/readClusters";
import type { RecognizedChart } from "../types";
import { compareWithPalette } from "./compareWithPalette";
import { decideCodes } from "./decideCodes";
import { isPaperColor, matchColors } from "./matchColors";
import { matchLabels } from "./matchLabels";

/** A chart has printed codes if they are on most of the cells that must be beads. */
function hasPrintedCodes(clusters: readonly ReadCluster[]): boolean {
  let labelledCount = 0;
  let unlabelledCount = 0;
  for (const { cells, color, reading } of clusters) {
    if (reading.text > 0.5) labelledCount += cells.length;
    else if (!isPaperColor(color)) unlabelledCount += cells.length;
  }
  return labelledCount > unlabelledCount / 4;
}

/** Gives every cell a code, by its color and, if the chart has labels, also by its label. */
export function matchCells(
  samples: CellSamples,
  clusters: ReadCluster[],
): Omit<RecognizedChart, "lattice"> {
  const hasLabels = hasPrintedCodes(clusters);
  const color = matchColors(samples, clusters, hasLabels);
  if (!hasLabels) return { method: "color", matches: { color } };

  const comparison = compareWithPalette(clusters);
  const decisions = decideCodes(clusters, comparison, getColorTolerance(samples));
  const label = matchLabels(samples, clusters, decisions);
  return { method: comparison.isOtherBrand ? "color" : "label", matches: { color, label } };
}
