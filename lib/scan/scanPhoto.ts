import { MAX_SCAN_IMAGE_EDGE } from "@/constants/limits";
import type { Corners } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import { loadPhotoRegion } from "@/lib/photo/loadPhoto";
import { convertToSourceCorners, getWholeRegion, type Photo } from "@/lib/photo/photo";
import { proposeCorners } from "@/lib/recognition/grid/proposeCorners";
import { planScanRegion } from "@/lib/recognition/planScanRegion";
import { recognizeChart } from "@/lib/recognition/recognizeChart";
import type { RecognitionErrorCode } from "@/lib/recognition/types";
import type { Scan } from "@/lib/review/scanDraft";
import type { Services } from "@/lib/services/types";

import { getLatticeCorners } from "./latticeGeometry";
import { renderSourceImage } from "./renderSourceImage";

/** `corners` are in the photo's pixels. A `size` is obeyed. */
export type ScanRequest = { photo: Photo; corners: Corners; size?: GridSize };

/** `corners` are those of the grid that was found, in the photo's pixels. */
export type ScanResult = { scan: Scan; corners: Corners } | { error: RecognitionErrorCode };

type ScanOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** The progress at which recognition starts, after decoding, and its share of the whole. */
const DECODED_PROGRESS = 0.15;
const RECOGNITION_SHARE = 0.75;

/** The corners of the chart in the photo's pixels, or null if it shows no grid. */
export async function findChartCorners(
  photo: Photo,
  { backgroundRunner, photoSource }: Pick<Services, "backgroundRunner" | "photoSource">,
): Promise<Corners | null> {
  const region = getWholeRegion(photo, MAX_SCAN_IMAGE_EDGE);
  const image = await loadPhotoRegion(photo, region, "white", photoSource);
  const corners = await backgroundRunner(proposeCorners, image);
  return corners && convertToSourceCorners(region, corners);
}

/** Decodes, recognizes and straightens a chart. Once `signal` is aborted, it rejects. */
export async function scanPhoto(
  { photo, corners, size }: ScanRequest,
  {
    backgroundRunner,
    createId,
    photoSource,
  }: Pick<Services, "backgroundRunner" | "createId" | "photoSource">,
  { signal, onProgress }: ScanOptions,
): Promise<ScanResult> {
  const region = planScanRegion(photo, corners);
  const image = await loadPhotoRegion(photo, region, "white", photoSource);
  onProgress(DECODED_PROGRESS);

  const result = await recognizeChart(
    { image, corners: region.corners, size },
    {
      runInBackground: backgroundRunner,
      signal,
      onProgress: (fraction) => onProgress(DECODED_PROGRESS + RECOGNITION_SHARE * fraction),
    },
  );
  if ("error" in result) return result;

  const { lattice, method, matches } = result;
  const { width, height } = lattice;
  const sourceImage = renderSourceImage(image, lattice);
  return {
    scan: { id: createId(), width, height, method, matches, sourceImage },
    corners: convertToSourceCorners(region, getLatticeCorners(lattice)),
  };
}
