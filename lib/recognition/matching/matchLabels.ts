"worklet";

import type { Cluster } from "../cells/clusterCells";
import type { CellSamples } from "../cells/sampleCells";
import type { CellMatches } from "../types";
import type { Decision } from "./decideCodes";

export function matchLabels(
  samples: CellSamples,
  clusters: readonly Cluster[],
  decisions: readonly Decision[],
): CellMatches {
  const cells = new Uint16Array(samples.width * samples.height);
  const confidences = new Float32Array(cells.length);
  clusters.forEach((cluster, index) => {
    for (const cell of cluster.cells) {
      cells[cell] = decisions[index].code;
      confidences[cell] = decisions[index].confidence;
    }
  });
  return { cells, confidences };
}
