"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import type { Lab } from "@/lib/color/lab";

import type { ColorGrid } from "./types";

/** ΔE2000 within which a cell counts as background: covers soft shadows and JPEG noise. */
const BACKGROUND_TOLERANCE = 7;
/** A background covers at least this share of the border. */
const MIN_BORDER_SHARE = 0.4;
/** Border cells tried as the background color. */
const CANDIDATE_COUNT = 16;

function isSimilar(color: Lab | null, background: Lab): boolean {
  return color !== null && computeDeltaE2000(color, background) <= BACKGROUND_TOLERANCE;
}

function listBorderIndexes({ width, height }: ColorGrid): number[] {
  const indexes: number[] = [];
  for (let column = 0; column < width; column++)
    indexes.push(column, (height - 1) * width + column);
  for (let row = 1; row < height - 1; row++) indexes.push(row * width, (row + 1) * width - 1);
  return indexes;
}

function findBackgroundColor(borderColors: (Lab | null)[]): Lab | null {
  let background: Lab | null = null;
  let bestCount = MIN_BORDER_SHARE * borderColors.length;
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    const candidate = borderColors[Math.floor((index * borderColors.length) / CANDIDATE_COUNT)];
    const count = candidate
      ? borderColors.filter((color) => isSimilar(color, candidate)).length
      : 0;
    if (count > bestCount) [background, bestCount] = [candidate, count];
  }
  return background;
}

/** Empties the plain area connected to the border. The same color inside the subject stays. */
export function removeBackground(grid: ColorGrid): ColorGrid {
  const pendingIndexes = listBorderIndexes(grid);
  const background = findBackgroundColor(pendingIndexes.map((index) => grid.colors[index]));
  if (!background) return grid;

  const colors = [...grid.colors];
  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    if (!isSimilar(colors[index] ?? null, background)) continue;
    colors[index] = null;
    // A step off one side wraps to a border cell, which is a starting cell anyway.
    pendingIndexes.push(index - 1, index + 1, index - grid.width, index + grid.width);
  }
  return { ...grid, colors };
}
