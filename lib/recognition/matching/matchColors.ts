"worklet";

import type { Lab } from "@/lib/color/lab";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { getColorTolerance } from "../cells/clusterCells";
import { measureSquaredFillDistance } from "../cells/fillDistance";
import type { CellSamples } from "../cells/sampleCells";
import type { ReadCluster } from "../labels/readClusters";
import type { CellMatches } from "../types";
import type { Decision } from "./decideCodes";
import { findNearestColor } from "./findNearestColor";

export function isPaperColor({ l, a, b }: Lab): boolean {
  return l > 88 && Math.hypot(a, b) < 4;
}

export function matchColors(
  samples: CellSamples,
  clusters: readonly ReadCluster[],
  hasLabels: boolean,
): CellMatches {
  const cells = new Uint16Array(samples.width * samples.height);
  const confidences = new Float32Array(cells.length);
  const tolerance = getColorTolerance(samples);
  const groups: (Decision & { color: Lab })[] = [];
  for (const { color, reading, cells: members } of clusters) {
    let group = groups.find(
      (known) => measureSquaredFillDistance(color, known.color) < tolerance ** 2,
    );
    if (!group) groups.push((group = { color, ...findNearestColor(color, 0.5) }));
    const isEmpty = hasLabels ? reading.blank > 0.5 : isPaperColor(color);
    for (const cell of members) {
      cells[cell] = isEmpty ? EMPTY_CELL : group.code;
      confidences[cell] = isEmpty ? 1 : group.confidence;
    }
  }
  return { cells, confidences };
}
