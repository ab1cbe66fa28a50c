import type { ReactNode } from "react";
import { View } from "react-native";

import { PatternThumbnail } from "@/components/pattern/PatternThumbnail";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/theme";
import { formatCount } from "@/lib/formatting";
import type { Pattern } from "@/lib/pattern/pattern";
import type { ColorRequirement } from "@/lib/stock/shortage";

type CountSummaryProps = { pattern: Pattern; requirements: ColorRequirement[] };

export function CountSummary({ pattern, requirements }: CountSummaryProps): ReactNode {
  const shortColorCount = requirements.filter(({ shortCount }) => shortCount > 0).length;
  const neededTotal = requirements.reduce((total, { neededCount }) => total + neededCount, 0);
  const shortTotal = requirements.reduce((total, { shortCount }) => total + shortCount, 0);
  const isCovered = shortColorCount === 0;

  return (
    <Card className="flex-row items-center gap-3.5 p-3">
      <PatternThumbnail pattern={pattern} className="w-[84px] rounded-tile" />
      <View className="flex-1">
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {isCovered ? "Ready to build" : `${formatCount(shortColorCount, "color")} short`}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {pattern.name}
        </Text>
        <Text variant="caption" color="muted" isTabular className="mb-2">
          {formatCount(neededTotal, "bead")} · {formatCount(requirements.length, "color")}
        </Text>
        <ProgressBar
          label="Beads in stock"
          fraction={1 - shortTotal / neededTotal}
          fillColor={isCovered ? colors.success : colors.accent}
        />
      </View>
    </Card>
  );
}
