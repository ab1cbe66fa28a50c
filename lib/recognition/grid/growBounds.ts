"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import type { CellBounds, LatticeModel } from "./latticeModel";
import { measureStrip, type StripEvidence } from "./measureStrip";
import { getSideLength, listStripCells, moveSide, type Side, SIDES } from "./sides";

/** Cells of a strip that are scanned first. The rest are scanned only if those leave doubt. */
const SAMPLE_CELL_COUNT = 16;

/** A strip that is full of cells: lines, labels, beads or a checkerboard repeat along it. */
const REPEATING = { minCoherence: 0.07, minSignificance: 3 };

/** Strips of blank page between two parts of a chart without lines, at most. */
const MAX_GAP = 8;

/** A part beyond a gap needs this many aligned edges, because a legend may lie there too. */
const MIN_ALIGNED_COUNT_AFTER_GAP = 4;

/** A strip with a larger share of its cells outside the image ends the search. */
const MAX_OUTSIDE_SHARE = 0.5;

/** Cells on a side. Growth stops well past the largest pattern, which is enough to refuse it. */
const MAX_SIDE_LENGTH = 420;

/** Color levels (0 to 255). Paper is brighter and grayer than this, even under a warm lamp. */
const PAPER = { minBrightness: 110, maxChromaShare: 0.3 };
const SAME_COLOR_DIFFERENCE = 12;

function isRepeating({ coherence, significance }: StripEvidence): boolean {
  return coherence >= REPEATING.minCoherence && significance >= REPEATING.minSignificance;
}

function isPaperColor(color: number[]): boolean {
  const brightness = Math.max(...color);
  const chroma = brightness - Math.min(...color);
  return brightness >= PAPER.minBrightness && chroma <= PAPER.maxChromaShare * brightness;
}

/** Whether `strip` goes on with a flat area of beads, in which no line shows, from `inner`. */
function continuesFill(strip: StripEvidence, inner: StripEvidence): boolean {
  const continuedCount = strip.colors.filter(
    (color, index) =>
      !isPaperColor(color) &&
      color.every(
        (level, channel) => Math.abs(level - inner.colors[index][channel]) < SAME_COLOR_DIFFERENCE,
      ),
  ).length;
  return continuedCount > strip.colors.length / 2;
}

/** How many strips beyond `side` belong to the chart, up to the next one that shows so. */
function findNextStrip(
  image: RgbaImage,
  model: LatticeModel,
  bounds: CellBounds,
  side: Side,
): number {
  const measureAt = (distance: number, maxCellCount: number): StripEvidence =>
    measureStrip(
      image,
      listStripCells(model, moveSide(bounds, side, distance), side, maxCellCount),
    );
  const length = getSideLength(bounds, side);
  const sample = measureAt(1, SAMPLE_CELL_COUNT);
  if (sample.outsideShare > MAX_OUTSIDE_SHARE) return 0;
  if (isRepeating(sample) && sample.significance > 2 * REPEATING.minSignificance) return 1;

  const inner = measureAt(0, length);
  let strip = measureAt(1, length);
  if (isRepeating(strip)) return 1;
  const isInnerFull = inner.alignedCount > 0.8 * length;
  const isClean = strip.strayCount <= strip.alignedCount;
  if (!isInnerFull && isClean && (strip.alignedCount >= 2 || continuesFill(strip, inner))) return 1;

  // A watermark or an annotation can hide a single strip.
  const next = measureAt(2, length);
  if (isRepeating(next) && next.coherence > inner.coherence / 2 && strip.significance > 1) return 2;

  for (let distance = 2; distance <= MAX_GAP && !isInnerFull; distance++) {
    if (strip.strayCount > 1 || strip.outsideShare > MAX_OUTSIDE_SHARE) break;
    strip = distance === 2 ? next : measureAt(distance, length);
    if (strip.alignedCount >= MIN_ALIGNED_COUNT_AFTER_GAP && strip.strayCount === 0)
      return distance;
  }
  return 0;
}

/** Widens `start` row by row and column by column, as far as the chart's cells reach. */
export function growBounds(image: RgbaImage, model: LatticeModel, start: CellBounds): CellBounds {
  let bounds = start;
  // A side that has stopped is tried again once all have, if it has become longer since.
  const stoppedLengths: Partial<Record<Side, number>> = {};
  let growingSides = SIDES;
  while (growingSides.length > 0) {
    growingSides = growingSides.filter((side) => {
      const isTooLarge = SIDES.some((other) => getSideLength(bounds, other) > MAX_SIDE_LENGTH);
      const distance = isTooLarge ? 0 : findNextStrip(image, model, bounds, side);
      bounds = moveSide(bounds, side, distance);
      stoppedLengths[side] = getSideLength(bounds, side);
      return distance > 0;
    });
    if (growingSides.length === 0) {
      growingSides = SIDES.filter((side) => stoppedLengths[side] !== getSideLength(bounds, side));
    }
  }
  return bounds;
}
