import type { Lab } from "@/lib/color/lab";
import type { GridSize } from "@/lib/pattern/grid";

/** The picture's color in each cell, row-major. A cell without a bead is null. */
export type ColorGrid = GridSize & { colors: (Lab | null)[] };

/** A color that the pattern may use, and how many beads of it: `Infinity` for no limit. */
export type BeadSupply = { colorIndex: number; lab: Lab; quantity: number };

/** The lattice of enlarged pixel art, in image pixels. */
export type PixelArtLattice = GridSize & { left: number; top: number; pitch: number };

export type ConversionOptions = {
  size: GridSize;
  /** Given when `size` is this lattice's size: each cell then takes one of the art's pixels. */
  pixelArt?: PixelArtLattice;
  supplies: BeadSupply[];
  maxColorCount: number;
  removesBackground: boolean;
  removesStrayBeads: boolean;
  isDithered: boolean;
};

/** No choice of `maxColorCount` colors holds enough beads. */
export type BeadShortfall = {
  error: "not_enough_beads";
  neededCount: number;
  availableCount: number;
};
