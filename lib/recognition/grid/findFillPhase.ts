"worklet";

import { composeHomographies, type Homography } from "@/lib/image/homography";
import type { ImagePoint, RgbaImage } from "@/lib/image/rgbaImage";

import type { LatticeGuess } from "./fitLatticeModel";
import { addDifferences, getScatteredFraction, scanColors, transposeAxes } from "./scanLine";

/** A point where cell boundaries cross, in the coordinates of the guess. */
export type FillPhase = ImagePoint & {
  /** Color levels (0 to 255) by which fills change more between cells than within them. */
  strength: number;
};

const BINS_PER_CELL = 8;
const SCAN_LINE_COUNT = 14;

/** Cells on a side of a probe: many color changes, yet too few for a rough guess to drift. */
const PROBE_SIZE = 6;

/** Probes along each side of the searched area, at most. */
const PROBES_PER_SIDE = 4;

/**
 * Compares colors half a cell apart. Whatever repeats in every cell (lines, equal labels, bead
 * outlines) differs alike at two positions half a cell apart, and cancels in the first harmonic.
 * What remains are the changes of fill, and those lie on the boundaries.
 */
function measurePhase(image: RgbaImage, toImage: Homography, size: number) {
  const lag = BINS_PER_CELL / 2;
  const colors = new Float32Array((size * BINS_PER_CELL + lag) * 3);
  const sums = new Float32Array(BINS_PER_CELL);
  for (let line = 0; line < SCAN_LINE_COUNT; line++) {
    const startX = -(lag + 1) / 2 / BINS_PER_CELL;
    const y = ((line + getScatteredFraction(line)) / SCAN_LINE_COUNT) * size;
    scanColors(image, toImage, startX, y, 1 / BINS_PER_CELL, colors);
    addDifferences(colors, lag, sums);
  }
  let cosine = 0;
  let sine = 0;
  for (let bin = 0; bin < BINS_PER_CELL; bin++) {
    cosine += sums[bin] * Math.cos((2 * Math.PI * bin) / BINS_PER_CELL);
    sine += sums[bin] * Math.sin((2 * Math.PI * bin) / BINS_PER_CELL);
  }
  return {
    phase: Math.atan2(sine, cosine) / (2 * Math.PI),
    strength: (Math.PI * Math.hypot(cosine, sine)) / (BINS_PER_CELL * SCAN_LINE_COUNT * size),
  };
}

function spreadProbes(start: number, end: number, size: number): number[] {
  const count = Math.max(1, Math.min(PROBES_PER_SIDE, Math.round((end - start) / size)));
  // The outer cells are left out where possible, because a guess is worst there.
  return Array.from({ length: count }, (_, index) => {
    return start + ((end - start - size) * (index + 0.5)) / count;
  });
}

/** Tells cell boundaries from cell centers, in the probe whose fills change most clearly. */
export function findFillPhase(
  image: RgbaImage,
  { toImage, bounds }: Pick<LatticeGuess, "toImage" | "bounds">,
): FillPhase {
  const shortSide = Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const size = Math.max(2, Math.min(PROBE_SIZE, Math.floor(shortSide) - 1));
  let best: FillPhase = { x: 0, y: 0, strength: -1 };
  for (const top of spreadProbes(bounds.top, bounds.bottom, size)) {
    for (const left of spreadProbes(bounds.left, bounds.right, size)) {
      const probeToImage = composeHomographies(toImage, [1, 0, left, 0, 1, top, 0, 0, 1]);
      const across = measurePhase(image, probeToImage, size);
      const down = measurePhase(image, transposeAxes(probeToImage), size);
      const strength = Math.sqrt(across.strength * down.strength);
      if (strength <= best.strength) continue;
      const center = size >> 1;
      best = { x: left + center + across.phase, y: top + center + down.phase, strength };
    }
  }
  return best;
}
