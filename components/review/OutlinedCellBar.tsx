import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/lib/formatting";
import type { ReviewState } from "@/lib/review/reviewState";
import type { SourceCells } from "@/lib/scan/sourceCells";

import { describeValue } from "./describeCell";
import { SourceCrop } from "./SourceCrop";

type OutlinedCellBarProps = {
  grid: ReviewState;
  source: SourceCells;
  focusedCell?: number;
  onStep: (direction: "next" | "previous") => void;
  onChange: (cellIndex: number) => void;
  onConfirm: (cellIndex: number) => void;
};

const BAR_CLASSES = "min-h-14 flex-row items-center border-b border-border bg-surface";
const CENTER_CLASSES = "min-h-11 flex-1 flex-row items-center gap-2.5 px-1 active:opacity-70";

/** Steps through the outlined cells, and shows the focused one beside its crop from the photo. */
export function OutlinedCellBar({
  grid,
  source,
  focusedCell = -1,
  onStep,
  onChange,
  onConfirm,
}: OutlinedCellBarProps): ReactNode {
  const { outlinedCells } = grid;
  if (outlinedCells.length === 0) {
    return (
      <View className={`${BAR_CLASSES} justify-center gap-2 px-4`}>
        <Icon name="checkCircle" size={18} color="success" />
        <Text variant="caption" maxFontSizeMultiplier={1.4} className="shrink">
          Nothing to check. Tap a cell to edit.
        </Text>
      </View>
    );
  }

  const position = outlinedCells.indexOf(focusedCell);
  return (
    <View className={`${BAR_CLASSES} px-1.5`}>
      <IconButton
        icon="back"
        label="Previous cell to check"
        variant="plain"
        onPress={() => onStep("previous")}
      />
      {position === -1 ? (
        <Pressable
          role="button"
          onPress={() => onStep("next")}
          className={`${CENTER_CLASSES} justify-center`}
        >
          <View className="h-4 w-4 rounded border-2 border-highlight" />
          <Text variant="label" maxFontSizeMultiplier={1.4} isTabular>
            {formatCount(outlinedCells.length, "cell")} to check
          </Text>
        </Pressable>
      ) : (
        <>
          <Pressable
            role="button"
            aria-label={`Change ${describeValue(grid.cells[focusedCell])}`}
            onPress={() => onChange(focusedCell)}
            className={CENTER_CLASSES}
          >
            <SourceCrop source={source} cellIndex={focusedCell} size={42} />
            <View className="flex-1">
              <View className="flex-row items-center gap-1.5">
                <Text variant="label" maxFontSizeMultiplier={1.4}>
                  {describeValue(grid.cells[focusedCell])}?
                </Text>
                <Icon name="pencil" size={13} color="accent" />
              </View>
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4} isTabular>
                {formatNumber(position + 1)} of {formatNumber(outlinedCells.length)} to check
              </Text>
            </View>
          </Pressable>
          <IconButton icon="check" label="Looks right" onPress={() => onConfirm(focusedCell)} />
        </>
      )}
      <IconButton
        icon="forward"
        label="Next cell to check"
        variant="plain"
        onPress={() => onStep("next")}
      />
    </View>
  );
}
