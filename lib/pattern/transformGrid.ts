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
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      rotated[column * height + (height - 1 - row)] = cells[row * width + column];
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
