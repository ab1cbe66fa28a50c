import { PALETTE } from "@/lib/palette/palette";

import { EMPTY_CELL } from "./grid";

export type BeadCount = { colorIndex: number; count: number };

/** Counts the beads of each color in use, by count descending, with ties in palette order. */
export function countBeads(cells: Uint16Array): BeadCount[] {
  const counts = new Uint32Array(PALETTE.length);
  // Without a JIT, reading a typed array's `length` in the loop costs as much as the loop's body.
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index++) {
    const cell = cells[index];
    if (cell !== EMPTY_CELL) counts[cell]++;
  }
  return Array.from(counts, (count, colorIndex) => ({ colorIndex, count }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count || first.colorIndex - second.colorIndex);
}

export function sumBeadCounts(beadCounts: readonly BeadCount[]): number {
  return beadCounts.reduce((total, { count }) => total + count, 0);
}
