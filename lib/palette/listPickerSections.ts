import type { Lab } from "@/lib/color/lab";
import { rankByDistance } from "@/lib/color/rankByDistance";

import { PALETTE, type PaletteColor } from "./palette";
import { searchColors } from "./searchColors";

export type PickerSection = { title: string; colors: readonly PaletteColor[] };

export type PickerContext = {
  /** The palette indexes of the pattern's colors, in the order to show. */
  patternColorIndexes?: readonly number[];
  /** Adds a section of the colors nearest to this one. */
  referenceColor?: Lab;
};

const NEAREST_COLOR_COUNT = 12;

function listBrowseSections({
  patternColorIndexes = [],
  referenceColor,
}: PickerContext): PickerSection[] {
  const patternColors = patternColorIndexes.map((colorIndex) => PALETTE[colorIndex]);
  const otherColors = PALETTE.filter((color) => !patternColors.includes(color));
  const nearestMatches = referenceColor ? rankByDistance(referenceColor, otherColors) : [];
  return [
    { title: "In this pattern", colors: patternColors },
    {
      title: "Nearest colors",
      colors: nearestMatches.slice(0, NEAREST_COLOR_COUNT).map(({ color }) => color),
    },
    { title: `All ${PALETTE.length} colors`, colors: PALETTE },
  ];
}

/** The non-empty sections of the palette picker. A query replaces them with its matches. */
export function listPickerSections(context: PickerContext, query: string): PickerSection[] {
  const sections =
    query.trim() === ""
      ? listBrowseSections(context)
      : [{ title: "Matches", colors: searchColors(PALETTE, query) }];
  return sections.filter(({ colors }) => colors.length > 0);
}
