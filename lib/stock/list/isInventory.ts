import { PALETTE } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

/** A list with every color or a count of 0, such as the app's own export, is not a purchase. */
export function isInventory(beadCounts: readonly BeadCount[]): boolean {
  return beadCounts.length === PALETTE.length || beadCounts.some(({ count }) => count === 0);
}
