import type { BackgroundRunner } from "@/lib/backgroundRunner";

import { clusterCells } from "./cells/clusterCells";
import { sampleCells } from "./cells/sampleCells";
import { findLattice } from "./grid/findLattice";
import { createNetworkLabelReader } from "./labels/createNetworkLabelReader";
import type { LabelReader } from "./labels/labelReader";
import { readClusters } from "./labels/readClusters";
import { matchCells } from "./matching/matchCells";
import type { RecognitionRequest, RecognitionResult } from "./types";

export type RecognitionOptions = {
  runInBackground: BackgroundRunner;
  /** Called after each stage with the share of the work that is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Once it is aborted, no further stage starts and the promise rejects with an `AbortError`. */
  signal?: AbortSignal;
  readLabel?: LabelReader;
};

/** The share of a typical scan's time that has passed when each stage ends. */
const PROGRESS = { lattice: 0.3, samples: 0.5, clusters: 0.6, readings: 0.9, matches: 1 };

/** Turns a picture of a chart into cells. docs/recognition.md explains each stage. */
export async function recognizeChart(
  request: RecognitionRequest,
  {
    runInBackground,
    onProgress,
    signal,
    readLabel = createNetworkLabelReader(),
  }: RecognitionOptions,
): Promise<RecognitionResult> {
  const { image } = request;
  const finishStage = (progress: number): void => {
    if (!signal?.aborted) onProgress?.(progress);
    signal?.throwIfAborted();
  };
  signal?.throwIfAborted();

  const lattice = await runInBackground(findLattice, request);
  finishStage(PROGRESS.lattice);
  if ("error" in lattice) return lattice;

  const { chart, samples } = await runInBackground(sampleCells, image, lattice, readLabel);
  finishStage(PROGRESS.samples);

  const clusters = await runInBackground(clusterCells, samples);
  finishStage(PROGRESS.clusters);

  const readings = await runInBackground(readClusters, image, chart, samples, clusters, readLabel);
  finishStage(PROGRESS.readings);

  const result = await runInBackground(matchCells, samples, readings);
  finishStage(PROGRESS.matches);
  return { lattice: chart.lattice, ...result };
}
