"worklet";

/** A convolution. A dense layer is one whose kernel covers its whole input. */
export type NetworkLayer = {
  kernelHeight: number;
  kernelWidth: number;
  stride: number;
  paddingY: number;
  paddingX: number;
  /** For each output channel, the real value of a weight of 1. */
  scales: Float32Array;
  biases: Float32Array;
  /** Ordered by kernel row, kernel column, input channel and output channel. */
  weights: Int8Array;
};

/** Fixed-point values, ordered by row, column and channel. */
export type FeatureMap = { width: number; height: number; depth: number; values: Int32Array };

/** The fixed-point value of 1. Interpreters add integers faster than floats. */
export const ACTIVATION_UNIT = 128;

type SparseInputs = { count: number; values: number[]; weightOffsets: number[] };

/** Lists the nonzero inputs under the kernel. After a ReLU, most are zero and can be skipped. */
function collectInputs(
  input: FeatureMap,
  layer: NetworkLayer,
  top: number,
  left: number,
  inputs: SparseInputs,
): void {
  const { width, height, depth, values } = input;
  const { values: nonzeroValues, weightOffsets } = inputs;
  const outputDepth = layer.biases.length;
  const firstColumn = Math.max(0, left);
  const rowLength = (Math.min(width, left + layer.kernelWidth) - firstColumn) * depth;
  let count = 0;
  for (let row = Math.max(0, top); row < Math.min(height, top + layer.kernelHeight); row++) {
    const inputStart = (row * width + firstColumn) * depth;
    const kernelStart = ((row - top) * layer.kernelWidth + firstColumn - left) * depth;
    for (let index = 0; index < rowLength; index++) {
      const value = values[inputStart + index];
      if (value === 0) continue;
      nonzeroValues[count] = value;
      weightOffsets[count++] = (kernelStart + index) * outputDepth;
    }
  }
  inputs.count = count;
}

/** Sums four output channels at a time, which halves the array reads. */
function sumWeightedInputs(inputs: SparseInputs, weights: Int8Array, sums: Int32Array): void {
  const { count, values, weightOffsets } = inputs;
  const channelCount = sums.length;
  for (let channel = 0; channel < channelCount; channel += 4) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let index = 0; index < count; index++) {
      const value = values[index];
      const offset = weightOffsets[index] + channel;
      sum0 += value * weights[offset];
      sum1 += value * weights[offset + 1];
      sum2 += value * weights[offset + 2];
      sum3 += value * weights[offset + 3];
    }
    sums[channel] = sum0;
    sums[channel + 1] = sum1;
    sums[channel + 2] = sum2;
    sums[channel + 3] = sum3;
  }
}

function convolve(input: FeatureMap, layer: NetworkLayer, hasRelu: boolean): FeatureMap {
  const { stride, paddingX, paddingY, scales, biases } = layer;
  const width = (input.width + 2 * paddingX - layer.kernelWidth) / stride + 1;
  const height = (input.height + 2 * paddingY - layer.kernelHeight) / stride + 1;
  const depth = biases.length;
  const values = new Int32Array(width * height * depth);
  const inputs: SparseInputs = { count: 0, values: [], weightOffsets: [] };
  const sums = new Int32Array(depth);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      collectInputs(input, layer, row * stride - paddingY, column * stride - paddingX, inputs);
      sumWeightedInputs(inputs, layer.weights, sums);
      const outputStart = (row * width + column) * depth;
      for (let channel = 0; channel < depth; channel++) {
        const value = sums[channel] * scales[channel] + biases[channel] * ACTIVATION_UNIT;
        if (value > 0 || !hasRelu) values[outputStart + channel] = value;
      }
    }
  }
  return { width, height, depth, values };
}

/** Applies `layers`, with a ReLU after all but the last, and returns the real-valued outputs. */
export function runNetwork(layers: readonly NetworkLayer[], input: FeatureMap): number[] {
  const output = layers.reduce(
    (features, layer, index) => convolve(features, layer, index < layers.length - 1),
    input,
  );
  return Array.from(output.values, (value) => value / ACTIVATION_UNIT);
}
