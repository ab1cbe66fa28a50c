import { useMemo, type ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/theme";
import type { useConversion } from "@/hooks/convert/useConversion";
import type { BeadShortfall } from "@/lib/conversion/types";
import { formatCount, formatNumber, formatSize } from "@/lib/formatting";
import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import type { Grid } from "@/lib/pattern/grid";

function describeGrid(grid: Grid): string {
  const beadCounts = countBeads(grid.cells);
  return `${formatSize(grid)} · ${formatCount(beadCounts.length, "color")} · ${formatCount(sumBeadCounts(beadCounts), "bead")}`;
}

function describeShortfall({ neededCount, availableCount }: BeadShortfall): string {
  return availableCount === 0
    ? "Your stock is empty. Add your beads on the Stock tab, or use other colors."
    : `This size needs ${formatCount(neededCount, "bead")}, and you own ${formatNumber(availableCount)} within the color limit. Make it smaller or allow more colors.`;
}

export function ConversionPreview({
  conversion,
}: {
  conversion: ReturnType<typeof useConversion>;
}): ReactNode {
  const { data: result, isError, isFetching, refetch } = conversion;
  const grid = result && "cells" in result ? result : undefined;
  const caption = useMemo(() => (grid ? describeGrid(grid) : ""), [grid]);

  function renderContent(): ReactNode {
    if (grid)
      return <PatternPreview grid={grid} isZoomable accessibilityLabel="Preview of the pattern" />;
    if (!result && !isError) return <Skeleton className="flex-1" />;
    return (
      <ScrollView contentContainerClassName="grow justify-center p-3">
        {result && "error" in result ? (
          <Banner icon="stock" message={describeShortfall(result)} />
        ) : (
          <Banner
            tone="danger"
            message="Couldn't convert this picture."
            action={{ label: "Retry", onPress: refetch }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <View className="h-1/2 border-b border-border px-4">
      <Card className="flex-1">{renderContent()}</Card>
      <View className="min-h-10 flex-row items-center justify-center gap-2">
        {isFetching && <ActivityIndicator aria-label="Converting" color={colors.accent} />}
        <Text
          variant="captionStrong"
          isTabular
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          className="shrink text-center"
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}
