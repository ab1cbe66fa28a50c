import type { PaletteColor } from "@/lib/palette/palette";
import { createEmptyGrid, EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";

import type { Random } from "./random";

const WHITE_AND_BLACK_CODES = ["H2", "H7"];

function paintEllipse(grid: Grid, random: Random, scale: number, paint: (index: number) => void) {
  const centerX = grid.width * (0.5 + random.getFloat(-0.5, 0.5) * (1 - 2 * scale));
  const centerY = grid.height * (0.5 + random.getFloat(-0.5, 0.5) * (1 - 2 * scale));
  const radiusX = Math.max(1, grid.width * scale * random.getFloat(0.6, 1.1));
  const radiusY = Math.max(1, grid.height * scale * random.getFloat(0.6, 1.1));
  for (let index = 0; index < grid.cells.length; index++) {
    const x = ((index % grid.width) + 0.5 - centerX) / radiusX;
    const y = (Math.floor(index / grid.width) + 0.5 - centerY) / radiusY;
    if (x * x + y * y <= 1) paint(index);
  }
}

/** Pixel art: a figure or a full picture, of flat areas, dithered areas and single beads. */
export function generatePattern(
  size: GridSize,
  palette: readonly PaletteColor[],
  random: Random,
): Grid {
  const grid = createEmptyGrid(size);
  const { cells } = grid;
  const colorCount = random.getInteger(3, Math.min(30, 3 + Math.ceil(cells.length / 60)));
  const colors = [
    ...Array.from({ length: colorCount }, () => random.pickItem(palette)),
    ...palette.filter(({ code }) => WHITE_AND_BLACK_CODES.includes(code)),
  ].map((color) => color.sortIndex);

  if (random.getBoolean(0.3)) cells.fill(colors[0]);
  for (const color of colors.slice(1, 4)) {
    paintEllipse(grid, random, random.getFloat(0.3, 0.48), (index) => (cells[index] = color));
  }
  for (const color of [...colors, ...colors]) {
    const density = random.pickItem([1, 1, 1, 0.5, 0.1]);
    paintEllipse(grid, random, random.getFloat(0.04, 0.22), (index) => {
      if (cells[index] !== EMPTY_CELL && random.getBoolean(density)) cells[index] = color;
    });
  }
  return grid;
}
