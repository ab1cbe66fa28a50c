"worklet";

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function computeSum(values: ArrayLike<number>): number {
  const { length } = values;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += values[index];
  return sum;
}

export function findLargestIndex(values: ArrayLike<number>): number {
  let best = 0;
  for (let index = 1; index < values.length; index++)
    if (values[index] > values[best]) best = index;
  return best;
}

/** The value that `fraction` of `values` are below, or 0 for no values. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

/** Up to `maxCount` distinct indexes below `total`, in an order that follows no row or column. */
export function listScatteredIndexes(total: number, maxCount: number): number[] {
  // A prime above any cell count shares no factor with `total`, so no index repeats.
  const primeStride = 1_000_003;
  return Array.from(
    { length: Math.min(total, maxCount) },
    (_, step) => ((step * primeStride) % total) | 0,
  );
}
