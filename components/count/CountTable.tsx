import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { CardRow } from "@/components/ui/CardRow";
import { PaddedList } from "@/components/ui/PaddedList";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { useBrandCode } from "@/hooks/stock/useBrandCode";
import { PALETTE } from "@/lib/palette/palette";
import type { ColorRequirement } from "@/lib/stock/shortage";

import { CountColumns } from "./CountColumns";
import { CountRow } from "./CountRow";

type CountTableProps = {
  requirements: ColorRequirement[];
  /** Scroll with the table, above and below it. */
  header: ReactNode;
  footer: ReactNode;
  onSelect: (requirement: ColorRequirement) => void;
};

function renderHeading(label: string): ReactNode {
  return (
    <Text variant="section" color="muted" maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  );
}

export function CountTable({ requirements, header, footer, onSelect }: CountTableProps): ReactNode {
  const getBrandCode = useBrandCode();
  const [isShortOnly, setIsShortOnly] = useState(false);
  const shortRows = requirements.filter(({ shortCount }) => shortCount > 0);
  const rows = isShortOnly ? shortRows : requirements;

  return (
    <PaddedList
      data={rows}
      keyExtractor={({ colorIndex }) => PALETTE[colorIndex].code}
      ListHeaderComponent={
        <View className="pt-2">
          {header}
          <View className="my-2.5 flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="label">Short only</Text>
              {shortRows.length > 0 && (
                <Text variant="caption" color="muted">
                  Tap a short color to find a substitute.
                </Text>
              )}
            </View>
            <Toggle label="Short only" isOn={isShortOnly} onChange={setIsShortOnly} />
          </View>
          <CardRow isFirst isLast={false}>
            <View className="py-2.5">
              <CountColumns
                color={renderHeading("Color")}
                need={renderHeading("Need")}
                stock={renderHeading("Stock")}
                short={renderHeading("Short")}
              />
            </View>
          </CardRow>
        </View>
      }
      ListEmptyComponent={
        <CardRow isFirst={false} isLast>
          <Text color="muted" className="p-6 text-center">
            Nothing is short. You have every bead.
          </Text>
        </CardRow>
      }
      ListFooterComponent={<View className="pt-5">{footer}</View>}
      renderItem={({ item, index }) => (
        <CardRow isFirst={false} isLast={index === rows.length - 1}>
          <CountRow
            requirement={item}
            brandCode={getBrandCode(PALETTE[item.colorIndex])}
            onPress={() => onSelect(item)}
          />
        </CardRow>
      )}
    />
  );
}
