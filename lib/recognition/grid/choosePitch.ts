"worklet";

import { computeRectangleHomography, measureSides } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

import type { Checkerboard } from "./checkerboard";
import { listPitchCandidates, type PitchCandidate } from "./listPitchCandidates";
import { type FillEvidence, probeFills } from "./probeFills";

export type Pitch = PitchCandidate & FillEvidence;

/** Added to each separation, so that the edges decide where fills say little. */
const BASE_SEPARATION = 0.1;

/** Every multiple of the true pitch repeats too, so the score grows with this power of the count. */
const FINENESS_EXPONENT = 0.2;

/** What a finer pitch needs, beside the best one, to count as the cells of enlarged art. */
const SUBDIVISION = { minLevelness: 0.7, minStrengthShare: 0.55, minSeparationShare: 0.45 };

/** Compression blocks repeat without changes of fill, and shapes change fill without repeating. */
const MIN_SEPARATION = 0.12;
const MIN_STRENGTH = 0.075;

/** A chart without lines has few edges, so a high separation makes up for a lower strength. */
const WEAK_EDGES = { minStrength: 0.04, minStrengthTimesSeparation: 0.028 };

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

function hasEnoughStrength({ strength, separation }: Pitch): boolean {
  if (strength >= MIN_STRENGTH) return true;
  return (
    strength >= WEAK_EDGES.minStrength &&
    strength * separation >= WEAK_EDGES.minStrengthTimesSeparation
  );
}

function scorePitch({ separation, strength, width }: Pitch): number {
  return (Math.max(0, separation) + BASE_SEPARATION) * strength ** 0.5 * width ** FINENESS_EXPONENT;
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
  return (
    pitch.width > best.width &&
    pitch.levelness >= SUBDIVISION.minLevelness &&
    pitch.strength >= SUBDIVISION.minStrengthShare * best.strength &&
    pitch.separation >= SUBDIVISION.minSeparationShare * best.separation
  );
}

/**
 * The pitch of the cells inside `corners`, or null if nothing repeats. Heavy lines repeat at a
 * multiple of it, and letters and checkerboards at a fraction, so the changes of fill decide.
 */
export function choosePitch(image: RgbaImage, corners: Corners): Pitch | null {
  const pitches = listPitchCandidates(image, corners).map((candidate) => ({
    ...candidate,
    ...probeCandidate(image, corners, candidate),
  }));
  if (pitches.length === 0) return null;
  const eligible = pitches.filter((pitch) => !isBackgroundPattern(image, corners, pitch, pitches));
  const [best] = [...eligible].sort((first, second) => scorePitch(second) - scorePitch(first));
  const chosen =
    eligible.find((pitch) => !pitch.checkerboard && isSubdivision(pitch, best)) ?? best;
  const isGrid =
    chosen.separation >= getMinSeparation(chosen, corners) && hasEnoughStrength(chosen);
  return isGrid ? chosen : null;
}
