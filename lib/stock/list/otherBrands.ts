import { BRAND_NAMES, OTHER_BRANDS, type OtherBrand } from "@/lib/palette/brands";
import type { PaletteColor } from "@/lib/palette/palette";

const MARD_NAME = /\bmard\b/i;
const OTHER_BRAND_NAME = new RegExp(`\\b(${OTHER_BRANDS.join("|")})\\b`, "i");

/** The MARD series whose letter another brand also uses: Hama's H01 is not MARD's H1. */
const SHARED_SERIES: Record<OtherBrand, string[]> = {
  perler: ["P"],
  hama: ["H"],
  artkal: ["A", "C", "M", "R"],
};

/** A title or heading that names another brand. It applies to the lines below it. */
export type BrandHeading = { brand: OtherBrand; lineNumber: number };

export function containsMardName(text: string): boolean {
  return MARD_NAME.test(text);
}

export function findOtherBrand(text: string): OtherBrand | undefined {
  const name = OTHER_BRAND_NAME.exec(text)?.[1].toLowerCase();
  return OTHER_BRANDS.find((brand) => brand === name);
}

/**
 * The message for a code that may be the heading's brand's. Other codes pass, because "Perler" and
 * "Hama" are also common words for fuse beads of any brand.
 */
export function describeBrandConflict(
  { code, series }: PaletteColor,
  { brand, lineNumber }: BrandHeading,
): string | undefined {
  if (!SHARED_SERIES[brand].includes(series)) return undefined;
  const name = BRAND_NAMES[brand];
  return `Line ${lineNumber} says ${name}, whose ${code} is another bead. If this is a MARD code, change “${name}” to “MARD”.`;
}
