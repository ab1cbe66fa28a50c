import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { ColorPickerSheet } from "@/components/palette/ColorPickerSheet";
import { Text } from "@/components/ui/Text";
import type { Review } from "@/hooks/scan/useReview";
import { formatCount } from "@/lib/formatting";
import type { CellGroup } from "@/lib/review/reviewState";
import type { SourceCells } from "@/lib/scan/sourceCells";

import { describePosition, describeValue } from "./describeCell";
import { SourceCrop } from "./SourceCrop";

/** One cell, or a whole group that `cellIndex` stands for. */
export type CorrectionTarget = { cellIndex: number; group?: CellGroup };

type CorrectionSheetProps = CorrectionTarget & {
  review: Review;
  source: SourceCells;
  onSelect: (value: number) => void;
  onClose: () => void;
};

/** The palette picker, with the cell's crop from the photo and the colors nearest to it. */
export function CorrectionSheet({
  cellIndex,
  group,
  review: { grid, colorGroups },
  source,
  ...sheetProps
}: CorrectionSheetProps): ReactNode {
  const referenceColor = useMemo(() => source.measureColor(cellIndex), [source, cellIndex]);
  const code = describeValue(grid.cells[cellIndex]);
  return (
    <ColorPickerSheet
      {...sheetProps}
      title={group ? `Change all ${code}` : describePosition(grid, cellIndex)}
      patternColorIndexes={colorGroups.map(({ value }) => value)}
      referenceColor={referenceColor}
      selectedValue={grid.cells[cellIndex]}
      allowsEmpty
      header={
        <View className="flex-row items-center gap-3">
          <SourceCrop source={source} cellIndex={cellIndex} size={56} />
          <View className="flex-1">
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              In your photo
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
              {group ? `${formatCount(group.count, "cell")} set to ${code}` : `Set to ${code}`}
            </Text>
          </View>
        </View>
      }
    />
  );
}
