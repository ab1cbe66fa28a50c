"worklet";

import type { Lab } from "@/lib/color/lab";

import { type Cluster, getColorTolerance } from "../cells/clusterCells";
import { isPaperColor, measureSquaredFillDistance } from "../cells/fillDistance";
import { getInkContrast } from "../cells/inkTemplate";
import type { CellSamples } from "../cells/sampleCells";
import { clamp, computeQuantile } from "../cells/statistics";
import type { LabelReading } from "../labels/labelReader";
import type { ReadCluster } from "../labels/readClusters";

/** A cluster without a label on this share of the chart's edge is its background. */
const MIN_BACKGROUND_EDGE_SHARE = 0.03;
/** The fill distance, beyond the noise, within which a cluster has the background's color. */
const BACKGROUND_DISTANCE = 4;
/** The odds that a cell of another color is empty, against one of the background's color. */
const COLORED_EMPTY_ODDS = 0.0005;
/** The chance that the reader is wrong although it is certain. */
const MISREAD_PROBABILITY = 0.001;
/** A mark with this share of the contrast of the chart's labels is as likely a watermark. */
const FAINT_CONTRAST_SHARE = 0.6;
/** How steeply the odds of a watermark rise as the contrast falls. */
const FAINTNESS_EXPONENT = 10;
const FAINTNESS_ODDS = { min: 0.03, max: 300 };
/** A mark with these shares of the labels' and the background's contrast may hide a white bead's label. */
const STAIN = { labelContrastShare: 0.8, backgroundContrastShare: 1.5, maxEmptyOdds: 3 };
/** The weight of text that is no clear code: it may be a foreign code, or a watermark. */
const UNCLEAR_TEXT_WEIGHT = 0.03;
/** Lightness above which every tool prints a dark label. */
const DARK_LABEL_LIGHTNESS = 70;
/** RMS luma levels: a flat cell has less, and a real bead with its hole has more. */
const CONTRAST_LIMITS = { flat: 3, beadHole: 22 };
/** A strong mark that repeats is the symbol of a white bead, not a watermark. In RMS luma levels. */
const SYMBOL = { minContrast: 45, minCellCount: 4 };

function isBackground({ width, height }: CellSamples, { cells }: Cluster): boolean {
  const edgeCells = cells.filter(
    (cell) => cell < width || cell >= (height - 1) * width || (cell + 1) % width <= 1,
  );
  return edgeCells.length >= MIN_BACKGROUND_EDGE_SHARE * 2 * (width + height);
}

function isWithin(first: Lab, second: Lab, distance: number): boolean {
  return measureSquaredFillDistance(first, second) < distance * distance;
}

function computeBlankOdds({ text, codes }: LabelReading): number {
  const clearText = Math.max(0, ...codes) ** 2;
  const unclearText = UNCLEAR_TEXT_WEIGHT * (text - clearText) + MISREAD_PROBABILITY;
  return (1 - text + unclearText) / (clearText + unclearText);
}

/** The typical contrast of a label on a light bead, or on any bead if the chart has no light ones. */
function measureLabelContrast(clusters: readonly ReadCluster[]): number {
  const labeled = clusters.filter(({ cells, reading }) => cells.length > 2 && reading.text > 0.9);
  const light = labeled.filter(({ color }) => color.l > DARK_LABEL_LIGHTNESS);
  return computeQuantile(
    (light.length > 0 ? light : labeled).map(({ template }) => getInkContrast(template)),
    0.5,
  );
}

/** On a chart with codes: the probability for each cluster that it is empty, since it has no code. */
export function findUnlabeledClusters(
  samples: CellSamples,
  clusters: readonly ReadCluster[],
): number[] {
  const backgrounds = clusters.filter(
    (cluster) => cluster.reading.text < 0.5 && isBackground(samples, cluster),
  );
  const distance = BACKGROUND_DISTANCE + getColorTolerance(samples);
  const labelContrast = measureLabelContrast(clusters);
  const stainContrast = Math.max(
    STAIN.labelContrastShare * labelContrast,
    ...backgrounds.map(({ template }) => STAIN.backgroundContrastShare * getInkContrast(template)),
  );

  return clusters.map(({ color, template, reading }) => {
    const hasEmptyColor =
      isPaperColor(color) ||
      backgrounds.some((background) => isWithin(color, background.color, distance));
    const contrast = getInkContrast(template);
    const faintness = (FAINT_CONTRAST_SHARE * labelContrast) / (contrast + 1);
    const faintnessOdds = clamp(
      faintness ** FAINTNESS_EXPONENT,
      FAINTNESS_ODDS.min,
      FAINTNESS_ODDS.max,
    );
    const odds = Math.min(
      computeBlankOdds(reading) * (hasEmptyColor ? faintnessOdds : COLORED_EMPTY_ODDS),
      contrast > stainContrast ? STAIN.maxEmptyOdds : Infinity,
    );
    return odds / (1 + odds);
  });
}

/**
 * On a chart without codes: 1 for each cluster that looks like the paper at the chart's edge, and
 * 0 for any other. A white bead shows only where its color or texture differs from the paper's.
 */
export function findPaperClusters(samples: CellSamples, clusters: readonly Cluster[]): number[] {
  const isPaper = ({ color, template }: Cluster): boolean =>
    isPaperColor(color) && getInkContrast(template) < CONTRAST_LIMITS.beadHole;
  const backgrounds = clusters.filter(
    (cluster) => isPaper(cluster) && isBackground(samples, cluster),
  );
  const flatBackgrounds = backgrounds.filter(
    ({ template }) => getInkContrast(template) < 2 * CONTRAST_LIMITS.flat,
  );
  const distance = 1.5 * getColorTolerance(samples);

  const isEmpty = ({ cells, color, template }: Cluster): boolean => {
    const contrast = getInkContrast(template);
    if (backgrounds.length === 0 || !isPaperColor(color)) return false;
    if (cells.length >= SYMBOL.minCellCount && contrast > SYMBOL.minContrast) return false;
    if (contrast >= CONTRAST_LIMITS.flat) return true;
    return flatBackgrounds.some((background) => isWithin(color, background.color, distance));
  };
  return clusters.map((cluster) => Number(isEmpty(cluster)));
}
