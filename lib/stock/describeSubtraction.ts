import { format } from "date-fns";

import { formatCount, formatDay } from "@/lib/formatting";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { compareWithStock, countShortColors } from "./shortage";
import type { Stock } from "./stock";

/** Such as "Last subtracted: Today, 2:05 PM". Undefined if the pattern never was. */
export function describeLastSubtraction(patternId: string, stock: Stock): string | undefined {
  const time: string | undefined = stock.subtractedAt[patternId];
  return time && `Last subtracted: ${formatDay(time)}, ${format(time, "p")}`;
}

/** What subtracting a pattern would do. `beadCount` leaves out the beads that are short. */
export function describeSubtraction(
  patternId: string,
  beadCounts: readonly BeadCount[],
  stock: Stock,
): { beadCount: number; description: string } {
  const shortColorCount = countShortColors(beadCounts, stock);
  const lastSubtraction = describeLastSubtraction(patternId, stock);
  const sentences = [
    "The beads in this pattern come out of your stock.",
    shortColorCount > 0 && `${formatCount(shortColorCount, "short color")} will stop at 0.`,
    lastSubtraction && `You've done this before. ${lastSubtraction}.`,
  ];
  return {
    beadCount: compareWithStock(beadCounts, stock).reduce(
      (total, { neededCount, shortCount }) => total + neededCount - shortCount,
      0,
    ),
    description: sentences.filter(Boolean).join(" "),
  };
}
