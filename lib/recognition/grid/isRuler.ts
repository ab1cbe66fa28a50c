"worklet";

import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import { computeQuantile } from "@/lib/recognition/cells/statistics";

import { isSameFill, readFills } from "./readFills";
import { comparePatches, type Patch, readPatch } from "./readPatch";
import { measureUnitLength } from "./scanLine";

export type RulerThresholds = {
  /** Levels (0 to 255): the standard deviation of a patch that holds a number. */
  minContrast: number;
  /** Print leaves this share of a patch blank, and the shading of a real bead does not. */
  minBlankShare: number;
  /** See `comparePatches`. Consecutive numbers differ by a digit, and equal labels only by noise. */
  minNeighborDifference: number;
};

/** Pixels on a side of a cell. Smaller print cannot be told apart. */
const MIN_CELL_PIXELS = 8;

/** The share of a ruler's cells that hold a number, and that have their neighbor's fill. */
const MIN_REGULAR_SHARE = 0.7;
const SAME_BACKGROUND_LEVELS = 16;

/** Even the most similar two numbers differ, whereas mixed labels each have an equal somewhere. */
const MIN_TWIN_DIFFERENCE = 0.018;

/** Noise and texture make all patches differ alike, but numbers that share a digit are closer. */
const MIN_NEIGHBOR_TO_TWIN_RATIO = 1.25;
const DIGIT_COUNT = 10;

/** A strip is beads if this share of its cells resemble the next strip's as much as each other. */
const MAX_INNER_MATCH_SHARE = 0.3;
const INNER_MATCH_RATIO = 1.5;

function hasOneBackground(patches: Patch[]): boolean {
  const differences = patches
    .slice(1)
    .map(({ background }, index) => Math.abs(background - patches[index].background));
  return computeQuantile(differences, MIN_REGULAR_SHARE) <= SAME_BACKGROUND_LEVELS;
}

/** The median difference between patches that are `distance` cells apart. */
function compareAtDistance(patches: Patch[], distance: number): number {
  const differences = patches
    .slice(distance)
    .map((patch, index) => comparePatches(patch, patches[index]));
  return computeQuantile(differences, 0.5);
}

/** The median difference between a patch and the one that is most like it. */
function compareWithTwins(patches: Patch[]): number {
  const differences = patches.map((patch) =>
    Math.min(
      ...patches.map((other) => (other === patch ? Infinity : comparePatches(patch, other))),
    ),
  );
  return computeQuantile(differences, 0.5);
}

/** Beads of one fill carry one label. Only a ruler has one fill and other print in every cell. */
export function isRuler(
  image: RgbaImage,
  cells: Homography[],
  innerCells: Homography[],
  { minContrast, minBlankShare, minNeighborDifference }: RulerThresholds,
): boolean {
  if (measureUnitLength(cells[0], 0, 0) < MIN_CELL_PIXELS) return false;
  const patches = cells.map((toImage) => readPatch(image, toImage));
  const inked = patches.filter(({ contrast }) => contrast >= minContrast);
  if (inked.length < MIN_REGULAR_SHARE * patches.length || !hasOneBackground(patches)) return false;

  const blankShares = inked.map(({ blankShare }) => blankShare);
  if (computeQuantile(blankShares, 0.5) < minBlankShare) return false;

  // Every other cell is compared too, because empty cells may alternate between two looks.
  const neighborDifference = Math.min(compareAtDistance(inked, 1), compareAtDistance(inked, 2));
  if (neighborDifference < minNeighborDifference) return false;
  const twinDifference = compareWithTwins(inked);
  if (twinDifference < MIN_TWIN_DIFFERENCE) return false;
  const sharesDigits = inked.length > DIGIT_COUNT;
  if (sharesDigits && neighborDifference < MIN_NEIGHBOR_TO_TWIN_RATIO * twinDifference)
    return false;

  const fills = readFills(image, cells);
  const innerMatches = readFills(image, innerCells).filter(
    (innerFill, index) =>
      isSameFill(innerFill, fills[index]) &&
      comparePatches(readPatch(image, innerCells[index]), patches[index]) <
        INNER_MATCH_RATIO * neighborDifference,
  );
  return innerMatches.length < MAX_INNER_MATCH_SHARE * cells.length;
}
