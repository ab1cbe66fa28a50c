"worklet";

import { composeHomographies, type Homography } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { type Checkerboard, findAlternation } from "./checkerboard";
import { BLOCK_OVERHANG, findBlockPhase, MAX_DIFFERENCE, MIN_DIFFERENCE } from "./findBlockPhase";
import type { CellBounds } from "./latticeModel";
import { measureColorDistance, samplePoints } from "./scanLine";

/** How well a lattice explains the changes of fill color. */
export type FillEvidence = {
  /** A crossing of cell boundaries, in the probe that shows them most clearly. */
  origin: ImagePoint;
  /** 1 if fills change only between cells, and about 0 if they change as much within cells. */
  separation: number;
  /** The colors between which part of a block alternates at this pitch, if any does. */
  checkerboard: Checkerboard | null;
};

/** Cells on a side of a block: many color changes, yet too few for a rough lattice to drift. */
const BLOCK_SIZE = 5;

/** Blocks along each side that are surveyed, and how many of them, the most varied, are probed. */
const MAX_BLOCKS_PER_SIDE = 7;
const PROBE_COUNT = 4;

/** The differences of about one clear change of fill. It keeps a flat probe from scoring. */
const DIFFERENCE_FLOOR = 2 * MAX_DIFFERENCE;

/** The share of a block's cells that must alternate. A diagonal line of beads reaches a fifth. */
const MIN_CHECKERBOARD_SHARE = 0.4;

function spreadBlocks(start: number, end: number, size: number): number[] {
  const count = Math.max(1, Math.min(MAX_BLOCKS_PER_SIDE, Math.ceil((end - start) / size)));
  const slack = end - start - size;
  return Array.from({ length: count }, (_, index) => start + (slack * (index + 0.5)) / count);
}

function measureDifference(samples: Uint8Array, first: number, second: number): number {
  const sum = measureColorDistance(samples, first, samples, second);
  return sum <= MIN_DIFFERENCE ? 0 : Math.min(MAX_DIFFERENCE, sum) - MIN_DIFFERENCE;
}

/** Samples each cell of a block once. The quieter of two phases counts, because it misses labels. */
function surveyBlock(image: RgbaImage, toImage: Homography, cellCount: number) {
  const side = cellCount + 1;
  const [first, second] = [0, 0.5].map((phase) => {
    const shifted = composeHomographies(toImage, [1, 0, phase, 0, 1, phase, 0, 0, 1]);
    const samples = samplePoints(image, shifted, side, side, 1);
    let changes = 0;
    for (let cell = 0; cell < cellCount ** 2; cell++) {
      const offset = (cell + Math.floor(cell / cellCount)) * 3;
      changes += measureDifference(samples, offset, offset + (side + 1) * 3);
    }
    return { changes, alternation: findAlternation(samples, side) };
  });
  return {
    changes: Math.min(first.changes, second.changes),
    alternations: [first.alternation, second.alternation],
  };
}

/**
 * Probes a few blocks of cells within `bounds` of a lattice whose phase is not known. Both colors of
 * `background` count as one fill.
 */
export function probeFills(
  image: RgbaImage,
  toImage: Homography,
  bounds: CellBounds,
  background?: Checkerboard,
): FillEvidence {
  const shortSide = Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const cellCount = Math.max(2, Math.min(BLOCK_SIZE, Math.floor(shortSide - BLOCK_OVERHANG)));
  const size = cellCount + BLOCK_OVERHANG;
  const blocks = spreadBlocks(bounds.top, bounds.bottom, size).flatMap((top) =>
    spreadBlocks(bounds.left, bounds.right, size).map((left) => {
      const blockToImage = composeHomographies(toImage, [1, 0, left, 0, 1, top, 0, 0, 1]);
      return { left, top, blockToImage, ...surveyBlock(image, blockToImage, cellCount) };
    }),
  );
  const probes = blocks
    .sort((first, second) => second.changes - first.changes)
    .slice(0, PROBE_COUNT)
    .map(({ left, top, blockToImage }) => ({
      left,
      top,
      ...findBlockPhase(image, blockToImage, cellCount, background),
    }));

  const best = probes.reduce((first, second) => (second.score > first.score ? second : first));
  const between = probes.reduce((sum, probe) => sum + probe.between, 0);
  const within = probes.reduce((sum, probe) => sum + probe.within, 0);
  const alternation = blocks
    .flatMap(({ alternations }) => alternations)
    .reduce((first, second) => (second.count > first.count ? second : first));
  const hasCheckerboard = alternation.count >= MIN_CHECKERBOARD_SHARE * cellCount ** 2;
  const middle = cellCount >> 1;
  return {
    origin: { x: best.left + best.x + middle, y: best.top + best.y + middle },
    separation: (between - within) / (between + within + DIFFERENCE_FLOOR),
    checkerboard: hasCheckerboard ? alternation.colors : null,
  };
}
