/** The cell value for a peg without a bead. */
export const EMPTY_CELL = 0xffff;

export type GridSize = { width: number; height: number };

/** Row-major cells, each a palette index or `EMPTY_CELL`. */
export type Grid = GridSize & { cells: Uint16Array };

export function createEmptyGrid({ width, height }: GridSize): Grid {
  return { width, height, cells: new Uint16Array(width * height).fill(EMPTY_CELL) };
}
