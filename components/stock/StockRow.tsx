import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { PaletteColor } from "@/lib/palette/palette";

import { ColorLabel } from "./ColorLabel";
import type { OpenColorSheet } from "./ColorSheets";
import { QuantityStepper } from "./QuantityStepper";

type StockRowProps = {
  color: PaletteColor;
  quantity: number;
  brandCode: string | undefined;
  onStep: (colorIndex: number, beadCount: number) => void;
  onOpenSheet: (sheet: OpenColorSheet) => void;
};

/** Memoized, so that a held button renders only its own row. */
export const StockRow = memo(function StockRow({
  color,
  quantity,
  brandCode,
  onStep,
  onOpenSheet,
}: StockRowProps): ReactNode {
  return (
    <View className="flex-row items-center pr-2">
      <Pressable
        role="button"
        aria-label={[color.code, color.name, brandCode].filter(Boolean).join(", ")}
        onPress={() => onOpenSheet({ kind: "detail", color })}
        className="min-h-[60px] flex-1 flex-row py-2 pl-3 pr-1 active:opacity-60"
      >
        <ColorLabel color={color} caption={brandCode ?? color.name} />
      </Pressable>
      <QuantityStepper
        code={color.code}
        quantity={quantity}
        onStep={(beadCount) => onStep(color.sortIndex, beadCount)}
        onType={() => onOpenSheet({ kind: "quantity", color })}
      />
    </View>
  );
});
