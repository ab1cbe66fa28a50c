"worklet";

import { computeRectangleHomography, measureSides } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

import type { Checkerboard } from "./checkerboard";
import { listPitchCandidates, type PitchCandidate } from "./listPitchCandidates";
import { measureMismatchRatio } from "./measureMismatchRatio";
import { type FillEvidence, probeFills } from "./probeFills";
import { MIN_SUPPORT } from "./trackLattice";

export type Pitch = PitchCandidate & FillEvidence & { mismatchRatio: number };

/** `finer` is the best finer pitch, in case heavy lines have given `pitch` its score by chance. */
export type PitchChoice = { pitch: Pitch; finer?: Pitch };

/** Added to each separation, so that the edges decide where fills say little. */
const BASE_SEPARATION = 0.1;

/** Every multiple of the true pitch repeats too, so the score grows with this power of the count. */
const FINENESS_EXPONENT = 0.2;

/** What a finer pitch needs, beside the best one, to count as the cells of enlarged art. */
const SUBDIVISION = { minLevelness: 0.7, minStrengthShare: 0.55, minSeparationShare: 0.45 };

/** Ruled paper repeats without changes of fill, and shapes change fill without repeating. */
const MIN_SEPARATION = 0.12;
const MIN_STRENGTH = 0.02;

/** The blocks of a smooth JPEG picture stay below this strength. */
const CLEAR_STRENGTH = 0.12;

/** Text and texture differ as much from near as from far, whereas beads form areas. */
const MIN_TEXTURE_MISMATCH_RATIO = 0.92;

/** The support (see `measureSupport`) that no picture without a grid reaches by chance. */
export const CLEAR_SUPPORT = 0.22;

/** A chart without lines has few edges, so a high separation makes up for a lower strength. */
const WEAK_EDGES = { minStrength: 0.04, minSeparation: 0.45 };

/** A multiple of the true pitch seldom reaches this separation by chance. */
const CLEAR_SEPARATION = 0.4;
const SAME_SEPARATION_SHARE = 0.65;
const DOUBLING_TOLERANCE = 0.15;

/** Monospaced text repeats on both axes too, but in oblong cells, so those need more separation. */
const OBLONG_CELLS = { minAspectRatio: 1.15, minSeparation: 0.35 };

function getMinSeparation({ width, height }: Pitch, corners: Corners): number {
  const sides = measureSides(corners);
  const aspectRatio = sides.width / width / (sides.height / height);
  const isOblong = Math.max(aspectRatio, 1 / aspectRatio) >= OBLONG_CELLS.minAspectRatio;
  return isOblong ? OBLONG_CELLS.minSeparation : MIN_SEPARATION;
}

function hasClearEdges({ strength, separation }: Pitch): boolean {
  if (strength >= CLEAR_STRENGTH) return true;
  return strength >= WEAK_EDGES.minStrength && separation >= WEAK_EDGES.minSeparation;
}

/** The less the edges and the fills show `pitch`, the better a lattice must fit to confirm it. */
export function getRequiredSupport(pitch: Pitch): number {
  const resemblesTexture =
    pitch.separation < CLEAR_SEPARATION && pitch.mismatchRatio > MIN_TEXTURE_MISMATCH_RATIO;
  return resemblesTexture || !hasClearEdges(pitch) ? CLEAR_SUPPORT : MIN_SUPPORT;
}

function isPlausible(pitch: Pitch, corners: Corners): boolean {
  return pitch.separation >= getMinSeparation(pitch, corners) && pitch.strength >= MIN_STRENGTH;
}

function scorePitch({ separation, strength, width, mismatchRatio }: Pitch): number {
  const evidence = (Math.max(0, separation) + BASE_SEPARATION) * strength ** 0.5;
  return (evidence * width ** FINENESS_EXPONENT) / Math.max(1, mismatchRatio);
}

function isTwiceAsFine(fine: Pitch, coarse: Pitch): boolean {
  return Math.abs(fine.width / coarse.width - 2) < DOUBLING_TOLERANCE;
}

function probeCandidate(
  image: RgbaImage,
  corners: Corners,
  { width, height }: PitchCandidate,
  background?: Checkerboard,
): FillEvidence {
  const toImage = computeRectangleHomography(width, height, corners);
  return probeFills(image, toImage, { left: 0, top: 0, right: width, bottom: height }, background);
}

/** The checkerboard whose squares, or whose 2 × 2 tiles, repeat at `pitch`. */
function findCheckerboard(pitch: Pitch, pitches: Pitch[]): Checkerboard | null {
  const finer = pitches.find((other) => other.checkerboard && isTwiceAsFine(other, pitch));
  return finer?.checkerboard ?? pitch.checkerboard;
}

/**
 * A checkerboard is no lattice of cells if twice its pitch explains the fills about as well. Its
 * squares change color within those larger cells, so they are also probed with it as one fill.
 */
function isBackgroundPattern(
  image: RgbaImage,
  corners: Corners,
  pitch: Pitch,
  pitches: Pitch[],
): boolean {
  const checkerboard = findCheckerboard(pitch, pitches);
  const coarser = pitches.find((other) => isTwiceAsFine(pitch, other));
  if (!checkerboard || !coarser) return false;
  const minSeparation = Math.max(CLEAR_SEPARATION, SAME_SEPARATION_SHARE * pitch.separation);
  return (
    coarser.separation >= minSeparation ||
    probeCandidate(image, corners, coarser, checkerboard).separation >= minSeparation
  );
}

/** Art drawn in blocks of several cells changes fill only on a coarser lattice than its cells'. */
function isSubdivision(pitch: Pitch, best: Pitch): boolean {
  // Thin lines that alias also raise the mismatch ratio, but they repeat more strongly than half beads.
  const splitsCells = pitch.mismatchRatio > 1 && pitch.strength < best.strength;
  return (
    pitch.width > best.width &&
    !splitsCells &&
    pitch.levelness >= SUBDIVISION.minLevelness &&
    pitch.strength >= SUBDIVISION.minStrengthShare * best.strength &&
    pitch.separation >= SUBDIVISION.minSeparationShare * best.separation
  );
}

/**
 * The pitch of the cells inside `corners`, or null if nothing repeats. Heavy lines repeat at a
 * multiple of it, and letters and checkerboards at a fraction, so the changes of fill decide.
 */
export function choosePitch(image: RgbaImage, corners: Corners): PitchChoice | null {
  const pitches = listPitchCandidates(image, corners).map((candidate) => ({
    ...candidate,
    ...probeCandidate(image, corners, candidate),
    mismatchRatio: measureMismatchRatio(image, corners, candidate),
  }));
  if (pitches.length === 0) return null;
  const eligible = pitches.filter((pitch) => !isBackgroundPattern(image, corners, pitch, pitches));
  const ranking = [...eligible].sort((first, second) => scorePitch(second) - scorePitch(first));
  const [best] = ranking;
  const chosen =
    eligible.find((pitch) => !pitch.checkerboard && isSubdivision(pitch, best)) ?? best;
  if (!isPlausible(chosen, corners)) return null;
  const finer = ranking.find(
    (pitch) =>
      pitch.width > chosen.width && pitch.mismatchRatio <= 1 && isPlausible(pitch, corners),
  );
  return { pitch: chosen, finer };
}
