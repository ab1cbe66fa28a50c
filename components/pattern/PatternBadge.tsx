import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useBuildProgress } from "@/hooks/build/useBuildProgress";
import { useStock } from "@/hooks/stock/useStock";
import { useTextWidth } from "@/hooks/useTextWidth";
import { formatCount } from "@/lib/formatting";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import { countShortColors } from "@/lib/stock/shortage";

/** Below this text width, "12 colors short" would wrap. */
const MIN_WIDTH_FOR_LONG_LABEL = 375;

/** A pattern's build progress if it has any, and otherwise whether the stock covers it. */
export function PatternBadge({ summary }: { summary: PatternSummary }): ReactNode {
  const progress = useBuildProgress(summary);
  const { data: stock } = useStock();
  const textWidth = useTextWidth();

  if (progress) {
    const percent = Math.floor((100 * progress.placedCount) / progress.totalCount);
    return (
      <Badge tone="accent" label={percent === 100 ? "Built" : `${Math.max(1, percent)}% built`} />
    );
  }
  if (summary.beadCounts.length === 0) return <Badge label="Empty" />;
  if (!stock) return null;

  const shortColorCount = countShortColors(summary.beadCounts, stock);
  const shortText =
    textWidth < MIN_WIDTH_FOR_LONG_LABEL ? shortColorCount : formatCount(shortColorCount, "color");
  return shortColorCount === 0 ? (
    <Badge tone="success" label="Ready" />
  ) : (
    <Badge tone="danger" label={`${shortText} short`} />
  );
}
