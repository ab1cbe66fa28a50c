"worklet";

import { computeDeltaE2000 } from "./deltaE2000";
import type { Lab } from "./lab";

export type ColorMatch<Color> = { color: Color; deltaE: number };

/** Sorts `candidates` by ΔE2000 from `target`, nearest first. */
export function rankByDistance<Color extends { lab: Lab }>(
  target: Lab,
  candidates: readonly Color[],
): ColorMatch<Color>[] {
  return candidates
    .map((color) => ({ color, deltaE: computeDeltaE2000(target, color.lab) }))
    .sort((first, second) => first.deltaE - second.deltaE);
}
