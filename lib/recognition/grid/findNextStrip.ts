"worklet";

import { type Homography, projectPoint } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import type { CellBounds, LatticeModel } from "./latticeModel";
import { measureRepetition, type Repetition } from "./measureRepetition";
import { type Fill, isSameFill, readFills } from "./readFills";
import { getSideLength, listStripCells, moveSide, type Side } from "./sides";

/** Cells of a strip that are scanned first. The rest are scanned only if those leave doubt. */
const SAMPLE_CELL_COUNT = 12;

/** A sample that repeats this clearly needs no further look. */
const CLEAR_REPETITION = { coherence: 0.2, significance: 4 };

const MIN_SIGNIFICANCE = 2.8;

/** A strip of a few cells cannot reach that significance, so this coherence counts too. */
const SHORT_STRIP_COHERENCE = 0.15;

/** A chart's strips thin out gradually. A sharper drop in coherence leads to sparse numbers. */
const MIN_COHERENCE_SHARE = 0.15;

/** With more coherence, a strip is full of lines or labels, and blank page beside it is outside. */
const FULL_COHERENCE = 0.3;

/** Strips of blank page between two parts of a chart without lines, at most. */
const MAX_GAP = 8;

/** The share of a strip's cells that a watermark or a ruler at its ends may leave mixed. */
const MAX_MIXED_SHARE = 0.1;

/** Levels (0 to 255). Paper is brighter and grayer than this, even under a warm lamp. */
const PAPER = { minBrightness: 110, maxChromaShare: 0.3 };

/** A photo's paper stays below this level. The page of an export reaches it, and has less tint. */
const EXPORTED_PAGE = { minBrightness: 245, maxChromaShare: 0.12 };

function isInsideImage({ width, height }: RgbaImage, cells: Homography[]): boolean {
  const insideCells = cells.filter((toImage) => {
    const { x, y } = projectPoint(toImage, 0.5, 0.5);
    return x > 0 && y > 0 && x < width && y < height;
  });
  return insideCells.length > cells.length / 2;
}

function isPaper({ color }: Fill): boolean {
  const brightness = Math.max(...color);
  const chroma = brightness - Math.min(...color);
  const { maxChromaShare } = brightness >= EXPORTED_PAGE.minBrightness ? EXPORTED_PAGE : PAPER;
  return brightness >= PAPER.minBrightness && chroma <= maxChromaShare * brightness;
}

function continuesRepetition(strip: Repetition, inner: Repetition): boolean {
  const isRepeating =
    strip.significance >= MIN_SIGNIFICANCE || strip.coherence >= SHORT_STRIP_COHERENCE;
  return isRepeating && strip.coherence >= MIN_COHERENCE_SHARE * inner.coherence;
}

function countMixed(fills: Fill[]): number {
  return fills.filter(({ isMixed }) => isMixed).length;
}

/** Changes of fill that fall on a boundary. Even a single bead makes two. */
function countSteps(fills: Fill[]): number {
  return fills
    .slice(1)
    .filter(
      (fill, index) => !fill.isMixed && !fills[index].isMixed && !isSameFill(fill, fills[index]),
    ).length;
}

/** Whether a strip without lines or labels shows beads: some on blank page, or more of a flat area. */
function showsBeads(fills: Fill[], innerFills: Fill[]): boolean {
  const stepCount = countSteps(fills);
  const mixedCount = countMixed(fills);
  if (stepCount >= 2 && mixedCount <= stepCount) return true;
  const continued = fills.filter(
    (fill, index) => !isPaper(fill) && isSameFill(fill, innerFills[index]),
  );
  return (
    continued.length > fills.length / 2 && mixedCount <= stepCount + MAX_MIXED_SHARE * fills.length
  );
}

/** The distance beyond `side` of the next row or column that belongs to the chart, or 0 for none. */
export function findNextStrip(
  image: RgbaImage,
  model: LatticeModel,
  bounds: CellBounds,
  side: Side,
): number {
  const length = getSideLength(bounds, side);
  const listCells = (distance: number, maxCellCount: number): Homography[] =>
    listStripCells(model, moveSide(bounds, side, distance), side, maxCellCount);

  const sampleCells = listCells(1, SAMPLE_CELL_COUNT);
  if (!isInsideImage(image, sampleCells)) return 0;
  const sample = measureRepetition(image, sampleCells);
  if (
    sample.coherence >= CLEAR_REPETITION.coherence &&
    sample.significance >= CLEAR_REPETITION.significance
  )
    return 1;

  const [innerCells, cells] = [listCells(0, length), listCells(1, length)];
  const inner = measureRepetition(image, innerCells);
  const strip = measureRepetition(image, cells);
  if (continuesRepetition(strip, inner)) return 1;
  const isInnerFull = inner.coherence >= FULL_COHERENCE;
  let fills = readFills(image, cells);
  if (!isInnerFull && showsBeads(fills, readFills(image, innerCells))) return 1;

  // An annotation, or a row of dark beads in which no line shows, can hide a single strip.
  const next = measureRepetition(image, listCells(2, length));
  const isHidden = strip.significance > 1 || !fills.every(isPaper);
  if (isHidden && next.significance >= MIN_SIGNIFICANCE && next.coherence > inner.coherence / 2)
    return 2;

  for (let distance = 2; distance <= MAX_GAP && !isInnerFull; distance++) {
    if (countMixed(fills) > 0 || !fills.every(isPaper)) break;
    fills = readFills(image, listCells(distance, length));
    if (countSteps(fills) >= 2 && countMixed(fills) === 0) return distance;
  }
  return 0;
}
