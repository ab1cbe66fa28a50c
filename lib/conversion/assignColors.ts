"worklet";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { computeDeltaE76 } from "@/lib/color/deltaE76";
import type { Lab } from "@/lib/color/lab";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import type { ColorBin } from "./binColors";
import type { Candidate } from "./chooseColors";
import type { BeadSupply, ColorGrid } from "./types";

/** A cell's nearest color is almost always among the few nearest to its bin. */
const SHORTLIST_LENGTH = 6;
/** The share of a cell's error passed on. Below 1, colors that no bead reaches leave no streaks. */
const DITHER_STRENGTH = 0.75;
/** Floyd–Steinberg: column step, row step and share of the error. */
const DITHER_KERNEL = [
  [1, 0, 7 / 16],
  [-1, 1, 3 / 16],
  [0, 1, 5 / 16],
  [1, 1, 1 / 16],
];

/** The beads still unused, by palette index. The functions here take beads from it. */
export type BeadsLeft = Record<number, number>;

/** Takes one bead of the nearest color among the first few that have any left. */
function takeNearest(lab: Lab, supplies: BeadSupply[], beadsLeft: BeadsLeft): BeadSupply {
  let nearest = supplies[0];
  let nearestDistance = Infinity;
  for (
    let index = 0, tryCount = 0;
    index < supplies.length && tryCount < SHORTLIST_LENGTH;
    index++
  ) {
    const supply = supplies[index];
    if (beadsLeft[supply.colorIndex] <= 0) continue;
    tryCount++;
    const distance = computeDeltaE2000(lab, supply.lab);
    if (distance >= nearestDistance) continue;
    nearest = supply;
    nearestDistance = distance;
  }
  beadsLeft[nearest.colorIndex]--;
  return nearest;
}

/** Gives each cell its nearest color. Scarce beads go first to the cells that they match best. */
export function assignNearestColors(
  { colors }: ColorGrid,
  bins: ColorBin[],
  chosen: Candidate[],
  beadsLeft: BeadsLeft,
): Uint16Array {
  const cells = new Uint16Array(colors.length).fill(EMPTY_CELL);
  const rankedBins = bins
    .map((bin, binIndex) => {
      const ranking = [...chosen].sort(
        (first, second) => first.distances[binIndex] - second.distances[binIndex],
      );
      return { bin, ranking, distance: ranking[0].distances[binIndex] };
    })
    .sort((first, second) => first.distance - second.distance);

  for (const { bin, ranking } of rankedBins) {
    for (const cellIndex of bin.cellIndexes) {
      const lab = colors[cellIndex] ?? bin.lab;
      cells[cellIndex] = takeNearest(lab, ranking, beadsLeft).colorIndex;
    }
  }
  return cells;
}

/** The color with beads left at the least straight-line Lab distance, the space that errors spread in. */
function findNearestInLab(lab: Lab, supplies: BeadSupply[], beadsLeft: BeadsLeft): BeadSupply {
  let nearest = supplies[0];
  let nearestDistance = Infinity;
  for (let index = 0; index < supplies.length; index++) {
    const distance = computeDeltaE76(lab, supplies[index].lab);
    if (distance >= nearestDistance || beadsLeft[supplies[index].colorIndex] <= 0) continue;
    nearest = supplies[index];
    nearestDistance = distance;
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
    for (const [columnStep, rowStep, share] of DITHER_KERNEL) {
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
