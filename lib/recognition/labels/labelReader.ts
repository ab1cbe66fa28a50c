/** Samples in a label patch, which is about one cell wide. The weights are trained for this size. */
export const PATCH_WIDTH = 32;
export const PATCH_HEIGHT = 20;

/** What `blank` and `text` leave of 1 is the probability of a symbol or of rotated text. */
export type LabelReading = {
  /** The probability that the patch has no label. */
  blank: number;
  /** The probability that it has an upright code, of any brand. */
  text: number;
  /** The probability of each palette index. Their sum falls below `text` for a foreign code. */
  codes: Float32Array;
};

/**
 * Reads one label. `patch` holds row-major luma differences from the cell's fill color. It is a
 * worklet function, not an object with methods, so that it can cross runtimes.
 */
export type LabelReader = (patch: Float32Array) => LabelReading;
