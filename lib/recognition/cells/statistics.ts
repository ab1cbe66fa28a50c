"worklet";

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** The value that `fraction` of `values` are below, or 0 for no values. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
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

/** Solves a symmetric positive definite system by Gaussian elimination, overwriting both inputs. */
export function solveLinearSystem(matrix: Float64Array, vector: Float64Array): Float64Array {
  const size = vector.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = pivot + 1; row < size; row++) {
      const factor = matrix[row * size + pivot] / matrix[pivot * size + pivot];
      if (factor === 0) continue;
      for (let column = pivot; column < size; column++) {
        matrix[row * size + column] -= factor * matrix[pivot * size + column];
      }
      vector[row] -= factor * vector[pivot];
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let column = row + 1; column < size; column++) {
      vector[row] -= matrix[row * size + column] * vector[column];
    }
    vector[row] /= matrix[row * size + row];
  }
  return vector;
}
