import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { KitOption } from "@/components/stock/KitOption";
import { StockChangePreview } from "@/components/stock/StockChangePreview";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { DEFAULT_BAG_SIZE } from "@/constants/limits";
import { useGoBack } from "@/hooks/useGoBack";
import { KIT_SIZES, listKitBeads } from "@/lib/stock/kits";
import { createNumberTextSchema } from "@/lib/stock/parseWholeNumber";
import { quantitySchema } from "@/lib/stock/stock";

const quantityTextSchema = createNumberTextSchema(quantitySchema);

export default function KitScreen(): ReactNode {
  const goBack = useGoBack();
  const [kitSize, setKitSize] = useState(KIT_SIZES[0]);
  const [quantityText, setQuantityText] = useState(String(DEFAULT_BAG_SIZE));
  const quantity = quantityTextSchema.safeParse(quantityText);

  return (
    <StockChangePreview
      title="Add a kit"
      beadCounts={quantity.success ? listKitBeads(kitSize, quantity.data) : []}
      onApplied={goBack}
    >
      <TextField
        label="Beads of each color"
        inputMode="numeric"
        selectTextOnFocus
        value={quantityText}
        errorMessage={quantity.error?.issues[0].message}
        onChangeText={setQuantityText}
      />
      <View className="gap-0.5">
        <Text variant="captionStrong" color="muted">
          Colors in the kit
        </Text>
        <View role="radiogroup" aria-label="Colors in the kit" className="-mx-1 flex-row flex-wrap">
          {KIT_SIZES.map((size) => (
            <KitOption
              key={size}
              kitSize={size}
              isSelected={size === kitSize}
              onPress={() => setKitSize(size)}
            />
          ))}
        </View>
      </View>
    </StockChangePreview>
  );
}
