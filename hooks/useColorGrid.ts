import { useWindowDimensions } from "react-native";

import { SCREEN_PADDING } from "@/constants/theme";
import type { PickerSection } from "@/lib/palette/listPickerSections";

/** In points. */
const MIN_OPTION_WIDTH = 56;

export type ColorRow = Pick<PickerSection, "colors"> & { title?: string; optionWidth: number };

/** Splits sections into list rows that fit the window. Only a section's first row has its title. */
export function useColorGrid(sections: PickerSection[]): ColorRow[] {
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const columnCount = Math.floor(rowWidth / MIN_OPTION_WIDTH);
  return sections.flatMap(({ title, colors }) =>
    Array.from({ length: Math.ceil(colors.length / columnCount) }, (_, rowIndex) => ({
      title: rowIndex === 0 ? title : undefined,
      colors: colors.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      optionWidth: rowWidth / columnCount,
    })),
  );
}
