"worklet";

import { composeHomographies, type Homography } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import type { CellBounds } from "./latticeModel";
import { measureColorDistance, samplePoints } from "./scanLine";

/** How well a lattice explains the changes of fill color. */
export type FillEvidence = {
  /** A crossing of cell boundaries, in the probe that shows them most clearly. */
  origin: ImagePoint;
  /** 1 if fills change only between cells, and about 0 if they change as much within cells. */
  separation: number;
  /** Whether some block alternates between two colors, as the pattern of transparency does. */
  hasCheckerboard: boolean;
};

/** Samples along a cell. Two that are `SAMPLE_SPAN` apart flank a label and stay on a round bead. */
const SAMPLES_PER_CELL = 7;
const SAMPLE_SPAN = 4;

/** Cells on a side of a probe: many color changes, yet too few for a rough lattice to drift. */
const PROBE_SIZE = 5;
const MAX_SITES_PER_SIDE = 7;
const PROBE_COUNT = 4;

/** Color levels, summed over the channels. A smaller difference is noise, and counts as none. */
const MIN_DIFFERENCE = 18;

/** Color levels, summed likewise. A larger one counts no more, so that pastels have a say. */
const MAX_DIFFERENCE = 120;

/** The differences of about one clear change of fill. It keeps a flat probe from scoring. */
const DIFFERENCE_FLOOR = 2 * MAX_DIFFERENCE;

/** The share of a block's cells that must alternate. Art in blocks of 2 × 2 reaches half. */
const MIN_CHECKERBOARD_SHARE = 0.7;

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

/**
 * Tries each phase of a square of four samples in every cell. At the right phase the four are equal
 * and differ from the next cell's. Whatever repeats in all cells (lines, a checkerboard, equal
 * labels) differs as much within the square as beyond it, so it favors no phase.
 */
function probeCells(image: RgbaImage, toImage: Homography, cellCount: number) {
  const side = (cellCount + 1) * SAMPLES_PER_CELL + SAMPLE_SPAN;
  const samples = samplePoints(image, toImage, side, side, 1 / SAMPLES_PER_CELL);
  const colors = subtractShifted(samples, (side + 1) * SAMPLES_PER_CELL * 3);
  const gap = SAMPLES_PER_CELL - SAMPLE_SPAN;
  const withinX = sumDifferences(colors, side, cellCount, SAMPLE_SPAN * 3);
  const withinY = sumDifferences(colors, side, cellCount, SAMPLE_SPAN * side * 3);
  const betweenX = sumDifferences(colors, side, cellCount, gap * 3);
  const betweenY = sumDifferences(colors, side, cellCount, gap * side * 3);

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
    const score = between - 2 * within;
    return { x, y, within, between, score };
  });
  const best = phases.reduce((first, second) => (second.score > first.score ? second : first));

  // Neighboring phases score almost alike, and the boundary lies at their center.
  const offset = { x: 0, y: 0, weight: Number.MIN_VALUE };
  for (const phase of phases) {
    const x = ((phase.x - best.x + SAMPLES_PER_CELL + gap) % SAMPLES_PER_CELL) - gap;
    const y = ((phase.y - best.y + SAMPLES_PER_CELL + gap) % SAMPLES_PER_CELL) - gap;
    const weight =
      Math.abs(x) < gap && Math.abs(y) < gap
        ? Math.max(0, phase.score - best.score + best.between / 2)
        : 0;
    offset.x += x * weight;
    offset.y += y * weight;
    offset.weight += weight;
  }
  return {
    ...best,
    x: (best.x + offset.x / offset.weight - gap / 2) / SAMPLES_PER_CELL,
    y: (best.y + offset.y / offset.weight - gap / 2) / SAMPLES_PER_CELL,
  };
}

function spreadProbes(start: number, end: number, size: number): number[] {
  const count = Math.max(1, Math.min(MAX_SITES_PER_SIDE, Math.ceil((end - start) / size)));
  const slack = end - start - size;
  return Array.from({ length: count }, (_, index) => start + (slack * (index + 0.5)) / count);
}

function measureDifference(samples: Uint8Array, first: number, second: number): number {
  const sum = measureColorDistance(samples, first, samples, second);
  return sum <= MIN_DIFFERENCE ? 0 : Math.min(MAX_DIFFERENCE, sum) - MIN_DIFFERENCE;
}

/** Samples each cell of a block once. The quieter of two phases counts, because it misses labels. */
function surveySite(image: RgbaImage, toImage: Homography, cellCount: number) {
  const side = cellCount + 1;
  const site = { changes: Infinity, isCheckerboard: false };
  for (const phase of [0, 0.5]) {
    const shifted = composeHomographies(toImage, [1, 0, phase, 0, 1, phase, 0, 0, 1]);
    const samples = samplePoints(image, shifted, side, side, 1);
    let changes = 0;
    let alternatingCount = 0;
    for (let cell = 0; cell < cellCount ** 2; cell++) {
      const first = (cell + Math.floor(cell / cellCount)) * 3;
      const diagonal = measureDifference(samples, first, first + (side + 1) * 3);
      changes += diagonal;
      if (diagonal === 0 && measureDifference(samples, first, first + 3) > 0) alternatingCount++;
    }
    site.changes = Math.min(site.changes, changes);
    if (alternatingCount >= MIN_CHECKERBOARD_SHARE * cellCount ** 2) site.isCheckerboard = true;
  }
  return site;
}

/** Probes a few blocks of cells within `bounds` of a lattice whose phase is not known. */
export function probeFills(
  image: RgbaImage,
  toImage: Homography,
  bounds: CellBounds,
): FillEvidence {
  const shortSide = Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const cellCount = Math.max(2, Math.min(PROBE_SIZE, Math.floor(shortSide - 1.5)));
  const size = cellCount + 1 + SAMPLE_SPAN / SAMPLES_PER_CELL;
  const evidence = { origin: { x: 0, y: 0 }, separation: 0 };
  let bestScore = -Infinity;
  let explained = 0;
  let total = DIFFERENCE_FLOOR;
  const sites = spreadProbes(bounds.top, bounds.bottom, size)
    .flatMap((top) =>
      spreadProbes(bounds.left, bounds.right, size).map((left) => {
        const probeToImage = composeHomographies(toImage, [1, 0, left, 0, 1, top, 0, 0, 1]);
        return { left, top, probeToImage, ...surveySite(image, probeToImage, cellCount) };
      }),
    )
    .sort((first, second) => second.changes - first.changes);
  for (const { left, top, probeToImage } of sites.slice(0, PROBE_COUNT)) {
    const { x, y, within, between, score } = probeCells(image, probeToImage, cellCount);
    explained += between - within;
    total += between + within;
    if (score > bestScore) {
      bestScore = score;
      evidence.origin = { x: left + x + (cellCount >> 1), y: top + y + (cellCount >> 1) };
    }
  }
  return {
    ...evidence,
    separation: explained / total,
    hasCheckerboard: sites.some(({ isCheckerboard }) => isCheckerboard),
  };
}
