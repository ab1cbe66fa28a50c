"worklet";

import { convertRgbToLab, type Lab } from "@/lib/color/lab";

import { averageColors, measureSquaredFillDistance } from "./fillDistance";
import { createInkTemplate, type InkTemplate, measureInkDistance } from "./inkTemplate";
import type { CellSamples } from "./sampleCells";
import { listScatteredIndexes } from "./statistics";

/** Cells with the same fill and the same label, which are read and matched as one. */
export type Cluster = { cells: Uint16Array; color: Lab; template: InkTemplate };

type GrowingCluster = Omit<Cluster, "cells"> & { cells: number[] };

/** The fill distance that cells of one cluster may have: a floor, and more for each level of noise. */
const COLOR_TOLERANCE = { lossless: 0.15, lossy: 2, perNoiseLevel: 0.5, photo: 2, max: 10 };
/** The share of a cell's ink that its cluster may leave unexplained. */
const INK_TOLERANCE = 0.08;
/** Each cluster costs one reading, so both tolerances double by the time there are this many. */
const CLUSTER_BUDGET = 160;
/** A cluster this close, in tolerances, is taken without trying the others. */
const CONCLUSIVE_COST = 0.3;
/** More cells no longer improve a cluster's mean. */
const MAX_AVERAGED_CELLS = 64;
/** The cell counts at which a growing cluster's mean is computed again. */
const REFRESH_SIZES = [3, 12];
/** The side, in Lab units, of the bins for which the nearby clusters are cached. */
const BIN_SIZE = 2;

export function getColorTolerance({ noise, isPhoto }: CellSamples): number {
  const { lossless, lossy, perNoiseLevel, photo, max } = COLOR_TOLERANCE;
  if (noise === 0 && !isPhoto) return lossless;
  return Math.min(max, lossy + perNoiseLevel * noise + (isPhoto ? photo : 0));
}

export function getCellColor({ colors }: CellSamples, cell: number): Lab {
  return convertRgbToLab(colors[3 * cell], colors[3 * cell + 1], colors[3 * cell + 2]);
}

function createCluster(samples: CellSamples, cells: number[]): GrowingCluster {
  const averagedCells = cells.slice(0, MAX_AVERAGED_CELLS);
  return {
    cells,
    color: averageColors(averagedCells.map((cell) => getCellColor(samples, cell))),
    template: createInkTemplate(samples.inks, averagedCells),
  };
}

/** Returns a function that lists the clusters near a color. `clusters` may grow between calls. */
function createClusterIndex(
  clusters: GrowingCluster[],
  radius: number,
): (color: Lab) => GrowingCluster[] {
  const bins = new Map<number, { nearby: GrowingCluster[]; checkedCount: number }>();
  const squaredRadius = (radius + 1.3 * BIN_SIZE) ** 2;
  return (color) => {
    const key =
      ((color.l / BIN_SIZE) << 16) +
      ((color.a / BIN_SIZE + 128) << 8) +
      ((color.b / BIN_SIZE + 128) | 0);
    const bin = bins.get(key) ?? { nearby: [], checkedCount: 0 };
    if (bin.checkedCount === 0) bins.set(key, bin);
    for (; bin.checkedCount < clusters.length; bin.checkedCount++) {
      const cluster = clusters[bin.checkedCount];
      if (measureSquaredFillDistance(color, cluster.color) < squaredRadius)
        bin.nearby.push(cluster);
    }
    return bin.nearby;
  };
}

/** Puts each cell in the nearest cluster within the tolerances, or in a new one. Largest first. */
export function clusterCells(samples: CellSamples): Cluster[] {
  const colorTolerance = getColorTolerance(samples);
  const clusters: GrowingCluster[] = [];
  const listNearbyClusters = createClusterIndex(clusters, 2 * colorTolerance);
  const cellCount = samples.width * samples.height;

  for (const cell of listScatteredIndexes(cellCount, cellCount)) {
    const color = getCellColor(samples, cell);
    const nearby = listNearbyClusters(color);
    let bestCost = 1 + (clusters.length / CLUSTER_BUDGET) ** 2;
    let bestRank = -1;
    for (let rank = 0; rank < nearby.length && bestCost > CONCLUSIVE_COST; rank++) {
      let cost = measureSquaredFillDistance(color, nearby[rank].color) / colorTolerance ** 2;
      if (cost >= bestCost) continue;
      cost += measureInkDistance(samples.inks, cell, nearby[rank].template) / INK_TOLERANCE;
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestRank = rank;
    }
    if (bestRank < 0) {
      clusters.push(createCluster(samples, [cell]));
      continue;
    }
    const best = nearby[bestRank];
    // The next cell of this color most likely belongs to the same cluster.
    nearby[bestRank] = nearby[0];
    nearby[0] = best;
    const size = best.cells.push(cell);
    if (REFRESH_SIZES.includes(size)) Object.assign(best, createCluster(samples, best.cells));
  }
  return clusters
    .map((cluster) => (cluster.cells.length > 1 ? createCluster(samples, cluster.cells) : cluster))
    .map((cluster) => ({ ...cluster, cells: Uint16Array.from(cluster.cells) }))
    .sort((first, second) => second.cells.length - first.cells.length);
}
