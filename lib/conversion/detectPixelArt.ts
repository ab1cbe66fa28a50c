"worklet";

import { MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";
import type { RgbaImage } from "@/lib/image/rgbaImage";

import type { PixelArtLattice } from "./types";

/** Lines read across each axis. Enough to cross every few rows of the largest pattern. */
const SCAN_LINE_COUNT = 64;
/** The summed RGBA difference of neighboring pixels that counts as an edge, above JPEG noise. */
const MIN_EDGE_CONTRAST = 90;
/** Fewer edge positions on an axis fit some lattice by chance. */
const MIN_EDGE_POSITION_COUNT = 4;
/** The search's step, in cells across the image's long edge. */
const CELL_COUNT_STEP = 0.1;
/** How well edges must agree on one phase, from 0 to 1, before a pitch is checked. */
const MIN_COHERENCE = 0.7;
/** A photo has an edge at every position, so each pitch is first screened on the strongest few. */
const SCREENING_EDGE_COUNT = 32;
const MIN_SCREENING_COHERENCE = 0.5;
/** The share of edges that must lie on the lattice. */
const MIN_ALIGNED_SHARE = 0.98;
/** How far rounding and smoothing move an edge: this many pixels, or this share of a small pitch. */
const MAX_EDGE_OFFSET_PIXELS = 1.3;
const MAX_EDGE_OFFSET_SHARE = 0.26;

/** A sprite has at most the colors of an indexed image. A photo of its size has more. */
const MAX_SPRITE_COLOR_COUNT = 256;

type Edge = { position: number; weight: number };
type AxisFit = { coherence: number; phase: number };

function findEdges({ width, height, pixels }: RgbaImage, axis: "x" | "y"): Edge[] {
  const [length, breadth] = axis === "x" ? [width, height] : [height, width];
  const [step, lineStep] = axis === "x" ? [4, width * 4] : [width * 4, 4];
  const weights = new Uint16Array(length);
  for (let line = 0; line < SCAN_LINE_COUNT; line++) {
    let offset = Math.floor(((line + 0.5) * breadth) / SCAN_LINE_COUNT) * lineStep;
    for (let position = 1; position < length; position++, offset += step) {
      const next = offset + step;
      const contrast =
        Math.abs(pixels[next] - pixels[offset]) +
        Math.abs(pixels[next + 1] - pixels[offset + 1]) +
        Math.abs(pixels[next + 2] - pixels[offset + 2]) +
        Math.abs(pixels[next + 3] - pixels[offset + 3]);
      if (contrast >= MIN_EDGE_CONTRAST) weights[position]++;
    }
  }
  return Array.from(weights, (weight, position) => ({ position, weight })).filter(
    ({ weight }) => weight > 0,
  );
}

function fitAxis(edges: Edge[], pitch: number): AxisFit {
  let [cosineSum, sineSum, weightSum] = [0, 0, 0];
  for (let index = 0; index < edges.length; index++) {
    const { position, weight } = edges[index];
    const angle = (2 * Math.PI * position) / pitch;
    cosineSum += weight * Math.cos(angle);
    sineSum += weight * Math.sin(angle);
    weightSum += weight;
  }
  return {
    coherence: Math.hypot(cosineSum, sineSum) / weightSum,
    phase: (Math.atan2(sineSum, cosineSum) / (2 * Math.PI)) * pitch,
  };
}

function isAligned(edges: Edge[], pitch: number, phase: number): boolean {
  const maxOffset = Math.min(MAX_EDGE_OFFSET_PIXELS, MAX_EDGE_OFFSET_SHARE * pitch);
  let [alignedWeight, totalWeight] = [0, 0];
  for (const { position, weight } of edges) {
    const cells = (position - phase) / pitch;
    if (Math.abs(cells - Math.round(cells)) * pitch <= maxOffset) alignedWeight += weight;
    totalWeight += weight;
  }
  return alignedWeight >= MIN_ALIGNED_SHARE * totalWeight;
}

/** Narrows a coarse pitch to the most coherent one within a search step. */
function refinePitch(xEdges: Edge[], yEdges: Edge[], longEdge: number, cellCount: number): number {
  let [bestPitch, bestCoherence] = [0, 0];
  for (let tenths = -5; tenths <= 5; tenths++) {
    const pitch = longEdge / (cellCount + (tenths / 10) * CELL_COUNT_STEP);
    const coherence = fitAxis(xEdges, pitch).coherence + fitAxis(yEdges, pitch).coherence;
    if (coherence > bestCoherence) [bestPitch, bestCoherence] = [pitch, coherence];
  }
  return bestPitch;
}

function isAllowedSize(width: number, height: number): boolean {
  return Math.min(width, height) >= MIN_PATTERN_SIDE && Math.max(width, height) <= MAX_PATTERN_SIDE;
}

function fitLattice(
  image: RgbaImage,
  xEdges: Edge[],
  yEdges: Edge[],
  pitch: number,
): PixelArtLattice | null {
  // A phase is within half a pitch of zero, so a cell that the crop cuts is kept if most of it shows.
  const left = fitAxis(xEdges, pitch).phase;
  const top = fitAxis(yEdges, pitch).phase;
  if (!isAligned(xEdges, pitch, left) || !isAligned(yEdges, pitch, top)) return null;
  const width = Math.round((image.width - left) / pitch);
  const height = Math.round((image.height - top) / pitch);
  return isAllowedSize(width, height) ? { width, height, left, top, pitch } : null;
}

/** Finds the coarsest square lattice on which all of the picture's edges lie, if there is one. */
function findEnlargedLattice(image: RgbaImage): PixelArtLattice | null {
  const xEdges = findEdges(image, "x");
  const yEdges = findEdges(image, "y");
  if (Math.min(xEdges.length, yEdges.length) < MIN_EDGE_POSITION_COUNT) return null;

  const longEdge = Math.max(image.width, image.height);
  const maxCellCount = Math.min(MAX_PATTERN_SIDE, longEdge / 2) + CELL_COUNT_STEP;
  const strongestEdges = [...xEdges]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, SCREENING_EDGE_COUNT);
  for (let cellCount = MIN_PATTERN_SIDE; cellCount <= maxCellCount; cellCount += CELL_COUNT_STEP) {
    if (fitAxis(strongestEdges, longEdge / cellCount).coherence < MIN_SCREENING_COHERENCE) continue;
    if (fitAxis(xEdges, longEdge / cellCount).coherence < MIN_COHERENCE) continue;
    const pitch = refinePitch(xEdges, yEdges, longEdge, cellCount);
    const lattice = fitLattice(image, xEdges, yEdges, pitch);
    if (lattice) return lattice;
  }
  return null;
}

function isUnscaledSprite({ width, height, pixels }: RgbaImage): boolean {
  if (!isAllowedSize(width, height)) return false;
  const colors = new Set(new Uint32Array(new Uint8Array(pixels).buffer));
  return colors.size <= MAX_SPRITE_COLOR_COUNT;
}

/** The lattice of pixel art, enlarged or at its original size. Null for any other picture. */
export function detectPixelArt(image: RgbaImage): PixelArtLattice | null {
  const lattice = findEnlargedLattice(image);
  if (lattice || !isUnscaledSprite(image)) return lattice;
  return { width: image.width, height: image.height, left: 0, top: 0, pitch: 1 };
}
