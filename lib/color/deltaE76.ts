"worklet";

import type { Lab } from "./lab";

/** The straight-line distance in Lab: much cheaper than ΔE2000, and less true to the eye. */
export function computeDeltaE76(first: Lab, second: Lab): number {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return Math.sqrt(l * l + a * a + b * b);
}
