import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { ColorLabel } from "@/components/stock/ColorLabel";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useBrandCode } from "@/hooks/stock/useBrandCode";
import { formatCount, formatNumber } from "@/lib/formatting";
import { playHaptic } from "@/lib/haptics";
import { PALETTE } from "@/lib/palette/palette";
import type { ShoppingItem } from "@/lib/stock/shoppingList";

type ShoppingItemRowProps = { item: ShoppingItem; isIncluded: boolean; onToggle: () => void };

export function ShoppingItemRow({ item, isIncluded, onToggle }: ShoppingItemRowProps): ReactNode {
  const color = PALETTE[item.colorIndex];
  const caption = useBrandCode()(color) ?? color.name;
  const bagText = formatCount(item.bagCount, "bag");
  const shortText = `${formatNumber(item.shortCount)} short`;

  return (
    <Pressable
      role="checkbox"
      aria-label={`${color.code}, ${caption}: ${shortText}, ${bagText}`}
      aria-checked={isIncluded}
      onPress={() => {
        playHaptic("selection");
        onToggle();
      }}
      className="min-h-14 flex-row items-center gap-3 px-3 py-2 active:bg-raised"
    >
      <ColorLabel color={color} caption={caption} />
      <View className="items-end">
        <Text
          variant="label"
          color={isIncluded ? "foreground" : "muted"}
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          {isIncluded ? bagText : "Skip"}
        </Text>
        <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.5}>
          {shortText}
        </Text>
      </View>
      <Icon
        name={isIncluded ? "checkCircle" : "circle"}
        size={22}
        color={isIncluded ? "accent" : "muted"}
      />
    </Pressable>
  );
}
