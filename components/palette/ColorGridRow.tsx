import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "@/components/ui/SectionLabel";
import type { ColorRow } from "@/hooks/useColorGrid";
import type { PaletteColor } from "@/lib/palette/palette";

import { ColorOption } from "./ColorOption";

type ColorGridRowProps = {
  row: ColorRow;
  selectedIndex?: number;
  onSelect: (color: PaletteColor) => void;
};

export function ColorGridRow({ row, selectedIndex, onSelect }: ColorGridRowProps): ReactNode {
  return (
    <>
      {row.title !== undefined && (
        <View className="pb-1.5 pt-3">
          <SectionLabel>{row.title}</SectionLabel>
        </View>
      )}
      <View className="flex-row">
        {row.colors.map((color, columnIndex) => (
          <ColorOption
            // Keyed by position, so that a recycled row keeps its views.
            key={columnIndex}
            color={color}
            width={row.optionWidth}
            isSelected={color.sortIndex === selectedIndex}
            onPress={() => onSelect(color)}
          />
        ))}
      </View>
    </>
  );
}
