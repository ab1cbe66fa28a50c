"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { computeDeltaE76 } from "@/lib/color/deltaE76";

import type { ColorBin } from "./binColors";
import type { BeadSupply, ConversionOptions } from "./types";

/** The cost of a cell that no chosen color has a bead for: above any color distance. */
const UNFILLED_COST = 300;
/** Beyond this Lab distance, plus a share of the bin's chroma, a color is too far to need ΔE2000. */
const FAR_DISTANCE = 25;
const FAR_CHROMA_SHARE = 0.6;
/** Sorting packs a distance and a bin index into one integer. */
const BIN_INDEX_RADIX = 1024;
const DISTANCE_STEPS_PER_UNIT = 100;

export type Candidate = BeadSupply & {
  /** To each bin: ΔE2000, or the larger Lab distance for a far one. */
  distances: Float32Array;
  binsNearestFirst: Uint32Array;
};

function createCandidate(supply: BeadSupply, bins: ColorBin[], farDistances: number[]): Candidate {
  const distances = new Float32Array(bins.length);
  const sortKeys = new Uint32Array(bins.length);
  for (let binIndex = 0; binIndex < bins.length; binIndex++) {
    const { lab } = bins[binIndex];
    const labDistance = computeDeltaE76(lab, supply.lab);
    const isFar = labDistance > farDistances[binIndex];
    distances[binIndex] = isFar ? labDistance : computeDeltaE2000(lab, supply.lab);
    sortKeys[binIndex] =
      Math.round(distances[binIndex] * DISTANCE_STEPS_PER_UNIT) * BIN_INDEX_RADIX + binIndex;
  }
  return {
    ...supply,
    distances,
    binsNearestFirst: sortKeys.sort().map((key) => key % BIN_INDEX_RADIX),
  };
}

/** The mean cost of each bin's cells when each takes the nearest chosen color that has beads left. */
function computeBinCosts(chosen: Candidate[], cellCounts: number[]): number[] {
  const beadsLeft = chosen.map(({ quantity }) => quantity);
  return cellCounts.map((cellCount, binIndex) => {
    let [unfilledCount, totalCost] = [cellCount, 0];
    while (unfilledCount > 0) {
      let [nearestIndex, distance] = [-1, UNFILLED_COST];
      for (let index = 0; index < chosen.length; index++) {
        if (beadsLeft[index] <= 0 || chosen[index].distances[binIndex] >= distance) continue;
        nearestIndex = index;
        distance = chosen[index].distances[binIndex];
      }
      if (nearestIndex < 0) break;
      const takenCount = Math.min(unfilledCount, beadsLeft[nearestIndex]);
      beadsLeft[nearestIndex] -= takenCount;
      unfilledCount -= takenCount;
      totalCost += takenCount * distance;
    }
    return (totalCost + unfilledCount * UNFILLED_COST) / cellCount;
  });
}

/** The unchosen color whose beads lower the total cost most, or none if no color lowers it. */
function findBestAddition(
  candidates: Candidate[],
  chosen: Candidate[],
  cellCounts: number[],
): Candidate[] {
  const costs = computeBinCosts(chosen, cellCounts);
  const maxCost = Math.max(...costs);
  let best: Candidate[] = [];
  let bestGain = 0;
  for (const candidate of candidates) {
    const { distances, binsNearestFirst } = candidate;
    let gain = 0;
    let beadsLeft = candidate.quantity;
    for (let rank = 0; rank < cellCounts.length && beadsLeft > 0; rank++) {
      const binIndex = binsNearestFirst[rank];
      const distance = distances[binIndex];
      if (distance >= maxCost) break;
      if (distance >= costs[binIndex]) continue;
      const takenCount = Math.min(cellCounts[binIndex], beadsLeft);
      gain += takenCount * (costs[binIndex] - distance);
      beadsLeft -= takenCount;
    }
    if (gain > bestGain && !chosen.includes(candidate)) [best, bestGain] = [[candidate], gain];
  }
  return best;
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
  cellCounts: number[],
): Candidate[] {
  const binsLargestFirst = [...cellCounts.keys()].sort(
    (first, second) => cellCounts[second] - cellCounts[first],
  );
  const result = [...chosen];
  for (const binIndex of binsLargestFirst) {
    const unchosen = candidates.filter((candidate) => !result.includes(candidate));
    if (result.length >= maxColorCount || unchosen.length === 0) break;
    result.push(
      unchosen.reduce((best, candidate) =>
        candidate.distances[binIndex] < best.distances[binIndex] ? candidate : best,
      ),
    );
  }
  return result;
}

/**
 * Picks up to `maxColorCount` colors for the lowest total ΔE2000: greedily, then by reconsidering
 * each pick, because an early one is a compromise that later picks make redundant.
 */
export function chooseColors(
  bins: ColorBin[],
  { supplies, maxColorCount, isDithered }: ConversionOptions,
): Candidate[] {
  const farDistances = bins.map(
    ({ lab }) => FAR_DISTANCE + FAR_CHROMA_SHARE * Math.hypot(lab.a, lab.b),
  );
  const candidates = supplies.map((supply) => createCandidate(supply, bins, farDistances));
  const cellCounts = bins.map(({ cellIndexes }) => cellIndexes.length);

  let chosen: Candidate[] = [];
  for (let pickIndex = 0; pickIndex < maxColorCount; pickIndex++) {
    chosen = [...chosen, ...findBestAddition(candidates, chosen, cellCounts)];
  }
  for (let swapIndex = 0; swapIndex < maxColorCount; swapIndex++) {
    const others = chosen.slice(1);
    chosen = [...others, ...findBestAddition(candidates, others, cellCounts)];
  }
  if (isDithered) chosen = addMixingColors(candidates, chosen, maxColorCount, cellCounts);
  const beadCount = cellCounts.reduce((total, count) => total + count, 0);
  return coverBeadCount(candidates, chosen, maxColorCount, beadCount);
}
