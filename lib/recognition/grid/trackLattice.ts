"worklet";

import { composeHomographies } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import { findHalfCellShift } from "./findHalfCellShift";
import { fitLatticeModel, type LatticeGuess } from "./fitLatticeModel";
import { type CellBounds, type LatticeModel, mapToImage, mapToLattice } from "./latticeModel";
import { type Observation, observeTile } from "./observeTile";

export type TrackedLattice = {
  model: LatticeModel;
  /** The guess that the model corrects, in the model's coordinates. */
  guess: LatticeGuess;
  observations: Observation[];
};

/** Cells on a side of a tile. A small grid gets smaller tiles, so that several fit across it. */
const MAX_TILE_SIZE = 4;
const MIN_TILE_SIZE = 2;
const MIN_TILES_PER_SIDE = 4;

/** Each ring of tiles is this much wider than the last: as far as a fit extrapolates safely. */
const RING_GROWTH = 1.4;
const MAX_TILES_PER_RING_SIDE = 4;

/** Tiles along each side of the even pass. */
const MAX_TILES_PER_SIDE = 7;

/** An observation with less confidence on both axes is dropped. */
const MIN_CONFIDENCE = 0.05;

/** Cells. An observation this close to the model supports it. */
const INLIER_DISTANCE = 0.08;

/** With less support (see `measureSupport`), a lattice is a coincidence. */
export const MIN_SUPPORT = 0.055;

function chooseTileSize({ left, top, right, bottom }: CellBounds): number {
  const size = Math.floor(Math.min(right - left, bottom - top) / MIN_TILES_PER_SIDE);
  return Math.max(MIN_TILE_SIZE, Math.min(MAX_TILE_SIZE, size));
}

/** Up to `maxCount` distinct whole numbers, spread evenly from `first` to `last`. */
function spreadIntegers(first: number, last: number, spacing: number, maxCount: number): number[] {
  const count = Math.min(maxCount, Math.ceil((last - first) / spacing) + 1);
  if (count <= 1) return [first];
  return Array.from({ length: count }, (_, index) =>
    Math.round(first + ((last - first) * index) / (count - 1)),
  );
}

function isConfident({ xConfidence, yConfidence }: Observation): boolean {
  return Math.max(xConfidence, yConfidence) >= MIN_CONFIDENCE;
}

/** The positions that a tile's top left can take inside `bounds`: at least one, however thin they are. */
function getTileRange({ left, top, right, bottom }: CellBounds, tileSize: number): CellBounds {
  return {
    left: Math.round(left),
    top: Math.round(top),
    right: Math.round(Math.max(left, right - tileSize)),
    bottom: Math.round(Math.max(top, bottom - tileSize)),
  };
}

/** The tiles on the sides of `ring` that have moved since `previous`. */
function listRingTiles(ring: CellBounds, previous: CellBounds, tileSize: number): ImagePoint[] {
  const columns = spreadIntegers(ring.left, ring.right, tileSize, MAX_TILES_PER_RING_SIDE);
  const rows = spreadIntegers(ring.top, ring.bottom, tileSize, MAX_TILES_PER_RING_SIDE);
  return rows
    .flatMap((y) => columns.map((x) => ({ x, y })))
    .filter(
      ({ x, y }) =>
        x < previous.left || x > previous.right || y < previous.top || y > previous.bottom,
    )
    .filter(
      ({ x, y }) => x === ring.left || x === ring.right || y === ring.top || y === ring.bottom,
    );
}

/**
 * Follows the lattice outward from `origin`, a crossing of boundaries in the coordinates of
 * `roughGuess`, which becomes (0, 0). Each ring of tiles corrects the prediction for the next, so
 * no tile is ever mistaken for its neighbor.
 */
function followRings(
  image: RgbaImage,
  roughGuess: LatticeGuess,
  origin: ImagePoint,
): TrackedLattice {
  const { left, top, right, bottom } = roughGuess.bounds;
  const guess = {
    ...roughGuess,
    toImage: composeHomographies(roughGuess.toImage, [1, 0, origin.x, 0, 1, origin.y, 0, 0, 1]),
    bounds: {
      left: left - origin.x,
      top: top - origin.y,
      right: right - origin.x,
      bottom: bottom - origin.y,
    },
  };
  const tileSize = chooseTileSize(guess.bounds);
  const range = getTileRange(guess.bounds, tileSize);
  const start = -(tileSize >> 1);
  let model: LatticeModel = { toImage: guess.toImage };
  const observations = [observeTile(image, model, start, start, tileSize, guess.edgeMode)];
  let previous = { left: start, top: start, right: start, bottom: start };
  for (let radius = tileSize / 2; ; radius = Math.max(radius + 2, radius * RING_GROWTH)) {
    model = fitLatticeModel(guess, observations);
    const ring = {
      left: Math.max(range.left, start - Math.round(radius)),
      top: Math.max(range.top, start - Math.round(radius)),
      right: Math.min(range.right, start + Math.round(radius)),
      bottom: Math.min(range.bottom, start + Math.round(radius)),
    };
    const tiles = listRingTiles(ring, previous, tileSize);
    if (tiles.length === 0) return { model, guess, observations };
    for (const { x, y } of tiles) {
      const center = mapToImage(model, x + tileSize / 2, y + tileSize / 2);
      const isInImage =
        center.x > 0 && center.y > 0 && center.x < image.width && center.y < image.height;
      const observation = isInImage && observeTile(image, model, x, y, tileSize, guess.edgeMode);
      if (observation && isConfident(observation)) observations.push(observation);
    }
    previous = ring;
  }
}

/** Follows the lattice from `origin`, and again if it proves to run through the cells' centers. */
export function trackLattice(
  image: RgbaImage,
  guess: LatticeGuess,
  origin: ImagePoint,
): TrackedLattice {
  const tracked = followRings(image, guess, origin);
  const shift = findHalfCellShift(image, tracked.model, tracked.observations);
  if (shift.x === 0 && shift.y === 0) return tracked;
  return followRings(image, { ...tracked.guess, toImage: tracked.model.toImage }, shift);
}

/** Observes tiles spread evenly over `bounds`, and fits the model to those alone. */
export function refineLattice(
  image: RgbaImage,
  { model, guess }: TrackedLattice,
  bounds: CellBounds,
): TrackedLattice {
  const tileSize = chooseTileSize(bounds);
  const range = getTileRange(bounds, tileSize);
  const columns = spreadIntegers(range.left, range.right, tileSize, MAX_TILES_PER_SIDE);
  const rows = spreadIntegers(range.top, range.bottom, tileSize, MAX_TILES_PER_SIDE);
  const observations = rows.flatMap((y) =>
    columns.map((x) => observeTile(image, model, x, y, tileSize, guess.edgeMode)),
  );
  const refinedGuess = { ...guess, toImage: model.toImage, bounds };
  return { model: fitLatticeModel(refinedGuess, observations), guess: refinedGuess, observations };
}

/** From 0 to 1: how clearly the tiles show boundaries where the model has them, on the weaker axis. */
export function measureSupport({ model, observations }: TrackedLattice): number {
  let xSupport = 0;
  let ySupport = 0;
  for (const { column, row, point, xConfidence, yConfidence } of observations) {
    const { x, y } = mapToLattice(model, point);
    if (Math.abs(x - column) < INLIER_DISTANCE) xSupport += xConfidence;
    if (Math.abs(y - row) < INLIER_DISTANCE) ySupport += yConfidence;
  }
  return Math.min(xSupport, ySupport) / observations.length;
}
