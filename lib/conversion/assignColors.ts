"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { computeDeltaE76 } from "@/lib/color/deltaE76";
import type { Lab } from "@/lib/color/lab";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import type { Candidate } from "./chooseColors";
import type { RankedBin } from "./rankSupplies";
import type { BeadSupply, ColorGrid } from "./types";

/** The share of a cell's error passed on. Below 1, colors that no bead reaches leave no streaks. */
const DITHER_STRENGTH = 0.75;
/** Floyd–Steinberg: the neighbors that take a share of the error. */
const DITHER_KERNEL = [
  { columnStep: 1, rowStep: 0, share: 7 / 16 },
  { columnStep: -1, rowStep: 1, share: 3 / 16 },
  { columnStep: 0, rowStep: 1, share: 5 / 16 },
  { columnStep: 1, rowStep: 1, share: 1 / 16 },
];

/** The beads still unused, by palette index. The functions here take beads from it. */
export type BeadsLeft = Record<number, number>;

/** The palette index of the color nearest to `lab` that has beads left. `ranking` is by distance to `bin`. */
function findNearestColor(
  lab: Lab,
  bin: RankedBin,
  ranking: Candidate[],
  beadsLeft: BeadsLeft,
): number {
  const distanceToBin = computeDeltaE76(lab, bin.lab);
  let nearest = ranking[0];
  let nearestDistance = Infinity;
  for (let rank = 0; rank < ranking.length; rank++) {
    const color = ranking[rank];
    // By the triangle inequality, this color and those after it cannot be nearer.
    if (bin.distances[color.supplyIndex] - distanceToBin >= nearestDistance) break;
    if (beadsLeft[color.colorIndex] === 0) continue;
    const distance = computeDeltaE2000(lab, color.lab);
    if (distance >= nearestDistance) continue;
    nearest = color;
    nearestDistance = distance;
  }
  return nearest.colorIndex;
}

/** Gives each cell its nearest color. Scarce beads go first to the cells that they match best. */
export function assignNearestColors(
  { colors }: ColorGrid,
  bins: RankedBin[],
  chosen: Candidate[],
  beadsLeft: BeadsLeft,
): Uint16Array {
  const cells = new Uint16Array(colors.length).fill(EMPTY_CELL);
  const binsBestMatchedFirst = bins
    .map((bin) => {
      const { distances } = bin;
      const ranking = [...chosen].sort(
        (first, second) => distances[first.supplyIndex] - distances[second.supplyIndex],
      );
      return { bin, ranking, distance: distances[ranking[0].supplyIndex] };
    })
    .sort((first, second) => first.distance - second.distance);

  for (const { bin, ranking } of binsBestMatchedFirst) {
    for (const { lab, cellIndexes } of bin.clusters) {
      let colorIndex = findNearestColor(lab, bin, ranking, beadsLeft);
      for (let index = 0; index < cellIndexes.length; index++) {
        if (beadsLeft[colorIndex] === 0)
          colorIndex = findNearestColor(lab, bin, ranking, beadsLeft);
        cells[cellIndexes[index]] = colorIndex;
        beadsLeft[colorIndex]--;
      }
    }
  }
  return cells;
}

/** The color with beads left at the least straight-line Lab distance, the space that errors spread in. */
function findNearestInLab(
  { l, a, b }: Lab,
  supplies: BeadSupply[],
  beadsLeft: BeadsLeft,
): BeadSupply {
  let nearest = supplies[0];
  let nearestSquare = Infinity;
  for (let index = 0; index < supplies.length; index++) {
    const { lab } = supplies[index];
    const deltaL = lab.l - l;
    if (deltaL * deltaL >= nearestSquare) continue;
    const deltaA = lab.a - a;
    const deltaB = lab.b - b;
    const square = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (square >= nearestSquare || beadsLeft[supplies[index].colorIndex] <= 0) continue;
    nearest = supplies[index];
    nearestSquare = square;
  }
  return nearest;
}

/** Gives each cell a color and spreads its error over the cells after it. */
export function assignDitheredColors(
  { width, colors }: ColorGrid,
  chosen: BeadSupply[],
  beadsLeft: BeadsLeft,
): Uint16Array {
  const targets = colors.map((lab) => lab && { ...lab });
  return Uint16Array.from(targets, (target, cellIndex) => {
    if (!target) return EMPTY_CELL;
    const { lab, colorIndex } = findNearestInLab(target, chosen, beadsLeft);
    beadsLeft[colorIndex]--;
    for (const { columnStep, rowStep, share } of DITHER_KERNEL) {
      const column = (cellIndex % width) + columnStep;
      const neighbor = targets[cellIndex + rowStep * width + columnStep];
      if (!neighbor || column < 0 || column >= width) continue;
      neighbor.l += (target.l - lab.l) * share * DITHER_STRENGTH;
      neighbor.a += (target.a - lab.a) * share * DITHER_STRENGTH;
      neighbor.b += (target.b - lab.b) * share * DITHER_STRENGTH;
    }
    return colorIndex;
  });
}
