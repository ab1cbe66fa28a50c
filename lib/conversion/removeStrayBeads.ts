"worklet";

import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

import type { BeadsLeft } from "./assignColors";

function listNeighbors({ width, height, cells }: Grid, column: number, row: number): number[] {
  const neighbors: number[] = [];
  for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
    for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x++) {
      if (x !== column || y !== row) neighbors.push(cells[y * width + x]);
    }
  }
  return neighbors;
}

function findMostCommon(values: number[]): number {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))];
}

/**
 * Changes, in place, each bead that touches none of its color, even diagonally, to the most common
 * color around it. A bead that touches no bead at all could not be fused, and is removed.
 */
export function removeStrayBeads(grid: Grid, beadsLeft: BeadsLeft): void {
  grid.cells.forEach((cell, cellIndex) => {
    if (cell === EMPTY_CELL) return;
    // Most beads match the one above them, which spares listing their neighbors.
    if (cellIndex >= grid.width && cell === grid.cells[cellIndex - grid.width]) return;
    const neighbors = listNeighbors(
      grid,
      cellIndex % grid.width,
      Math.floor(cellIndex / grid.width),
    );
    if (neighbors.includes(cell)) return;

    const neighborBeads = neighbors.filter((neighbor) => neighbor !== EMPTY_CELL);
    const availableBeads = neighborBeads.filter((neighbor) => beadsLeft[neighbor] > 0);
    if (neighborBeads.length === 0) {
      grid.cells[cellIndex] = EMPTY_CELL;
    } else if (availableBeads.length > 0) {
      grid.cells[cellIndex] = findMostCommon(availableBeads);
      beadsLeft[grid.cells[cellIndex]]--;
      beadsLeft[cell]++;
    }
  });
}
