import { useStock } from "@/hooks/stock/useStock";
import { formatCount, formatNumber } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import { isCoveredByStock } from "@/lib/stock/shortage";

/** Such as "6 patterns · 2 ready to build". Each pattern is compared with the whole stock. */
export function usePatternsSummaryLine(summaries: PatternSummary[]): string {
  const { data: stock } = useStock();
  const readyCount = stock
    ? summaries.filter(({ beadCounts }) => isCoveredByStock(beadCounts, stock)).length
    : 0;
  const patternTotal = formatCount(summaries.length, "pattern");
  return readyCount > 0
    ? `${patternTotal} · ${formatNumber(readyCount)} ready to build`
    : patternTotal;
}
