import { PALETTE } from "@/lib/palette/palette";

import { EMPTY_CELL } from "./grid";

export type BeadCount = { colorIndex: number; count: number };

/** Counts the beads of each color in use, by count descending, with ties in palette order. */
export function countBeads(cells: Uint16Array): BeadCount[] {
  const counts = new Uint32Array(PALETTE.length);
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] !== EMPTY_CELL) counts[cells[index]]++;
  }
  return Array.from(counts, (count, colorIndex) => ({ colorIndex, count }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count || first.colorIndex - second.colorIndex);
}

export function sumBeadCounts(beadCounts: readonly BeadCount[]): number {
  return beadCounts.reduce((total, { count }) => total + count, 0);
}
