import { BOARD_SIDES } from "@/constants/limits";
import type { PixelSize } from "@/lib/photo/photo";
import type { Stock } from "@/lib/stock/stock";

import { listSupplies, type ColorSource } from "./colorSource";
import { fitWidth, getPatternSize } from "./patternSize";
import type { ConversionOptions, PixelArtLattice } from "./types";

export const COLOR_COUNT_RANGE = { min: 2, max: 64 } as const;

const DEFAULT_COLOR_COUNT = 24;
const DEFAULT_BOARD_SIDE = BOARD_SIDES[1];

/** What the user chooses. */
export type ConversionSettings = Pick<
  ConversionOptions,
  "maxColorCount" | "removesBackground" | "removesStrayBeads" | "isDithered"
> & {
  width: number;
  colorSource: ColorSource;
};

export function createDefaultSettings(
  picture: PixelSize,
  pixelArt: PixelArtLattice | null,
): ConversionSettings {
  return {
    width: pixelArt?.width ?? fitWidth(picture, DEFAULT_BOARD_SIDE),
    // Pixel art keeps all of its colors.
    maxColorCount: pixelArt ? COLOR_COUNT_RANGE.max : DEFAULT_COLOR_COUNT,
    colorSource: { kind: "standard" },
    removesBackground: false,
    removesStrayBeads: false,
    isDithered: false,
  };
}

export function resolveSettings(
  { width, colorSource, ...settings }: ConversionSettings,
  picture: PixelSize,
  pixelArt: PixelArtLattice | null,
  stock: Stock,
): ConversionOptions {
  const sampling =
    pixelArt?.width === width
      ? { size: pixelArt, pixelArt }
      : { size: getPatternSize(picture, width) };
  return { ...settings, ...sampling, supplies: listSupplies(colorSource, stock) };
}
