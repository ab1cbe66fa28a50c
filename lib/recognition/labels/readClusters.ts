"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import { createChartImage } from "../cells/cellSampler";
import type { Cluster } from "../cells/clusterCells";
import type { OrientedChart } from "../cells/orientChart";
import { INK_LENGTH } from "../cells/sampleInks";
import type { LabelReader, LabelReading } from "./labelReader";
import { sampleLabelPatch } from "./sampleLabelPatch";

export type ReadCluster = Cluster & { reading: LabelReading };

/** The norm of a thumbnail with an RMS of 3 luma levels. No label is that faint. */
const MIN_LABEL_NORM = 1.5 * Math.sqrt(INK_LENGTH);

/** Reads the mean label of each cluster. */
export function readClusters(
  image: RgbaImage,
  { lattice, layout }: OrientedChart,
  clusters: Cluster[],
  readLabel: LabelReader,
): ReadCluster[] {
  const chartImage = createChartImage(image, lattice);
  return clusters.map((cluster) => ({
    ...cluster,
    reading:
      cluster.template.norm < MIN_LABEL_NORM
        ? { blank: 1, text: 0, codes: new Float32Array(0) }
        : readLabel(sampleLabelPatch(chartImage, layout, cluster.cells)),
  }));
}
