"worklet";

import type { Homography } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { type Checkerboard, flattenCheckerboard } from "./checkerboard";
import { samplePoints } from "./scanLine";

/** The phase that suits a block best: a crossing of boundaries, and the color changes it leaves. */
export type BlockPhase = ImagePoint & { within: number; between: number; score: number };

/** Samples along a cell. Two that are `SAMPLE_SPAN` apart flank a label and stay on a round bead. */
const SAMPLES_PER_CELL = 7;
const SAMPLE_SPAN = 4;

const SAMPLE_GAP = SAMPLES_PER_CELL - SAMPLE_SPAN;

/** Cells that a block needs beyond those that it compares. */
export const BLOCK_OVERHANG = 1 + SAMPLE_SPAN / SAMPLES_PER_CELL;

/** Color levels, summed over the channels. A smaller difference is noise, and counts as none. */
export const MIN_DIFFERENCE = 18;

/** Color levels, summed likewise. A larger one counts no more, so that pastels have a say. */
export const MAX_DIFFERENCE = 120;

/** A change within a cell weighs this much against one between cells, so a flat block picks a quiet phase. */
const WITHIN_PENALTY = 2;

/** Each sample less the one `distance` values later. */
function subtractShifted(samples: Uint8Array, distance: number): Int16Array {
  const length = samples.length - distance;
  const differences = new Int16Array(length);
  for (let index = 0; index < length; index++) {
    differences[index] = samples[index] - samples[index + distance];
  }
  return differences;
}

/** For each phase, the sum of the differences between samples `distance` values apart. */
function sumDifferences(colors: Int16Array, side: number, cellCount: number, distance: number) {
  const sums = new Float32Array(SAMPLES_PER_CELL ** 2);
  const length = cellCount * SAMPLES_PER_CELL;
  for (let y = 0; y < length; y++) {
    const phaseRow = (y % SAMPLES_PER_CELL) * SAMPLES_PER_CELL;
    for (let x = 0, first = y * side * 3; x < length; x++, first += 3) {
      const red = colors[first] - colors[first + distance];
      const green = colors[first + 1] - colors[first + distance + 1];
      const blue = colors[first + 2] - colors[first + distance + 2];
      const sum = (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
      if (sum <= MIN_DIFFERENCE) continue;
      const phase = phaseRow + (x % SAMPLES_PER_CELL);
      sums[phase] += (sum < MAX_DIFFERENCE ? sum : MAX_DIFFERENCE) - MIN_DIFFERENCE;
    }
  }
  return sums;
}

/** Neighboring phases score almost alike, and the true one lies at their center. */
function centerPhase(phases: BlockPhase[], best: BlockPhase): ImagePoint {
  const wrap = (distance: number): number =>
    ((distance + SAMPLES_PER_CELL + SAMPLE_GAP) % SAMPLES_PER_CELL) - SAMPLE_GAP;
  const sum = { x: 0, y: 0, weight: Number.MIN_VALUE };
  for (const phase of phases) {
    const x = wrap(phase.x - best.x);
    const y = wrap(phase.y - best.y);
    if (Math.abs(x) === SAMPLE_GAP || Math.abs(y) === SAMPLE_GAP) continue;
    const weight = Math.max(0, phase.score - best.score + best.between / 2);
    sum.x += x * weight;
    sum.y += y * weight;
    sum.weight += weight;
  }
  return { x: best.x + sum.x / sum.weight, y: best.y + sum.y / sum.weight };
}

/**
 * Tries each phase of a square of four samples in every cell of a block. At the right phase the four
 * are equal, and differ from the next cell's where the fill changes. `background` counts as one fill.
 */
export function findBlockPhase(
  image: RgbaImage,
  toImage: Homography,
  cellCount: number,
  background?: Checkerboard,
): BlockPhase {
  const side = (cellCount + 1) * SAMPLES_PER_CELL + SAMPLE_SPAN;
  const samples = samplePoints(image, toImage, side, side, 1 / SAMPLES_PER_CELL);
  if (background) flattenCheckerboard(samples, background);
  // Subtracting the diagonal neighbor removes what repeats: lines, equal labels and checkerboards.
  const colors = subtractShifted(samples, (side + 1) * SAMPLES_PER_CELL * 3);
  const withinX = sumDifferences(colors, side, cellCount, SAMPLE_SPAN * 3);
  const withinY = sumDifferences(colors, side, cellCount, SAMPLE_SPAN * side * 3);
  const betweenX = sumDifferences(colors, side, cellCount, SAMPLE_GAP * 3);
  const betweenY = sumDifferences(colors, side, cellCount, SAMPLE_GAP * side * 3);

  const phases = Array.from({ length: SAMPLES_PER_CELL ** 2 }, (_, topLeft) => {
    const x = topLeft % SAMPLES_PER_CELL;
    const y = (topLeft - x) / SAMPLES_PER_CELL;
    const farX = (x + SAMPLE_SPAN) % SAMPLES_PER_CELL;
    const farY = (y + SAMPLE_SPAN) % SAMPLES_PER_CELL;
    const topRight = y * SAMPLES_PER_CELL + farX;
    const bottomLeft = farY * SAMPLES_PER_CELL + x;
    const bottomRight = farY * SAMPLES_PER_CELL + farX;
    const within = withinX[topLeft] + withinX[bottomLeft] + withinY[topLeft] + withinY[topRight];
    const between =
      betweenX[topRight] + betweenX[bottomRight] + betweenY[bottomLeft] + betweenY[bottomRight];
    const score = between - WITHIN_PENALTY * within;
    return { x, y, within, between, score };
  });
  const best = phases.reduce((first, second) => (second.score > first.score ? second : first));
  const { x, y } = centerPhase(phases, best);
  return {
    ...best,
    x: (x - SAMPLE_GAP / 2) / SAMPLES_PER_CELL,
    y: (y - SAMPLE_GAP / 2) / SAMPLES_PER_CELL,
  };
}
