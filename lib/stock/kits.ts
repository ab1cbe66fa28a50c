import { PALETTE, type PaletteColor } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

/** The number of colors in each retail kit, ascending. Each kit contains the smaller ones. */
export const KIT_SIZES: readonly number[] = [
  ...new Set(PALETTE.map((color) => color.minKitSize)),
].sort((first, second) => first - second);

export function listKitColors(kitSize: number): PaletteColor[] {
  return PALETTE.filter((color) => color.minKitSize <= kitSize);
}

export function listKitBeads(kitSize: number, beadsPerColor: number): BeadCount[] {
  return listKitColors(kitSize).map(({ sortIndex }) => ({
    colorIndex: sortIndex,
    count: beadsPerColor,
  }));
}
