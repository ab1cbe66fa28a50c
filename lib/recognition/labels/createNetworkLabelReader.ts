import network from "@/assets/recognition/labelReader.json";
import { decodeBase64 } from "@/lib/base64";
import { PALETTE } from "@/lib/palette/palette";

import type { LabelReader } from "./labelReader";
import { type ReaderModel, classifyPatch } from "./classifyPatch";

/** The app's reader: a small convolutional network that scripts/labelReader trains. */
export function createNetworkLabelReader(): LabelReader {
  const model: ReaderModel = {
    layers: network.layers.map((layer) => ({
      ...layer,
      scales: Float32Array.from(layer.scales),
      biases: Float32Array.from(layer.biases),
      weights: new Int8Array(decodeBase64(layer.weights).buffer),
    })),
    seriesClassCount: network.series.length + 1,
    codeSeries: Uint8Array.from(PALETTE, (color) => network.series.indexOf(color.series)),
    codeNumbers: Uint8Array.from(PALETTE, (color) => Number(color.code.slice(color.series.length))),
  };
  return (patch) => {
    "worklet";
    return classifyPatch(model, patch);
  };
}
