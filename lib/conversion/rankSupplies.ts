"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import type { Lab } from "@/lib/color/lab";

import type { ColorBin } from "./binColors";
import type { BeadSupply } from "./types";

/** A color beyond this ΔE94 is rarely a bin's best, so the cheaper formula will do for it. */
const MAX_NEAR_DISTANCE = 18;
/** ΔE94 can be below ΔE2000, and an estimate must not beat an exact distance. */
const FAR_PENALTY = 1.1;
/** Sorting packs a distance and an index, of a bin or a supply, into one integer. */
const INDEX_RADIX = 1024;
const DISTANCE_STEPS_PER_UNIT = 100;

/** A bin with its distance to every supply. A supply's index is its position in the options. */
export type RankedBin = ColorBin & {
  /** By supply index: ΔE2000, or an estimate of it for a far color. */
  distances: Float32Array;
  supplyIndexesNearestFirst: Uint32Array;
};

/** The indexes of `distances`, smallest first. A typed array sorts natively, without a comparator. */
export function sortIndexesByDistance(distances: Float32Array): Uint32Array {
  const count = distances.length;
  const keys = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    keys[index] = ((distances[index] * DISTANCE_STEPS_PER_UNIT) | 0) * INDEX_RADIX + index;
  }
  keys.sort();
  for (let rank = 0; rank < count; rank++) keys[rank] %= INDEX_RADIX;
  return keys;
}

function computeChroma({ a, b }: Lab): number {
  return Math.hypot(a, b);
}

function measureDistances(lab: Lab, supplies: BeadSupply[], chromas: number[]): Float32Array {
  const { l, a, b } = lab;
  const chroma = computeChroma(lab);
  const distances = new Float32Array(supplies.length);
  for (let index = 0; index < supplies.length; index++) {
    const other = supplies[index].lab;
    const deltaL = other.l - l;
    const deltaA = other.a - a;
    const deltaB = other.b - b;
    const deltaChroma = chromas[index] - chroma;
    const squaredDeltaChroma = deltaChroma * deltaChroma;
    const squaredDeltaHue = deltaA * deltaA + deltaB * deltaB - squaredDeltaChroma;
    const meanChroma = chroma + deltaChroma / 2;
    const chromaScale = 1 + 0.045 * meanChroma;
    const hueScale = 1 + 0.015 * meanChroma;
    const deltaE94 = Math.sqrt(
      deltaL * deltaL +
        squaredDeltaChroma / (chromaScale * chromaScale) +
        squaredDeltaHue / (hueScale * hueScale),
    );
    distances[index] =
      deltaE94 > MAX_NEAR_DISTANCE ? FAR_PENALTY * deltaE94 : computeDeltaE2000(lab, other);
  }
  return distances;
}

export function rankSupplies(bins: ColorBin[], supplies: BeadSupply[]): RankedBin[] {
  const chromas = supplies.map(({ lab }) => computeChroma(lab));
  return bins.map((bin) => {
    const distances = measureDistances(bin.lab, supplies, chromas);
    return { ...bin, distances, supplyIndexesNearestFirst: sortIndexesByDistance(distances) };
  });
}
