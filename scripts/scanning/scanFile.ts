import { LOW_CONFIDENCE_THRESHOLD } from "@/constants/limits";
import { runInline } from "@/lib/backgroundRunner";
import type { Corners } from "@/lib/image/rgbaImage";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type GridSize } from "@/lib/pattern/grid";
import { convertToSourceCorners } from "@/lib/photo/photo";
import { proposeCorners } from "@/lib/recognition/grid/proposeCorners";
import { recognizeChart } from "@/lib/recognition/recognizeChart";
import type { MatchMethod, RecognitionErrorCode } from "@/lib/recognition/types";

import { decodeRegion } from "./decodeRegion";

/** Rows of codes, with null for an empty cell. */
export type CodeRows = (string | null)[][];

export type ScannedChart = GridSize & {
  cells: CodeRows;
  lowConfidenceIndexes: number[];
  method: MatchMethod;
};

/** `elapsedMs` leaves out decoding. */
export type ScanOutcome = (ScannedChart | { error: RecognitionErrorCode }) & { elapsedMs: number };

async function proposeFileCorners(file: string): Promise<{ corners: Corners; elapsedMs: number }> {
  const region = await decodeRegion(file);
  const startTime = performance.now();
  const corners = proposeCorners(region.image) ?? region.corners;
  const elapsedMs = performance.now() - startTime;
  return { corners: convertToSourceCorners(region, corners), elapsedMs };
}

/** Recognizes an image file as the app does. Without `corners`, it uses the proposed crop. */
export async function scanFile(
  file: string,
  corners?: Corners,
  onProgress?: () => void,
): Promise<ScanOutcome> {
  const crop = corners ? { corners, elapsedMs: 0 } : await proposeFileCorners(file);
  const region = await decodeRegion(file, crop.corners);
  const startTime = performance.now();
  const result = await recognizeChart(
    { image: region.image, corners: region.corners },
    { runInBackground: runInline, onProgress },
  );
  const elapsedMs = Math.round(crop.elapsedMs + performance.now() - startTime);
  if ("error" in result) return { error: result.error, elapsedMs };

  const { width, height } = result.lattice;
  const { cells, confidences } = result.matches[result.method] ?? result.matches.color;
  const codes = Array.from(cells, (cell) => (cell === EMPTY_CELL ? null : PALETTE[cell].code));
  return {
    width,
    height,
    cells: Array.from({ length: height }, (_, row) => codes.slice(row * width, (row + 1) * width)),
    lowConfidenceIndexes: [...confidences.keys()].filter(
      (index) => confidences[index] < LOW_CONFIDENCE_THRESHOLD,
    ),
    method: result.method,
    elapsedMs,
  };
}
