"worklet";

import { countCells } from "./binColors";
import { sortIndexesByDistance, type RankedBin } from "./rankSupplies";
import type { BeadSupply, ConversionOptions } from "./types";

/** The cost of a cell that no chosen color has a bead for: above any color distance. */
const UNFILLED_COST = 300;

export type Candidate = BeadSupply & {
  supplyIndex: number;
  /** Only for a limited supply, whose beads go to the nearest bins. */
  binIndexesNearestFirst?: Uint32Array;
};

function createCandidate(supply: BeadSupply, supplyIndex: number, bins: RankedBin[]): Candidate {
  if (supply.quantity === Infinity) return { ...supply, supplyIndex };
  const distances = new Float32Array(bins.map((bin) => bin.distances[supplyIndex]));
  return { ...supply, supplyIndex, binIndexesNearestFirst: sortIndexesByDistance(distances) };
}

/** The mean cost of each bin's cells when each takes the nearest chosen color that has beads left. */
function computeBinCosts(bins: RankedBin[], chosen: Candidate[], supplyCount: number): number[] {
  const beadsLeft = new Array<number>(supplyCount).fill(0);
  for (const { supplyIndex, quantity } of chosen) beadsLeft[supplyIndex] = quantity;
  return bins.map(({ cellCount, distances, supplyIndexesNearestFirst }) => {
    let unfilledCount = cellCount;
    let totalCost = 0;
    for (let rank = 0; rank < supplyCount && unfilledCount > 0; rank++) {
      const supplyIndex = supplyIndexesNearestFirst[rank];
      if (beadsLeft[supplyIndex] === 0) continue;
      const takenCount = Math.min(unfilledCount, beadsLeft[supplyIndex]);
      beadsLeft[supplyIndex] -= takenCount;
      unfilledCount -= takenCount;
      totalCost += takenCount * distances[supplyIndex];
    }
    return (totalCost + unfilledCount * UNFILLED_COST) / cellCount;
  });
}

/** By supply index, how much adding that color would lower the total cost if it never ran out. */
function computeUnlimitedGains(
  bins: RankedBin[],
  costs: number[],
  supplyCount: number,
): Float64Array {
  const gains = new Float64Array(supplyCount);
  bins.forEach(({ cellCount, distances, supplyIndexesNearestFirst }, binIndex) => {
    const cost = costs[binIndex];
    for (let rank = 0; rank < supplyCount; rank++) {
      const supplyIndex = supplyIndexesNearestFirst[rank];
      const saving = cost - distances[supplyIndex];
      if (saving <= 0) break;
      gains[supplyIndex] += cellCount * saving;
    }
  });
  return gains;
}

function computeLimitedGain(
  { supplyIndex, quantity }: Candidate,
  binIndexesNearestFirst: Uint32Array,
  bins: RankedBin[],
  costs: number[],
): number {
  let gain = 0;
  let beadsLeft = quantity;
  for (let rank = 0; rank < bins.length && beadsLeft > 0; rank++) {
    const binIndex = binIndexesNearestFirst[rank];
    const saving = costs[binIndex] - bins[binIndex].distances[supplyIndex];
    if (saving <= 0) continue;
    const takenCount = Math.min(bins[binIndex].cellCount, beadsLeft);
    gain += takenCount * saving;
    beadsLeft -= takenCount;
  }
  return gain;
}

/** `chosen` with the color whose beads lower the total cost most, if any color lowers it. */
function addBestColor(
  chosen: Candidate[],
  candidates: Candidate[],
  bins: RankedBin[],
): Candidate[] {
  const costs = computeBinCosts(bins, chosen, candidates.length);
  const unlimitedGains = computeUnlimitedGains(bins, costs, candidates.length);
  let best: Candidate | undefined;
  let bestGain = 0;
  for (const candidate of candidates) {
    const { supplyIndex, binIndexesNearestFirst } = candidate;
    if (unlimitedGains[supplyIndex] <= bestGain || chosen.includes(candidate)) continue;
    const gain = binIndexesNearestFirst
      ? computeLimitedGain(candidate, binIndexesNearestFirst, bins, costs)
      : unlimitedGains[supplyIndex];
    if (gain > bestGain) [best, bestGain] = [candidate, gain];
  }
  return best ? [...chosen, best] : chosen;
}

export function sumQuantities(supplies: BeadSupply[]): number {
  return supplies.reduce((total, { quantity }) => total + quantity, 0);
}

export function sortByQuantity<Supply extends BeadSupply>(supplies: Supply[]): Supply[] {
  // Subtracting would give NaN for two unlimited supplies.
  return [...supplies].sort(
    (first, second) =>
      Number(first.quantity < second.quantity) - Number(first.quantity > second.quantity),
  );
}

/** Trades the scarcest chosen colors for the most plentiful others until every cell can be filled. */
function coverBeadCount(
  candidates: Candidate[],
  chosen: Candidate[],
  maxColorCount: number,
  beadCount: number,
): Candidate[] {
  let result = chosen;
  for (const candidate of sortByQuantity(candidates)) {
    if (sumQuantities(result) >= beadCount) break;
    if (!result.includes(candidate))
      result = sortByQuantity([...result, candidate]).slice(0, maxColorCount);
  }
  return result;
}

/** Dithering mixes colors that are nearest to no cell, so spare picks go to the largest bins' runners-up. */
function addMixingColors(
  candidates: Candidate[],
  chosen: Candidate[],
  maxColorCount: number,
  bins: RankedBin[],
): Candidate[] {
  const binsLargestFirst = [...bins].sort((first, second) => second.cellCount - first.cellCount);
  const result = [...chosen];
  for (const { supplyIndexesNearestFirst } of binsLargestFirst) {
    const runnerUp = supplyIndexesNearestFirst.find((index) => !result.includes(candidates[index]));
    if (result.length >= maxColorCount || runnerUp === undefined) break;
    result.push(candidates[runnerUp]);
  }
  return result;
}

/**
 * Picks up to `maxColorCount` colors for the lowest total ΔE2000: greedily, then by reconsidering
 * each pick, because an early one is a compromise that later picks make redundant.
 */
export function chooseColors(
  bins: RankedBin[],
  { supplies, maxColorCount, isDithered }: ConversionOptions,
): Candidate[] {
  const candidates = supplies.map((supply, index) => createCandidate(supply, index, bins));
  let chosen: Candidate[] = [];
  for (let pickIndex = 0; pickIndex < maxColorCount; pickIndex++) {
    chosen = addBestColor(chosen, candidates, bins);
  }
  for (let swapIndex = 0; swapIndex < maxColorCount; swapIndex++) {
    chosen = addBestColor(chosen.slice(1), candidates, bins);
  }
  if (isDithered) chosen = addMixingColors(candidates, chosen, maxColorCount, bins);
  return coverBeadCount(candidates, chosen, maxColorCount, countCells(bins));
}
