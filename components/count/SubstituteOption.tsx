import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { ColorLabel } from "@/components/stock/ColorLabel";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { describeCloseness } from "@/lib/color/describeCloseness";
import { formatNumber } from "@/lib/formatting";
import type { Substitute } from "@/lib/stock/substitutes";

type SubstituteOptionProps = { substitute: Substitute; isSelected: boolean; onPress: () => void };

export function SubstituteOption({
  substitute,
  isSelected,
  onPress,
}: SubstituteOptionProps): ReactNode {
  const { color, deltaE, spareCount, isInPattern } = substitute;
  const caption = `${formatNumber(spareCount)} spare${isInPattern ? " · already used" : ""}`;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 px-3 py-2 active:bg-raised"
    >
      <ColorLabel color={color} caption={caption} />
      <View>
        <Badge {...describeCloseness(deltaE)} />
      </View>
      <Icon
        name={isSelected ? "checkCircle" : "circle"}
        size={22}
        color={isSelected ? "accent" : "muted"}
      />
    </Pressable>
  );
}
