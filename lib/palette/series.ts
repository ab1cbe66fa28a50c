import type { PaletteColor } from "./palette";

/** In palette order. */
export const SERIES_NAMES: Record<string, string> = {
  A: "Yellows and oranges",
  B: "Greens",
  C: "Blues",
  D: "Purples",
  E: "Pinks",
  F: "Reds",
  G: "Browns and skin tones",
  H: "Whites, grays and blacks",
  M: "Muted tones",
  P: "Special finish",
  Q: "Special finish",
  R: "Special finish",
  T: "Special finish",
  Y: "Special finish",
  ZG: "Special finish",
};

type SeriesGroup = { title: string; colors: PaletteColor[] };

/** Leaves out a series with none of `colors`. */
export function groupBySeries(colors: readonly PaletteColor[]): SeriesGroup[] {
  return Object.entries(SERIES_NAMES)
    .map(([series, name]) => ({
      title: `${series} · ${name}`,
      colors: colors.filter((color) => color.series === series),
    }))
    .filter((group) => group.colors.length > 0);
}
