import { useCallback, useState } from "react";

import { PALETTE, type PaletteColor } from "@/lib/palette/palette";
import { searchColors } from "@/lib/palette/searchColors";
import { getQuantity, type Stock } from "@/lib/stock/stock";

export type ColorFilter = { query: string; series: string | null; isOwnedOnly: boolean };

export const NO_FILTER: ColorFilter = { query: "", series: null, isOwnedOnly: false };

type ColorFilterState = {
  filter: ColorFilter;
  colors: PaletteColor[];
  changeFilter(changes: Partial<ColorFilter>): void;
  /** Until the filter changes. A row counted down to 0 must not vanish under the finger. */
  keepColorVisible(colorIndex: number): void;
};

export function useColorFilter(stock: Stock): ColorFilterState {
  const [filter, setFilter] = useState(NO_FILTER);
  const [keptIndexes, setKeptIndexes] = useState<number[]>([]);

  const colors = searchColors(PALETTE, filter.query).filter(
    ({ series, sortIndex }) =>
      (filter.series === null || series === filter.series) &&
      (!filter.isOwnedOnly || getQuantity(stock, sortIndex) > 0 || keptIndexes.includes(sortIndex)),
  );

  return {
    filter,
    colors,
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setKeptIndexes([]);
    },
    keepColorVisible: useCallback((colorIndex: number) => {
      setKeptIndexes((indexes) =>
        indexes.includes(colorIndex) ? indexes : [...indexes, colorIndex],
      );
    }, []),
  };
}
