import type { ReactNode } from "react";
import { View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Text } from "@/components/ui/Text";
import type { PaletteColor } from "@/lib/palette/palette";

type ColorLabelProps = { color: PaletteColor; caption?: string };

/** The start of a row: a swatch, its code and a caption. It takes the row's spare width. */
export function ColorLabel({ color, caption }: ColorLabelProps): ReactNode {
  return (
    <View className="min-w-0 flex-1 flex-row items-center gap-2.5">
      <BeadSwatch hex={color.hex} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {color.code}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
