import { useMutation } from "@tanstack/react-query";
import { useMemo, useRef, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { ColorOption } from "@/components/palette/ColorOption";
import { QuantityStepper } from "@/components/stock/QuantityStepper";
import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { SCREEN_PADDING } from "@/constants/theme";
import { useChangeStock } from "@/hooks/stock/useChangeStock";
import { rankByDistance } from "@/lib/color/rankByDistance";
import { PALETTE, type PaletteColor } from "@/lib/palette/palette";
import { getQuantity, type Stock } from "@/lib/stock/stock";

import { OtherBrandsGroup } from "./OtherBrandsGroup";

const SIMILAR_COLOR_COUNT = 6;

type ColorDetailSheetProps = {
  color: PaletteColor;
  stock: Stock;
  onSelectColor: (color: PaletteColor) => void;
  /** Runs after the sheet has closed. */
  onType: () => void;
  onClose: () => void;
};

export function ColorDetailSheet({
  color,
  stock,
  onSelectColor,
  onType,
  onClose,
}: ColorDetailSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { width: windowWidth } = useWindowDimensions();
  const stockChange = useMutation({ mutationFn: useChangeStock() });
  const colorIndex = color.sortIndex;
  // The nearest color is the color itself.
  const similarColors = useMemo(
    () => rankByDistance(color.lab, PALETTE).slice(1, SIMILAR_COLOR_COUNT + 1),
    [color],
  );

  return (
    <Sheet ref={sheetRef} title={color.code} onClose={onClose}>
      <View className="flex-row items-center gap-4">
        <BeadSwatch hex={color.hex} size={76} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline">{color.name}</Text>
          <Text color="muted" selectable isTabular>
            {color.hex}
          </Text>
          <Text variant="caption" color="muted">
            {color.minKitSize === PALETTE.length
              ? "Special finish, in the full kit only"
              : `In kits of ${color.minKitSize} colors and up`}
          </Text>
        </View>
      </View>
      {stockChange.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <ListGroup>
        <ListRow
          title="In stock"
          trailing={
            <QuantityStepper
              code={color.code}
              quantity={getQuantity(stock, colorIndex)}
              onStep={(count) =>
                stockChange.mutate({ mode: "add", beadCounts: [{ colorIndex, count }] })
              }
              onType={() => sheetRef.current?.close().then(onType)}
            />
          }
        />
      </ListGroup>
      <View className="gap-1">
        <SectionLabel>Similar colors</SectionLabel>
        <View className="flex-row">
          {similarColors.map((match) => (
            <ColorOption
              key={match.color.code}
              color={match.color}
              width={(windowWidth - 2 * SCREEN_PADDING) / SIMILAR_COLOR_COUNT}
              isSelected={false}
              onPress={() => onSelectColor(match.color)}
            />
          ))}
        </View>
      </View>
      <OtherBrandsGroup color={color} />
    </Sheet>
  );
}
