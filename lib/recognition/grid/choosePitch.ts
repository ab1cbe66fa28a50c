"worklet";

import { computeRectangleHomography, measureSides } from "@/lib/image/homography";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";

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

/** Flat art without lines or labels has few edges, but nearly all of them lie on boundaries. */
const FLAT_ART = { minSeparation: 0.85, minStrength: 0.04 };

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

function scorePitch({ separation, strength, width }: Pitch): number {
  return (Math.max(0, separation) + BASE_SEPARATION) * strength ** 0.5 * width ** FINENESS_EXPONENT;
}

function isTwiceAsFine(fine: Pitch, coarse: Pitch): boolean {
  return Math.abs(fine.width / coarse.width - 2) < DOUBLING_TOLERANCE;
}

/** Whether `pitch` is that of a checkerboard behind the beads, or of its 2 × 2 tile. */
function isCheckerboardPitch(pitch: Pitch, pitches: Pitch[]): boolean {
  return (
    pitch.hasCheckerboard ||
    pitches.some((other) => other.hasCheckerboard && isTwiceAsFine(other, pitch))
  );
}

/** A checkerboard is no lattice of cells if twice its pitch explains the fills about as well. */
function isBackgroundPattern(pitch: Pitch, pitches: Pitch[]): boolean {
  const minSeparation = Math.max(CLEAR_SEPARATION, SAME_SEPARATION_SHARE * pitch.separation);
  return (
    isCheckerboardPitch(pitch, pitches) &&
    pitches.some((other) => isTwiceAsFine(pitch, other) && other.separation >= minSeparation)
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
  const pitches = listPitchCandidates(image, corners).map((candidate) => {
    const { width, height } = candidate;
    const toImage = computeRectangleHomography(width, height, corners);
    const bounds = { left: 0, top: 0, right: width, bottom: height };
    return { ...candidate, ...probeFills(image, toImage, bounds) };
  });
  if (pitches.length === 0) return null;
  const eligible = pitches.filter((pitch) => !isBackgroundPattern(pitch, pitches));
  const [best] = [...eligible].sort((first, second) => scorePitch(second) - scorePitch(first));
  const chosen =
    eligible.find((pitch) => !pitch.hasCheckerboard && isSubdivision(pitch, best)) ?? best;
  const minStrength =
    chosen.separation >= FLAT_ART.minSeparation ? FLAT_ART.minStrength : MIN_STRENGTH;
  const isGrid =
    chosen.separation >= getMinSeparation(chosen, corners) && chosen.strength >= minStrength;
  return isGrid ? chosen : null;
}
