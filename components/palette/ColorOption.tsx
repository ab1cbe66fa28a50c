import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Text } from "@/components/ui/Text";
import type { PaletteColor } from "@/lib/palette/palette";

import { BeadSwatch } from "./BeadSwatch";

type ColorOptionProps = {
  color: PaletteColor;
  width: number;
  isSelected: boolean;
  onPress: () => void;
};

export function ColorOption({ color, width, isSelected, onPress }: ColorOptionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${color.code}, ${color.name}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={{ width }}
      className={`items-center gap-1 rounded-card border py-2 active:bg-selected ${isSelected ? "border-accent bg-accent/10" : "border-transparent"}`}
    >
      <BeadSwatch hex={color.hex} size={38} />
      <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {color.code}
      </Text>
    </Pressable>
  );
}
