"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import { createChartImage } from "../cells/cellSampler";
import { type Cluster, getColorTolerance } from "../cells/clusterCells";
import { isPaperColor, measureSquaredFillDistance } from "../cells/fillDistance";
import { getInkContrast, measureInkDistance } from "../cells/inkTemplate";
import type { OrientedChart } from "../cells/orientChart";
import type { CellSamples } from "../cells/sampleCells";
import { findLargestIndex } from "../cells/statistics";
import type { LabelReader, LabelReading } from "./labelReader";
import { sampleLabelPatch } from "./sampleLabelPatch";

export type ReadCluster = Cluster & { reading: LabelReading };

/** RMS luma levels. No label is fainter. */
const MIN_LABEL_CONTRAST = 3;
/** If this many of the largest clusters show that the chart has no codes, the rest are not read. */
const PROBED_CLUSTER_COUNT = 24;
/** A variant is a small cluster this close to one that was read, in fill distance and in ink distance. */
const VARIANT_LIMITS = { cellCount: 2, minFillDistance: 3, inkDistance: 0.45 };
/** A watermark makes hundreds of variants. After this many, they take their original's reading. */
const MAX_VARIANT_READINGS = 40;
/** A rare mark on the paper with less than this share of a white bead's label contrast is not read. */
const WATERMARK = { maxCellCount: 3, maxContrastShare: 0.4 };
/** The share of a copied reading that stays undecided, for the fill color to settle. */
const COPIED_READING_DOUBT = 0.3;

/** A chart has printed codes if they are on a fair share of the cells that must be beads. */
export function hasPrintedCodes(clusters: readonly ReadCluster[]): boolean {
  let labeledCount = 0;
  let unlabeledCount = 0;
  for (const { cells, color, reading } of clusters) {
    if (reading.text > 0.5) labeledCount += cells.length;
    else if (!isPaperColor(color)) unlabeledCount += cells.length;
  }
  return labeledCount > unlabeledCount / 3;
}

/** The cluster of which `cluster` is a disturbed copy, unless its fill suits two different codes. */
function findOriginal(
  samples: CellSamples,
  cluster: Cluster,
  candidates: readonly ReadCluster[],
): ReadCluster | undefined {
  if (cluster.cells.length > VARIANT_LIMITS.cellCount) return undefined;
  const fillLimit = Math.max(VARIANT_LIMITS.minFillDistance, getColorTolerance(samples));
  const similar = candidates.filter(
    ({ color }) => measureSquaredFillDistance(cluster.color, color) < fillLimit ** 2,
  );
  const codes = similar
    .filter(({ cells, reading }) => cells.length > VARIANT_LIMITS.cellCount && reading.text > 0.5)
    .map(({ reading }) => findLargestIndex(reading.codes));
  if (new Set(codes).size > 1) return undefined;
  return similar.find(
    ({ template }) =>
      measureInkDistance(samples.inks, cluster.cells[0], template) < VARIANT_LIMITS.inkDistance,
  );
}

function isWatermark({ cells, color, template }: Cluster, others: readonly ReadCluster[]): boolean {
  if (cells.length > WATERMARK.maxCellCount || !isPaperColor(color)) return false;
  const whiteBead = others.find((other) => isPaperColor(other.color) && other.reading.text > 0.9);
  if (!whiteBead) return false;
  return getInkContrast(template) < WATERMARK.maxContrastShare * getInkContrast(whiteBead.template);
}

function copyReading(reading: LabelReading): LabelReading {
  return {
    ...reading,
    codes: reading.codes.map((probability) => probability * (1 - COPIED_READING_DOUBT)),
  };
}

/** Reads the mean label of each cluster. `clusters` are sorted largest first. */
export function readClusters(
  image: RgbaImage,
  { lattice, layout }: OrientedChart,
  samples: CellSamples,
  clusters: Cluster[],
  readLabel: LabelReader,
): ReadCluster[] {
  const chartImage = createChartImage(image, lattice);
  const blankReading = { blank: 1, text: 0, codes: new Float32Array(0) };
  const results: ReadCluster[] = [];
  let isUnlabeled = false;
  let variantCount = 0;

  const readCluster = (cluster: Cluster): LabelReading => {
    if (isUnlabeled || getInkContrast(cluster.template) < MIN_LABEL_CONTRAST) return blankReading;
    if (isWatermark(cluster, results)) return blankReading;
    const original = findOriginal(samples, cluster, results);
    if (original && ++variantCount > MAX_VARIANT_READINGS) return copyReading(original.reading);
    return readLabel(sampleLabelPatch(chartImage, layout, cluster.cells));
  };
  for (const cluster of clusters) {
    results.push({ ...cluster, reading: readCluster(cluster) });
    if (results.length === PROBED_CLUSTER_COUNT) {
      isUnlabeled = !hasPrintedCodes(results) && !results.every(({ color }) => isPaperColor(color));
    }
  }
  return results;
}
