"worklet";

import { INK_COLUMNS, INK_LENGTH, INK_ROWS, type Inks } from "./sampleInks";
import { clamp } from "./statistics";

/**
 * A label's mean thumbnail, and how it changes when shifted across and down, as three orthogonal
 * vectors of length `BASIS_UNIT`. Projecting on them compares labels at any small shift at once.
 */
export type InkTemplate = {
  shape: Int16Array;
  shiftX: Int16Array;
  shiftY: Int16Array;
  /** The length of the mean thumbnail, and of its change for a shift of one sample. */
  norm: number;
  shiftXNorm: number;
  shiftYNorm: number;
};

const BASIS_UNIT = 4096;
/** The contrast of one label varies by this factor, with lighting and with blur. */
const MAX_CONTRAST_RATIO = 1.35;
/** In thumbnail samples. */
const MAX_SHIFT = 1;
/** The energy of a thumbnail with an RMS of 16 luma levels. Fainter differences are noise. */
const NOISE_ENERGY = INK_LENGTH * 8 * 8;

/** Removes from `vector` its parts along `bases`, scales it to length 1 and returns its old length. */
function orthonormalize(vector: Float32Array, bases: Float32Array[]): number {
  for (const basis of bases) {
    let product = 0;
    for (let index = 0; index < INK_LENGTH; index++) product += vector[index] * basis[index];
    for (let index = 0; index < INK_LENGTH; index++) vector[index] -= product * basis[index];
  }
  const norm = Math.hypot(...vector);
  for (let index = 0; index < INK_LENGTH && norm > 0; index++) vector[index] /= norm;
  return norm;
}

function quantizeBasis(basis: Float32Array): Int16Array {
  const quantized = new Int16Array(INK_LENGTH);
  for (let index = 0; index < INK_LENGTH; index++) quantized[index] = basis[index] * BASIS_UNIT;
  return quantized;
}

export function createInkTemplate({ values }: Inks, cells: readonly number[]): InkTemplate {
  const shape = new Float32Array(INK_LENGTH);
  for (let index = 0; index < INK_LENGTH; index++) {
    let sum = 0;
    for (let member = 0; member < cells.length; member++) {
      sum += values[cells[member] * INK_LENGTH + index];
    }
    shape[index] = sum / cells.length;
  }
  const shiftX = new Float32Array(INK_LENGTH);
  const shiftY = new Float32Array(INK_LENGTH);
  for (let row = 0, index = 0; row < INK_ROWS; row++) {
    for (let column = 0; column < INK_COLUMNS; column++, index++) {
      const left = column > 0 ? index - 1 : index;
      const right = column < INK_COLUMNS - 1 ? index + 1 : index;
      const above = row > 0 ? index - INK_COLUMNS : index;
      const below = row < INK_ROWS - 1 ? index + INK_COLUMNS : index;
      shiftX[index] = (shape[right] - shape[left]) / 2;
      shiftY[index] = (shape[below] - shape[above]) / 2;
    }
  }
  const norm = orthonormalize(shape, []);
  const shiftXNorm = orthonormalize(shiftX, [shape]);
  const shiftYNorm = orthonormalize(shiftY, [shape, shiftX]);
  return {
    shape: quantizeBasis(shape),
    shiftX: quantizeBasis(shiftX),
    shiftY: quantizeBasis(shiftY),
    norm,
    shiftXNorm,
    shiftYNorm,
  };
}

/** The RMS of the template's luma, in levels from 0 to 255. */
export function getInkContrast({ norm }: InkTemplate): number {
  return (2 * norm) / Math.sqrt(INK_LENGTH);
}

/** The energy that is removed by a basis vector whose coefficient stays from `min` to `max`. */
function computeExplainedEnergy(product: number, min: number, max: number): number {
  const projection = product / BASIS_UNIT;
  const coefficient = clamp(projection, min, max);
  return coefficient * (2 * projection - coefficient);
}

/** The share of a cell's ink that `template` leaves unexplained: 0 for the same label, up to about 1. */
export function measureInkDistance(inks: Inks, cell: number, template: InkTemplate): number {
  const { values } = inks;
  const { shape, shiftX, shiftY, norm } = template;
  const energy = inks.energies[cell];
  let shapeProduct = 0;
  let shiftXProduct = 0;
  let shiftYProduct = 0;
  if (energy > 0 && norm > 0) {
    const length = INK_LENGTH;
    for (let index = 0, source = cell * length; index < length; index++, source++) {
      const value = values[source];
      shapeProduct += value * shape[index];
      shiftXProduct += value * shiftX[index];
      shiftYProduct += value * shiftY[index];
    }
  }
  const maxShiftX = MAX_SHIFT * template.shiftXNorm;
  const maxShiftY = MAX_SHIFT * template.shiftYNorm;
  const residual =
    energy -
    computeExplainedEnergy(shapeProduct, norm / MAX_CONTRAST_RATIO, norm * MAX_CONTRAST_RATIO) -
    computeExplainedEnergy(shiftXProduct, -maxShiftX, maxShiftX) -
    computeExplainedEnergy(shiftYProduct, -maxShiftY, maxShiftY);
  return Math.max(0, residual) / (Math.max(energy, norm * norm) + NOISE_ENERGY);
}
