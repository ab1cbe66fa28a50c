"worklet";

import type { Lab } from "@/lib/color/lab";

/** Each bin costs one distance for each bead color, the largest part of a conversion. */
const MAX_BIN_COUNT = 900;
/** The side of the first bins in Lab units, and its growth until the bins are few enough. */
const INITIAL_BIN_SIDE = 1;
const BIN_SIDE_GROWTH = 1.45;
/** Lab's a and b stay within ±128. */
const KEY_RADIX = 512;

/** Cells of nearly one color, with their mean. */
export type ColorBin = { lab: Lab; cellIndexes: number[] };

function mergeBins(bins: ColorBin[], side: number): ColorBin[] {
  const binsByKey = new Map<number, ColorBin>();
  for (const bin of bins) {
    const { l, a, b } = bin.lab;
    const key =
      (Math.round(l / side) * KEY_RADIX + Math.round(a / side)) * KEY_RADIX + Math.round(b / side);
    const target = binsByKey.get(key);
    if (!target) {
      binsByKey.set(key, bin);
      continue;
    }
    for (const cellIndex of bin.cellIndexes) target.cellIndexes.push(cellIndex);
    const share = bin.cellIndexes.length / target.cellIndexes.length;
    const mean = target.lab;
    target.lab = {
      l: mean.l + (l - mean.l) * share,
      a: mean.a + (a - mean.a) * share,
      b: mean.b + (b - mean.b) * share,
    };
  }
  return [...binsByKey.values()];
}

export function binColors(colors: (Lab | null)[]): ColorBin[] {
  let bins: ColorBin[] = [];
  colors.forEach((lab, cellIndex) => {
    if (lab) bins.push({ lab, cellIndexes: [cellIndex] });
  });
  for (let side = INITIAL_BIN_SIDE; bins.length > MAX_BIN_COUNT; side *= BIN_SIDE_GROWTH) {
    bins = mergeBins(bins, side);
  }
  return bins;
}
