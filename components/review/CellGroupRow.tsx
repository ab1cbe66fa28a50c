import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import type { CellGroup } from "@/lib/review/reviewState";
import type { SourceCells } from "@/lib/scan/sourceCells";

import { describeValue } from "./describeCell";
import { SourceCrop } from "./SourceCrop";
import { ValueSwatch } from "./ValueSwatch";

type CellGroupRowProps = {
  group: CellGroup;
  source: SourceCells;
  /** The rows form one card, whose corners the first and the last round. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
};

function describeGroup({ value, outlinedCount }: CellGroup): string {
  if (outlinedCount > 0) return `${formatCount(outlinedCount, "cell")} to check`;
  return value === EMPTY_CELL ? "No bead" : PALETTE[value].name;
}

export function CellGroupRow({
  group,
  source,
  isFirst,
  isLast,
  onPress,
}: CellGroupRowProps): ReactNode {
  const code = describeValue(group.value);
  return (
    <Pressable
      role="button"
      aria-label={`${code}, ${formatCount(group.count, "cell")}`}
      accessibilityHint="Changes all of them"
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 border-x border-b border-border bg-surface px-3.5 py-2 active:bg-raised ${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      <ValueSwatch value={group.value} />
      <View className="flex-1">
        <Text variant="label">{code}</Text>
        <Text variant="caption" color={group.outlinedCount > 0 ? "highlight" : "muted"}>
          {describeGroup(group)}
        </Text>
      </View>
      <SourceCrop source={source} cellIndex={group.sampleCellIndex} />
      <Text variant="label" isTabular className="min-w-12 text-right">
        {formatNumber(group.count)}
      </Text>
    </Pressable>
  );
}
