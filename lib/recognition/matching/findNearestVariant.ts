"worklet";

import colorVariants from "@/assets/recognition/colorVariants.json";
import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import { parseHexColor } from "@/lib/color/rgb";
import { PALETTE } from "@/lib/palette/palette";

import { measureSquaredFillDistance } from "../cells/fillDistance";

const HEXES_BY_CODE: Partial<Record<string, string[]>> = colorVariants;

/** For each palette index, the colors that the public tables give it. Other tools draw with these. */
const VARIANTS = PALETTE.map(({ code, hex }) =>
  [hex, ...(HEXES_BY_CODE[code] ?? [])]
    .map(parseHexColor)
    .map(({ red, green, blue }) => convertRgbToLab(red, green, blue)),
);

/** Among the published colors of the palette index `code`, the one nearest to `color`. */
export function findNearestVariant(code: number, color: Lab): Lab {
  return VARIANTS[code].reduce((nearest, variant) =>
    measureSquaredFillDistance(color, variant) < measureSquaredFillDistance(color, nearest)
      ? variant
      : nearest,
  );
}
