import { useState, type ReactNode } from "react";

import { ColorGridRow } from "@/components/palette/ColorGridRow";
import { ColorFilterBar } from "@/components/stock/ColorFilterBar";
import { ColorSheets, type OpenColorSheet } from "@/components/stock/ColorSheets";
import { NoColorsFound } from "@/components/stock/NoColorsFound";
import { PaddedList } from "@/components/ui/PaddedList";
import { useColorFilter } from "@/hooks/stock/useColorFilter";
import { useColorGrid } from "@/hooks/useColorGrid";
import { groupBySeries } from "@/lib/palette/series";
import type { Stock } from "@/lib/stock/stock";

export function ColorChart({ stock }: { stock: Stock }): ReactNode {
  const { filter, colors, changeFilter } = useColorFilter(stock);
  const [openSheet, setOpenSheet] = useState<OpenColorSheet | null>(null);
  const rows = useColorGrid(groupBySeries(colors));

  return (
    <>
      <ColorFilterBar filter={filter} onChange={changeFilter} />
      {colors.length === 0 ? (
        <NoColorsFound filter={filter} onChange={changeFilter} />
      ) : (
        <PaddedList
          scrollResetKey={filter}
          data={rows}
          renderItem={({ item: row }) => (
            <ColorGridRow row={row} onSelect={(color) => setOpenSheet({ kind: "detail", color })} />
          )}
        />
      )}
      <ColorSheets openSheet={openSheet} stock={stock} colors={colors} onChange={setOpenSheet} />
    </>
  );
}
