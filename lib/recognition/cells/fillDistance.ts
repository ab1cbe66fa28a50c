"worklet";

import type { Lab } from "@/lib/color/lab";

/** JPEG and print disturb a cell's chroma about twice as much as its lightness. */
const CHROMA_WEIGHT = 0.25;
const PAPER_LIMITS = { minLightness: 84, maxChroma: 6 };

/** A squared Lab distance, cheap enough for every cell. Matches to the palette use ΔE2000. */
export function measureSquaredFillDistance(first: Lab, second: Lab): number {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return l * l + CHROMA_WEIGHT * (a * a + b * b);
}

/** White or light gray, as an empty cell is on nearly every chart. */
export function isPaperColor({ l, a, b }: Lab): boolean {
  return l > PAPER_LIMITS.minLightness && Math.hypot(a, b) < PAPER_LIMITS.maxChroma;
}

export function averageColors(colors: readonly Lab[], weights?: readonly number[]): Lab {
  let total = 0;
  let l = 0;
  let a = 0;
  let b = 0;
  colors.forEach((color, index) => {
    const weight = weights?.[index] ?? 1;
    total += weight;
    l += weight * color.l;
    a += weight * color.a;
    b += weight * color.b;
  });
  return { l: l / total, a: a / total, b: b / total };
}
