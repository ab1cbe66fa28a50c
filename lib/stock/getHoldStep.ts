const TICKS_PER_SPEED = 10;
const MAX_STEP = 100;

/** Beads that a held + or − button moves on tick `tickIndex`: 1, then 10, then 100. */
export function getHoldStep(tickIndex: number): number {
  return Math.min(MAX_STEP, 10 ** Math.floor(tickIndex / TICKS_PER_SPEED));
}
