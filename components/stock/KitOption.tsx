import type { ReactNode } from "react";
import { View } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { PALETTE } from "@/lib/palette/palette";

const SAMPLE_COUNT = 5;

type KitOptionProps = { kitSize: number; isSelected: boolean; onPress: () => void };

export function KitOption({ kitSize, isSelected, onPress }: KitOptionProps): ReactNode {
  const addedColors = PALETTE.filter((color) => color.minKitSize === kitSize);
  const samples = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => addedColors[Math.floor((index * addedColors.length) / SAMPLE_COUNT)],
  );
  return (
    <SpringPressable
      role="radio"
      aria-label={`${kitSize} colors`}
      aria-checked={isSelected}
      onPress={onPress}
      className="w-1/4 p-1"
      surfaceClassName={`items-center gap-1.5 rounded-card border py-2.5 ${isSelected ? "border-accent bg-accent/10" : "border-border bg-surface"}`}
    >
      <Text
        variant="headline"
        color={isSelected ? "accent" : "foreground"}
        maxFontSizeMultiplier={1.5}
      >
        {kitSize}
      </Text>
      <View className="flex-row gap-px">
        {samples.map(({ code, hex }) => (
          <View
            key={code}
            className="h-[9px] w-[9px] rounded-full border-[3px]"
            style={{ borderColor: hex }}
          />
        ))}
      </View>
    </SpringPressable>
  );
}
