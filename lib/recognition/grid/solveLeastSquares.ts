"worklet";

/** The dot product of `terms` and the unknowns should be `value`. `weight` is 1 / variance. */
export type Equation = { terms: number[]; value: number; weight: number };

/** The most likely unknowns, given that each lies around 0 with its `priorDeviations` entry. */
export function solveLeastSquares(equations: Equation[], priorDeviations: number[]): number[] {
  const count = priorDeviations.length;
  // The upper triangle of the normal equations, with their right side in the last column.
  const rows = priorDeviations.map((deviation, index) => {
    const row = new Float64Array(count + 1);
    row[index] = 1 / deviation ** 2;
    return row;
  });
  for (const { terms, value, weight } of equations) {
    for (let index = 0; index < count; index++) {
      const factor = terms[index] * weight;
      if (factor === 0) continue;
      const row = rows[index];
      for (let column = index; column < count; column++) row[column] += factor * terms[column];
      row[count] += factor * value;
    }
  }
  // The priors make the matrix positive definite, so elimination needs no pivoting.
  for (let pivot = 0; pivot < count; pivot++) {
    for (let index = pivot + 1; index < count; index++) {
      const factor = rows[pivot][index] / rows[pivot][pivot];
      for (let column = index; column <= count; column++) {
        rows[index][column] -= factor * rows[pivot][column];
      }
    }
  }
  const unknowns = new Array<number>(count).fill(0);
  for (let index = count - 1; index >= 0; index--) {
    let value = rows[index][count];
    for (let column = index + 1; column < count; column++) {
      value -= rows[index][column] * unknowns[column];
    }
    unknowns[index] = value / rows[index][index];
  }
  return unknowns;
}

export function computeResidual({ terms, value }: Equation, unknowns: number[]): number {
  let residual = value;
  for (let index = 0; index < terms.length; index++) residual -= terms[index] * unknowns[index];
  return residual;
}
