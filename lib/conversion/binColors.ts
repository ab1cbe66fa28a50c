"worklet";

import type { Lab } from "@/lib/color/lab";

/** A cluster costs a few color distances, and a bin one for each bead color. */
const MAX_FINE_CLUSTER_COUNT = 3000;
const MAX_BIN_COUNT = 350;
/**
 * A bin with this share of the cells is merged no further, so common colors keep small bins. It is
 * above the mean share, so full bins alone never reach `MAX_BIN_COUNT`.
 */
const FULL_BIN_SHARE = 1.2 / MAX_BIN_COUNT;
/** The sides of the cubes that group colors, in Lab units. */
const FINE_CLUSTER_SIDE = 0.5;
const COARSE_CLUSTER_SIDE = 1.5;
const MIN_BIN_SIDE = 2;
const BIN_SIDE_GROWTH = 1.3;
/** Lab's a and b stay within ±128, which is ±256 of the smallest sides. */
const KEY_RADIX = 1024;

/** Cells so close in color that one comparison serves them all. */
type Cluster = { lab: Lab; cellIndexes: number[] };

/** Similar clusters, with the mean color of their cells. */
export type ColorBin = { lab: Lab; cellCount: number; clusters: Cluster[] };

export function countCells(bins: { cellCount: number }[]): number {
  return bins.reduce((total, { cellCount }) => total + cellCount, 0);
}

/** Equal for colors in one cube of `side` Lab units. */
function getCubeKey({ l, a, b }: Lab, side: number): number {
  return (
    (Math.round(l / side) * KEY_RADIX + Math.round(a / side)) * KEY_RADIX + Math.round(b / side)
  );
}

/** Moves `mean` toward `lab`, which is `share` of the new whole. */
function addToMean(mean: Lab, lab: Lab, share: number): void {
  mean.l += (lab.l - mean.l) * share;
  mean.a += (lab.a - mean.a) * share;
  mean.b += (lab.b - mean.b) * share;
}

/** Groups cells by cubes of `side` Lab units. It stops early, once there are more than `maxCount` clusters. */
function listClusters(colors: (Lab | null)[], side: number, maxCount: number): Cluster[] {
  const clusters = new Map<number, Cluster>();
  for (let cellIndex = 0; cellIndex < colors.length && clusters.size <= maxCount; cellIndex++) {
    const lab = colors[cellIndex];
    if (!lab) continue;
    const key = getCubeKey(lab, side);
    const cluster = clusters.get(key);
    if (cluster) addToMean(cluster.lab, lab, 1 / cluster.cellIndexes.push(cellIndex));
    else clusters.set(key, { lab: { ...lab }, cellIndexes: [cellIndex] });
  }
  return [...clusters.values()];
}

/** Merges, in place, the bins that lie in one cube of `side` Lab units. */
function mergeBins(bins: ColorBin[], side: number): ColorBin[] {
  const targets = new Map<number, ColorBin>();
  for (const bin of bins) {
    const key = getCubeKey(bin.lab, side);
    const target = targets.get(key);
    if (target) {
      target.clusters.push(...bin.clusters);
      target.cellCount += bin.cellCount;
      addToMean(target.lab, bin.lab, bin.cellCount / target.cellCount);
    } else targets.set(key, bin);
  }
  return [...targets.values()];
}

/** Groups the cells that have a color into clusters, and the clusters into bins. */
export function binColors(colors: (Lab | null)[]): ColorBin[] {
  const fineClusters = listClusters(colors, FINE_CLUSTER_SIDE, MAX_FINE_CLUSTER_COUNT);
  const clusters =
    fineClusters.length > MAX_FINE_CLUSTER_COUNT
      ? listClusters(colors, COARSE_CLUSTER_SIDE, Infinity)
      : fineClusters;
  let bins = clusters.map((cluster) => ({
    lab: { ...cluster.lab },
    cellCount: cluster.cellIndexes.length,
    clusters: [cluster],
  }));
  const fullCellCount = FULL_BIN_SHARE * countCells(bins);
  for (let side = MIN_BIN_SIDE; bins.length > MAX_BIN_COUNT; side *= BIN_SIDE_GROWTH) {
    const fullBins = bins.filter(({ cellCount }) => cellCount >= fullCellCount);
    const openBins = bins.filter(({ cellCount }) => cellCount < fullCellCount);
    bins = [...fullBins, ...mergeBins(openBins, side)];
  }
  return bins;
}
