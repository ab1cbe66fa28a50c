import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Button } from "@/components/ui/Button";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { PALETTE } from "@/lib/palette/palette";

type PaletteStripProps = {
  colorIndexes: number[];
  selectedColorIndex: number;
  onSelect: (colorIndex: number) => void;
  onShowAll: () => void;
};

const ITEM_WIDTH = 48;
const LIST_PADDING = 8;

/** Without it, the list cannot scroll past the items that it has rendered. */
function getItemLayout(
  _data: unknown,
  index: number,
): { index: number; length: number; offset: number } {
  return { index, length: ITEM_WIDTH, offset: LIST_PADDING + index * ITEM_WIDTH };
}

export function PaletteStrip({
  colorIndexes,
  selectedColorIndex,
  onSelect,
  onShowAll,
}: PaletteStripProps): ReactNode {
  const listRef = useRef<FlatList<number>>(null);
  const pressedColorRef = useRef<number>(undefined);
  const selectedItemIndex = colorIndexes.indexOf(selectedColorIndex);

  // A color from the eyedropper or the picker may be out of view. A pressed one stays where it is.
  useEffect(() => {
    if (pressedColorRef.current !== selectedColorIndex) {
      listRef.current?.scrollToOffset({ offset: Math.max(0, selectedItemIndex - 2) * ITEM_WIDTH });
    }
    pressedColorRef.current = undefined;
  }, [selectedColorIndex, selectedItemIndex]);

  function renderColor(colorIndex: number): ReactElement {
    const { code, name, hex } = PALETTE[colorIndex];
    const isSelected = colorIndex === selectedColorIndex;
    return (
      <SpringPressable
        aria-label={`${code} ${name}`}
        aria-selected={isSelected}
        onPress={() => {
          pressedColorRef.current = colorIndex;
          onSelect(colorIndex);
        }}
        surfaceClassName="items-center"
        surfaceStyle={{ width: ITEM_WIDTH }}
      >
        <View
          className={`rounded-full border-2 p-0.5 ${isSelected ? "border-accent" : "border-transparent"}`}
        >
          <BeadSwatch hex={hex} size={32} />
        </View>
        <Text variant="tag" color={isSelected ? "accent" : "muted"} maxFontSizeMultiplier={1.5}>
          {code}
        </Text>
      </SpringPressable>
    );
  }

  return (
    <View className="flex-row items-center gap-1.5 py-2 pr-2.5">
      <FlatList
        ref={listRef}
        horizontal
        data={colorIndexes}
        extraData={selectedColorIndex}
        keyExtractor={String}
        getItemLayout={getItemLayout}
        renderItem={({ item }) => renderColor(item)}
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING }}
      />
      <Button
        label="All"
        accessibilityLabel="All colors"
        icon="palette"
        variant="secondary"
        size="small"
        onPress={onShowAll}
      />
    </View>
  );
}
