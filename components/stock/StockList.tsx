import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { CardRow } from "@/components/ui/CardRow";
import { PaddedList } from "@/components/ui/PaddedList";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useShowToast } from "@/context/ToastProvider";
import { useBrandCode } from "@/hooks/stock/useBrandCode";
import { useChangeStock } from "@/hooks/stock/useChangeStock";
import { useColorFilter } from "@/hooks/stock/useColorFilter";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { groupBySeries } from "@/lib/palette/series";
import { getQuantity, type Stock } from "@/lib/stock/stock";

import { ColorFilterBar } from "./ColorFilterBar";
import { ColorSheets, type OpenColorSheet } from "./ColorSheets";
import { NoColorsFound } from "./NoColorsFound";
import { StockRow } from "./StockRow";

export function StockList({ stock }: { stock: Stock }): ReactNode {
  const tabBarInset = useTabBarInset();
  const getBrandCode = useBrandCode();
  const changeStock = useChangeStock();
  const showToast = useShowToast();
  const { filter, colors, changeFilter, keepColorVisible } = useColorFilter(stock);
  const [openSheet, setOpenSheet] = useState<OpenColorSheet | null>(null);

  const stepQuantity = useCallback(
    (colorIndex: number, count: number) => {
      keepColorVisible(colorIndex);
      changeStock({ mode: "add", beadCounts: [{ colorIndex, count }] }).catch(() =>
        showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" }),
      );
    },
    [changeStock, keepColorVisible, showToast],
  );

  const items = groupBySeries(colors).flatMap((group) => [
    group.title,
    ...group.colors.map((color, index) => ({
      color,
      isFirst: index === 0,
      isLast: index === group.colors.length - 1,
    })),
  ]);

  return (
    <>
      <ColorFilterBar filter={filter} onChange={changeFilter} />
      {items.length === 0 ? (
        <View className="flex-1" style={{ paddingBottom: tabBarInset }}>
          <NoColorsFound filter={filter} onChange={changeFilter} />
        </View>
      ) : (
        <PaddedList
          scrollResetKey={filter}
          testID="stock-list"
          data={items}
          bottomInset={tabBarInset}
          getItemType={(item) => typeof item}
          keyExtractor={(item) => (typeof item === "string" ? item : item.color.code)}
          renderItem={({ item, index }) =>
            typeof item === "string" ? (
              <View className={`pb-2 ${index === 0 ? "pt-1.5" : "pt-5"}`}>
                <SectionLabel>{item}</SectionLabel>
              </View>
            ) : (
              <CardRow isFirst={item.isFirst} isLast={item.isLast}>
                <StockRow
                  color={item.color}
                  quantity={getQuantity(stock, item.color.sortIndex)}
                  brandCode={getBrandCode(item.color)}
                  onStep={stepQuantity}
                  onOpenSheet={setOpenSheet}
                />
              </CardRow>
            )
          }
        />
      )}
      <ColorSheets openSheet={openSheet} stock={stock} colors={colors} onChange={setOpenSheet} />
    </>
  );
}
