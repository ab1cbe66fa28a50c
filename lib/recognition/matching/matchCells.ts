"worklet";

import { EMPTY_CELL } from "@/lib/pattern/grid";

import type { CellSamples } from "../cells/sampleCells";
import { hasPrintedCodes, type ReadCluster } from "../labels/readClusters";
import type { CellMatches, RecognizedChart } from "../types";
import { compareWithPalette } from "./compareWithPalette";
import { findPaperClusters, findUnlabeledClusters } from "./findEmptyClusters";
import { matchColors } from "./matchColors";
import { matchLabels } from "./matchLabels";

/** Empty cells, each with the confidence of the decision between empty and bead. */
function createEmptyMatches(
  samples: CellSamples,
  clusters: readonly ReadCluster[],
  emptyProbabilities: readonly number[],
): CellMatches {
  const cells = new Uint16Array(samples.width * samples.height).fill(EMPTY_CELL);
  const confidences = new Float32Array(cells.length);
  clusters.forEach((cluster, index) => {
    const confidence = Math.abs(2 * emptyProbabilities[index] - 1);
    for (const cell of cluster.cells) confidences[cell] = confidence;
  });
  return { cells, confidences };
}

/** Gives every cell a code by its color and, if the chart has labels, another by its label. */
export function matchCells(
  samples: CellSamples,
  clusters: ReadCluster[],
): Omit<RecognizedChart, "lattice"> {
  const hasLabels = hasPrintedCodes(clusters);
  const emptyProbabilities = hasLabels
    ? findUnlabeledClusters(samples, clusters)
    : findPaperClusters(samples, clusters);
  const beadClusters = clusters.filter((_, index) => emptyProbabilities[index] < 0.5);
  const emptyClusters = clusters.filter((_, index) => emptyProbabilities[index] >= 0.5);

  const color = createEmptyMatches(samples, clusters, emptyProbabilities);
  matchColors(samples, { beadClusters, emptyClusters }, hasLabels, color);
  if (!hasLabels) return { method: "color", matches: { color } };

  const comparison = compareWithPalette(beadClusters);
  const label = createEmptyMatches(samples, clusters, emptyProbabilities);
  matchLabels(samples, beadClusters, comparison, label);
  return { method: comparison.isOtherBrand ? "color" : "label", matches: { color, label } };
}
