"worklet";

import { MIN_PATTERN_SIDE } from "@/constants/limits";
import type { Homography } from "@/lib/image/homography";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import { computeQuantile } from "@/lib/recognition/cells/statistics";

import type { CellBounds, LatticeModel } from "./latticeModel";
import { comparePatches, type Patch, readFill, readPatch } from "./readPatch";
import { measureUnitLength } from "./scanLine";
import { getSideLength, listStripCells, moveSide, type Side, SIDES } from "./sides";

/** Consecutive cells of a strip that are compared: enough for three runs of ten numbers. */
const MAX_CELL_COUNT = 32;

/** Levels (0 to 255): the standard deviation of a patch that holds print. */
const MIN_INK_CONTRAST = 6;

/** The share of a ruler's cells that hold a number. */
const MIN_INKED_SHARE = 0.75;

/** Levels, summed over the channels, by which neighboring cells of one fill differ at most. */
const SAME_FILL_DIFFERENCE = 32;
const MIN_SAME_FILL_SHARE = 0.75;

/** Differences (see `comparePatches`). Consecutive numbers differ by a digit, equal labels by noise. */
const MIN_NEIGHBOR_DIFFERENCE = 0.09;

/** Even the most similar two numbers differ, whereas mixed labels each have an equal somewhere. */
const MIN_TWIN_DIFFERENCE = 0.018;

/** Noise and texture make all patches differ alike, but some digits are closer than others. */
const MIN_NEIGHBOR_TO_TWIN_RATIO = 1.35;

/** Pixels on a side of a cell. Smaller print cannot be told apart. */
const MIN_CELL_PIXELS = 8;

/** Numbers in the margin may straddle two strips. */
const MAX_RULER_DEPTH = 2;

function hasOneFill(image: RgbaImage, cells: Homography[]): boolean {
  const fills = cells.map((toImage) => readFill(image, toImage));
  const sameCount = fills.slice(1).filter((fill, index) => {
    const differences = fill.map((level, channel) => Math.abs(level - fills[index][channel]));
    return differences[0] + differences[1] + differences[2] <= SAME_FILL_DIFFERENCE;
  }).length;
  return sameCount >= MIN_SAME_FILL_SHARE * (fills.length - 1);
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
function isRuler(image: RgbaImage, cells: Homography[]): boolean {
  if (measureUnitLength(cells[0], 0, 0) < MIN_CELL_PIXELS || !hasOneFill(image, cells))
    return false;
  const patches = cells.map((toImage) => readPatch(image, toImage));
  const inked = patches.filter(({ contrast }) => contrast >= MIN_INK_CONTRAST);
  if (inked.length < MIN_INKED_SHARE * patches.length) return false;
  const neighborDifference = Math.min(compareAtDistance(inked, 1), compareAtDistance(inked, 2));
  if (neighborDifference < MIN_NEIGHBOR_DIFFERENCE) return false;
  const twinDifference = compareWithTwins(inked);
  return (
    twinDifference >= MIN_TWIN_DIFFERENCE &&
    neighborDifference >= MIN_NEIGHBOR_TO_TWIN_RATIO * twinDifference
  );
}

function listComparedCells(model: LatticeModel, bounds: CellBounds, side: Side): Homography[] {
  const excess = Math.max(0, getSideLength(bounds, side) - MAX_CELL_COUNT);
  const [start, end]: Side[] =
    side === "top" || side === "bottom" ? ["left", "right"] : ["top", "bottom"];
  const span = moveSide(moveSide(bounds, start, -(excess >> 1)), end, (excess >> 1) - excess);
  return listStripCells(model, span, side, MAX_CELL_COUNT);
}

/** `bounds` without the rows and columns of numbers along its sides. */
export function trimRulers(image: RgbaImage, model: LatticeModel, bounds: CellBounds): CellBounds {
  let trimmed = bounds;
  for (const side of SIDES) {
    for (let depth = 0; depth < MAX_RULER_DEPTH; depth++) {
      const narrower = moveSide(trimmed, side, -1);
      if (SIDES.some((other) => getSideLength(narrower, other) < MIN_PATTERN_SIDE)) break;
      if (!isRuler(image, listComparedCells(model, trimmed, side))) break;
      trimmed = narrower;
    }
  }
  return trimmed;
}
