import { PALETTE, type PaletteColor } from "@/lib/palette/palette";

/** The number of colors in each retail kit, ascending. Each kit contains the smaller ones. */
export const KIT_SIZES: readonly number[] = [
  ...new Set(PALETTE.map((color) => color.minKitSize)),
].sort((first, second) => first - second);

export function listKitColors(kitSize: number): PaletteColor[] {
  return PALETTE.filter((color) => color.minKitSize <= kitSize);
}
