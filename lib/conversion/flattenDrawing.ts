"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { computeDeltaE76 } from "@/lib/color/deltaE76";
import type { Lab } from "@/lib/color/lab";

import { countCells, type ColorBin } from "./binColors";
import type { ColorGrid } from "./types";

/** Lab distance within which cells are one flat color with JPEG noise. */
const FLAT_RADIUS = 9;
/** Flat colors closer than this are steps of a gradient, so the picture is not a drawing. */
const MIN_FLAT_SEPARATION = 1.8 * FLAT_RADIUS;
/** Shares of the subject, which is every cell outside the largest color. */
const MIN_FLAT_COLOR_SHARE = 0.03;
const MIN_DRAWING_SHARE = 0.75;
/** A blend of two colors lies nearly on the line between them: at most this much of a detour. */
const MAX_BLEND_DETOUR = 1.15;
/** ΔE2000 by which JPEG compression tints the cells along an edge, and a block of cells. */
const MAX_EDGE_TINT = 18;
const MAX_BLOCK_TINT = 10;

function isSameFlatColor(first: Lab, second: Lab | null | undefined): boolean {
  return second !== null && second !== undefined && computeDeltaE76(first, second) <= FLAT_RADIUS;
}

/** The few distinct colors that cover a drawing. A photo has none. */
function findFlatColors(bins: ColorBin[]): Lab[] {
  const groups: { lab: Lab; cellCount: number }[] = [];
  const binsLargestFirst = [...bins].sort((first, second) => second.cellCount - first.cellCount);
  for (const { lab, cellCount } of binsLargestFirst) {
    const group = groups.find((candidate) => isSameFlatColor(candidate.lab, lab));
    if (group) group.cellCount += cellCount;
    else groups.push({ lab, cellCount });
  }

  groups.sort((first, second) => second.cellCount - first.cellCount);
  const subjectCellCount = countCells(groups.slice(1));
  const flatGroups = groups.filter(
    ({ cellCount }) => cellCount >= MIN_FLAT_COLOR_SHARE * subjectCellCount,
  );
  const flatColors = flatGroups.map(({ lab }) => lab);
  const areDistinct = flatColors.every((lab, index) =>
    flatColors
      .slice(index + 1)
      .every((other) => computeDeltaE76(lab, other) >= MIN_FLAT_SEPARATION),
  );
  const isDrawing =
    flatColors.length > 1 &&
    areDistinct &&
    countCells(flatGroups.slice(1)) >= MIN_DRAWING_SHARE * subjectCellCount;
  return isDrawing ? flatColors : [];
}

/** The nearer end of the first pair of neighboring flat colors that `lab` is a blend of. */
function findBlendSource(lab: Lab, neighborColors: Lab[]): Lab | undefined {
  for (const near of neighborColors) {
    for (const far of neighborColors) {
      const [nearDistance, farDistance] = [computeDeltaE76(lab, near), computeDeltaE76(lab, far)];
      if (
        nearDistance <= farDistance &&
        nearDistance + farDistance <= MAX_BLEND_DETOUR * computeDeltaE76(near, far)
      )
        return near;
    }
  }
  return undefined;
}

/** A cell in a 2 × 2 block of its color is a small detail, not a smoothed edge. */
function isInsideBlock({ width, colors }: ColorGrid, index: number, lab: Lab): boolean {
  return [index, index - 1, index - width, index - width - 1].some((corner) =>
    [0, 1, width, width + 1].every((step) => isSameFlatColor(lab, colors[corner + step])),
  );
}

/** In a drawing, gives each flat area one exact color and takes the blends off its edges. Any other picture's `grid` is returned as it is. */
export function flattenDrawing(grid: ColorGrid, bins: ColorBin[]): ColorGrid {
  const flatColors = findFlatColors(bins);
  if (flatColors.length === 0) return grid;

  const { width } = grid;
  const neighborSteps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const snappedColors = grid.colors.map((lab) =>
    flatColors.find((flat) => isSameFlatColor(flat, lab)),
  );
  const unsnappedGrid = {
    ...grid,
    colors: grid.colors.map((lab, index) => (snappedColors[index] ? null : lab)),
  };
  const colors = grid.colors.map((lab, index) => {
    if (!lab || snappedColors[index]) return snappedColors[index] ?? null;
    const neighborColors = [
      ...new Set(neighborSteps.flatMap((step) => snappedColors[index + step] ?? [])),
    ];
    const findTintSource = (maxTint: number): Lab | undefined =>
      neighborColors.find((flat) => computeDeltaE2000(flat, lab) <= maxTint);
    if (isInsideBlock(unsnappedGrid, index, lab)) return findTintSource(MAX_BLOCK_TINT) ?? lab;
    return findBlendSource(lab, neighborColors) ?? findTintSource(MAX_EDGE_TINT) ?? lab;
  });
  return { ...grid, colors };
}
