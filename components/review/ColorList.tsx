import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SCREEN_PADDING } from "@/constants/theme";
import type { Review } from "@/hooks/scan/useReview";
import { formatCount, formatSize } from "@/lib/formatting";
import type { MatchMethod } from "@/lib/recognition/types";
import type { CellGroup } from "@/lib/review/reviewState";
import type { ScanDraft } from "@/lib/review/scanDraft";
import type { SourceCells } from "@/lib/scan/sourceCells";

import { CellGroupRow } from "./CellGroupRow";
import { MethodSwitch } from "./MethodSwitch";

type ColorListProps = {
  draft: ScanDraft;
  review: Review;
  source: SourceCells;
  onRename: () => void;
  onMethodChange: (method: MatchMethod) => void;
  onGroupPress: (group: CellGroup) => void;
};

/** The name and totals, the match method, and a row for each detected color. */
export function ColorList({
  draft,
  review,
  source,
  onRename,
  onMethodChange,
  onGroupPress,
}: ColorListProps): ReactNode {
  const { grid, colorGroups, emptyGroup, beadCount } = review;
  const groups = emptyGroup ? [...colorGroups, emptyGroup] : colorGroups;
  const totals = [
    formatSize(grid),
    formatCount(colorGroups.length, "color"),
    formatCount(beadCount, "bead"),
  ];

  const header = (
    <View className="gap-2 pb-3">
      <Pressable
        role="button"
        aria-label={`Rename ${draft.name}`}
        onPress={onRename}
        className="min-h-14 justify-center pt-2 active:opacity-70"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="headline" numberOfLines={1} className="shrink">
            {draft.name}
          </Text>
          <Icon name="pencil" size={15} color="accent" />
        </View>
        <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.5}>
          {totals.join(" · ")}
        </Text>
      </Pressable>
      <MethodSwitch scan={draft.scan} method={grid.method} onChange={onMethodChange} />
    </View>
  );

  return (
    <FlashList
      data={groups}
      keyExtractor={({ value }) => String(value)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
      ListHeaderComponent={header}
      renderItem={({ item: group, index }) => (
        <CellGroupRow
          group={group}
          source={source}
          isFirst={index === 0}
          isLast={index === groups.length - 1}
          onPress={() => onGroupPress(group)}
        />
      )}
    />
  );
}
