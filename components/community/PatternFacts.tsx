import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useStock } from "@/hooks/stock/useStock";
import { useTextWidth } from "@/hooks/useTextWidth";
import { formatCount, formatNumber, formatSize } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { countBeads, sumBeadCounts, type BeadCount } from "@/lib/pattern/countBeads";
import type { Grid } from "@/lib/pattern/grid";
import { compareWithStock, countShortColors } from "@/lib/stock/shortage";
import { EMPTY_STOCK, listOwnedBeads, type Stock } from "@/lib/stock/stock";

const COLLAPSED_COLOR_COUNT = 12;
/** The smallest text width with room for three colors in a row. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 375;

function describeCoverage(beadCounts: BeadCount[], stock: Stock): string {
  if (listOwnedBeads(stock).length === 0) return "Add your beads under Stock to see what's short";
  const shortCount = countShortColors(beadCounts, stock);
  if (shortCount === 0) return "You have every bead";
  return `You're short of ${shortCount} of ${formatCount(beadCounts.length, "color")}`;
}

/** A pattern's size and beads, and whether the user's stock covers them. */
export function PatternFacts({ grid }: { grid: Grid }): ReactNode {
  const { data: stock } = useStock();
  const columnClass = useTextWidth() >= MIN_WIDTH_FOR_THREE_COLUMNS ? "w-1/3" : "w-1/2";
  const [isExpanded, setIsExpanded] = useState(false);
  const beadCounts = useMemo(() => countBeads(grid.cells), [grid]);

  const requirements = compareWithStock(beadCounts, stock ?? EMPTY_STOCK);
  const hasStock = stock !== undefined && listOwnedBeads(stock).length > 0;
  const isCovered = requirements.every(({ shortCount }) => shortCount === 0);
  const visibleRequirements = requirements.slice(0, isExpanded ? undefined : COLLAPSED_COLOR_COUNT);
  const facts = [
    { label: "Size", value: formatSize(grid) },
    { label: "Colors", value: formatNumber(beadCounts.length) },
    { label: "Beads", value: formatNumber(sumBeadCounts(beadCounts)) },
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap py-3">
        {facts.map(({ label, value }) => (
          <View key={label} accessible className="grow items-center px-2">
            <Text variant="headline" isTabular>
              {value}
            </Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View className="gap-3 border-t border-border p-3.5">
        {stock && (
          <View className="flex-row items-center gap-2">
            <Icon
              name={isCovered ? "checkCircle" : "stock"}
              size={18}
              color={isCovered ? "success" : "muted"}
            />
            <Text
              variant={hasStock ? "captionStrong" : "caption"}
              color={isCovered ? "success" : hasStock ? "foreground" : "muted"}
              className="flex-1"
            >
              {describeCoverage(beadCounts, stock)}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap gap-y-3">
          {visibleRequirements.map(({ colorIndex, neededCount, shortCount }) => (
            <View
              key={colorIndex}
              accessible
              className={`flex-row items-start gap-2 pr-1 ${columnClass}`}
            >
              <BeadSwatch hex={PALETTE[colorIndex].hex} size={30} />
              <View className="flex-1">
                <Text variant="captionStrong">{PALETTE[colorIndex].code}</Text>
                <Text variant="tag" color="muted" isTabular>
                  {formatNumber(neededCount)}
                </Text>
                {hasStock && shortCount > 0 && (
                  <Text variant="tag" color="dangerText" isTabular>
                    {formatNumber(shortCount)} short
                  </Text>
                )}
              </View>
            </View>
          ))}
        </View>
        {visibleRequirements.length < requirements.length && (
          <Button
            label={`Show all ${requirements.length} colors`}
            variant="secondary"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}
