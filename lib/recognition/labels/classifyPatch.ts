"worklet";

import { computeSum } from "../cells/statistics";
import { type LabelReading, PATCH_HEIGHT, PATCH_WIDTH } from "./labelReader";
import { ACTIVATION_UNIT, type FeatureMap, type NetworkLayer, runNetwork } from "./runNetwork";

export type ReaderModel = {
  layers: NetworkLayer[];
  /** Classes in the series head: the palette's series, and one for any other. */
  seriesClassCount: number;
  /** For each palette index, its class in the series head and its number. */
  codeSeries: Uint8Array;
  codeNumbers: Uint8Array;
};

// These values equal those in scripts/labelReader, which trains the weights.
const KIND_CLASS_COUNT = 3;
const TENS_CLASS_COUNT = 11;
const ONES_CLASS_COUNT = 10;
const INK_RMS_OFFSET = 4;
const CENTER_INSET = 4;

/** The chance that a head is wrong although it is certain, as it can be on an unfamiliar font. */
const HEAD_ERROR_RATE = 0.003;

/** Scales the patch so that strokes are positive, whether dark or light, with an RMS near 1. */
function normalizeInk(patch: Float32Array): FeatureMap {
  let sum = 0;
  let squareSum = 0;
  for (let row = CENTER_INSET; row < PATCH_HEIGHT - CENTER_INSET; row++) {
    for (let column = CENTER_INSET; column < PATCH_WIDTH - CENTER_INSET; column++) {
      const value = patch[row * PATCH_WIDTH + column];
      sum += value;
      squareSum += value * value;
    }
  }
  const sampleCount = (PATCH_WIDTH - 2 * CENTER_INSET) * (PATCH_HEIGHT - 2 * CENTER_INSET);
  const rms = Math.sqrt(squareSum / sampleCount);
  const gain = (sum < 0 ? -ACTIVATION_UNIT : ACTIVATION_UNIT) / (rms + INK_RMS_OFFSET);
  const values = new Int32Array(patch.map((value) => value * gain));
  return { width: PATCH_WIDTH, height: PATCH_HEIGHT, depth: 1, values };
}

/** The softmax function, with `HEAD_ERROR_RATE` shared evenly among the classes. */
function convertLogitsToProbabilities(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = computeSum(weights);
  return weights.map(
    (weight) => ((1 - HEAD_ERROR_RATE) * weight) / total + HEAD_ERROR_RATE / logits.length,
  );
}

/** The network has four heads: the kind of content, the series, the tens and the ones digit. */
export function classifyPatch(model: ReaderModel, patch: Float32Array): LabelReading {
  const logits = runNetwork(model.layers, normalizeInk(patch));
  const headSizes = [KIND_CLASS_COUNT, model.seriesClassCount, TENS_CLASS_COUNT, ONES_CLASS_COUNT];
  const [[blank, text], series, tens, ones] = headSizes.map((size) =>
    convertLogitsToProbabilities(logits.splice(0, size)),
  );
  const codes = Float32Array.from(
    model.codeNumbers,
    (number, index) =>
      text * series[model.codeSeries[index]] * tens[Math.floor(number / 10)] * ones[number % 10],
  );
  return { blank, text, codes };
}
