"worklet";

import type { Lab } from "@/lib/color/lab";
import { EMPTY_CELL } from "@/lib/pattern/grid";

import { getCellColor } from "../cells/clusterCells";
import { averageColors, measureSquaredFillDistance } from "../cells/fillDistance";
import type { CellSamples } from "../cells/sampleCells";
import type { CellMatches } from "../types";
import { type Decision, DOUBTFUL_CONFIDENCE } from "./decideCodes";
import { findNearestColor } from "./findNearestColor";

/** A watermark mixes black, gray or white into a fill, by up to about a third. */
const OVERLAY_LIGHTNESSES = [0, 50, 100];
const OVERLAY_OPACITIES = [0, 0.08, 0.16, 0.24, 0.32];
/** Costs, in squared fill distance: of full opacity, and of a code that no adjacent cell has. */
const OPACITY_COST = 30;
const ISOLATION_COST = 6;
/** Beyond this cost, the cell has a color that no clean cell shows. */
const MAX_COST = 40;
/** A cell is outlined if another code costs less than this much more. */
const MIN_COST_MARGIN = 3;
const WHITE = { l: 100, a: 0, b: 0 };

function measureOverlayCost(color: Lab, fill: Lab): number {
  let best = Infinity;
  for (const l of OVERLAY_LIGHTNESSES) {
    for (const opacity of OVERLAY_OPACITIES) {
      const mix = averageColors([fill, { l, a: 0, b: 0 }], [1 - opacity, opacity]);
      best = Math.min(best, measureSquaredFillDistance(color, mix) + OPACITY_COST * opacity);
    }
  }
  return best;
}

/** Gives each cell under a watermark the code of the clean color that best explains its fill. */
export function matchMarkedCells(
  samples: CellSamples,
  markedCells: readonly number[],
  cleanColors: readonly (Decision & { color: Lab })[],
  matches: CellMatches,
): void {
  const { width } = samples;
  const candidates = [...cleanColors, { color: WHITE, code: EMPTY_CELL, confidence: 1 }];
  const isMarked = new Set(markedCells);
  for (const cell of markedCells) {
    const color = getCellColor(samples, cell);
    const adjacentCodes = [cell - 1, cell + 1, cell - width, cell + width]
      .filter((adjacent) => !isMarked.has(adjacent))
      .map((adjacent) => matches.cells[adjacent]);
    const ranking = candidates
      .map((candidate) => ({
        ...candidate,
        cost:
          measureOverlayCost(color, candidate.color) +
          (adjacentCodes.includes(candidate.code) ? 0 : ISOLATION_COST),
      }))
      .sort((first, second) => first.cost - second.cost);
    const best = ranking[0];
    const rivalCost = ranking.find(({ code }) => code !== best.code)?.cost ?? Infinity;
    const isExplained = best.cost < MAX_COST;
    matches.cells[cell] = isExplained ? best.code : findNearestColor(color, 0).code;
    matches.confidences[cell] =
      isExplained && rivalCost - best.cost > MIN_COST_MARGIN
        ? best.confidence
        : DOUBTFUL_CONFIDENCE;
    isMarked.delete(cell);
  }
}
