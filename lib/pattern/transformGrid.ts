import type { CellRect } from "./cellPosition";
import { createEmptyGrid, type Grid } from "./grid";

export function mirrorLeftRight({ width, height, cells }: Grid): Grid {
  const mirrored = cells.slice();
  for (let row = 0; row < height; row++) {
    mirrored.subarray(row * width, (row + 1) * width).reverse();
  }
  return { width, height, cells: mirrored };
}

export function mirrorTopBottom({ width, height, cells }: Grid): Grid {
  return mirrorLeftRight({ width, height, cells: cells.slice().reverse() });
}

export function rotateClockwise({ width, height, cells }: Grid): Grid {
  const rotated = new Uint16Array(cells.length);
  const cellCount = cells.length;
  let sourceIndex = 0;
  // The rows become the columns, from the last column to the first.
  for (let column = height - 1; column >= 0; column--) {
    for (let index = column; index < cellCount; index += height) {
      rotated[index] = cells[sourceIndex++];
    }
  }
  return { width: height, height: width, cells: rotated };
}

/** The cells of `rect`. Any part of it outside the grid is empty. */
export function cropGrid({ width, height, cells }: Grid, rect: CellRect): Grid {
  const cropped = createEmptyGrid(rect);
  const startColumn = Math.max(0, rect.column);
  const endColumn = Math.min(width, rect.column + rect.width);
  if (startColumn >= endColumn) return cropped;

  for (let row = Math.max(0, rect.row); row < Math.min(height, rect.row + rect.height); row++) {
    const rowCells = cells.subarray(row * width + startColumn, row * width + endColumn);
    cropped.cells.set(rowCells, (row - rect.row) * rect.width + startColumn - rect.column);
  }
  return cropped;
}

export function replaceColor(cells: Uint16Array, fromValue: number, toValue: number): Uint16Array {
  return cells.map((cell) => (cell === fromValue ? toValue : cell));
}
