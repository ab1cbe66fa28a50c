import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/lib/formatting";
import type { PaletteColor } from "@/lib/palette/palette";

import { ColorLabel } from "./ColorLabel";

type QuantityChangeRowProps = { color: PaletteColor; oldQuantity: number; newQuantity: number };

export function QuantityChangeRow({
  color,
  oldQuantity,
  newQuantity,
}: QuantityChangeRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${color.code}: from ${formatNumber(oldQuantity)} to ${formatNumber(newQuantity)}`}
      className="min-h-14 flex-row items-center gap-2 px-3 py-2"
    >
      <ColorLabel color={color} caption={color.name} />
      <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.3}>
        {formatNumber(oldQuantity)} →
      </Text>
      <Text variant="label" isTabular maxFontSizeMultiplier={1.3}>
        {formatNumber(newQuantity)}
      </Text>
    </View>
  );
}
