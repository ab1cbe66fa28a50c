import { formatBrandCode } from "@/lib/palette/brands";
import type { PaletteColor } from "@/lib/palette/palette";

import { useStockSettings } from "./useStockSettings";

/** The function gives the chosen brand's nearest code, such as "≈ Hama H05", or undefined for MARD. */
export function useBrandCode(): (color: PaletteColor) => string | undefined {
  const { brand } = useStockSettings();
  return (color) => formatBrandCode(color, brand);
}
