"worklet";

import type { Lab } from "./lab";

/** The straight-line distance in Lab: much cheaper than ΔE2000, and less true to the eye. */
export function computeDeltaE76(first: Lab, second: Lab): number {
  return Math.sqrt(
    (first.l - second.l) ** 2 + (first.a - second.a) ** 2 + (first.b - second.b) ** 2,
  );
}
