import otherBrandCharts from "@/assets/palette/otherBrands.json";
import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import { rankByDistance, type ColorMatch } from "@/lib/color/rankByDistance";
import { parseHexColor } from "@/lib/color/rgb";

import type { PaletteColor } from "./palette";

export const OTHER_BRANDS = ["perler", "hama", "artkal"] as const;
export const BEAD_BRANDS = ["mard", ...OTHER_BRANDS] as const;

export type OtherBrand = (typeof OTHER_BRANDS)[number];
type BeadBrand = (typeof BEAD_BRANDS)[number];

export const BRAND_NAMES: Record<BeadBrand, string> = {
  mard: "MARD",
  perler: "Perler",
  hama: "Hama",
  artkal: "Artkal",
};

type BrandColor = { code: string; name: string; hex: string; lab: Lab };

type BrandMatcher = { colors: BrandColor[]; matchesByCode: Map<string, ColorMatch<BrandColor>> };

/** Every brand has these beads, though its table may list a paler or darker one. */
const UNIVERSAL_NAMES = ["White", "Black"];

const matchersByBrand: Partial<Record<OtherBrand, BrandMatcher>> = {};

function createMatcher(brand: OtherBrand): BrandMatcher {
  const colors = otherBrandCharts[brand].map((entry) => {
    const { red, green, blue } = parseHexColor(entry.hex);
    return { ...entry, lab: convertRgbToLab(red, green, blue) };
  });
  return { colors, matchesByCode: new Map() };
}

/** The plain, opaque bead of `brand` that is nearest to `color` by ΔE2000. Each match is computed once. */
export function findNearestInBrand(color: PaletteColor, brand: OtherBrand): ColorMatch<BrandColor> {
  const { colors, matchesByCode } = (matchersByBrand[brand] ??= createMatcher(brand));
  const candidates = UNIVERSAL_NAMES.includes(color.name)
    ? colors.filter(({ name }) => name === color.name)
    : colors;
  const match = matchesByCode.get(color.code) ?? rankByDistance(color.lab, candidates)[0];
  matchesByCode.set(color.code, match);
  return match;
}

/** Such as "≈ Hama H05". Undefined for MARD, whose code is the color's own. */
export function formatBrandCode(color: PaletteColor, brand: BeadBrand): string | undefined {
  if (brand === "mard") return undefined;
  return `≈ ${BRAND_NAMES[brand]} ${findNearestInBrand(color, brand).color.code}`;
}
