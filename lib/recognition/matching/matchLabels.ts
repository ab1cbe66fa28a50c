"worklet";

import { getColorTolerance } from "../cells/clusterCells";
import type { CellSamples } from "../cells/sampleCells";
import type { ReadCluster } from "../labels/readClusters";
import type { CellMatches } from "../types";
import type { PaletteComparison } from "./compareWithPalette";
import { decideCodes } from "./decideCodes";

/** Writes into `matches` the code that the label gives each cell of `beadClusters`. */
export function matchLabels(
  samples: CellSamples,
  beadClusters: readonly ReadCluster[],
  comparison: PaletteComparison,
  matches: CellMatches,
): void {
  const decisions = decideCodes(beadClusters, comparison, getColorTolerance(samples));
  beadClusters.forEach((cluster, index) => {
    for (const cell of cluster.cells) {
      matches.cells[cell] = decisions[index].code;
      matches.confidences[cell] *= decisions[index].confidence;
    }
  });
}
