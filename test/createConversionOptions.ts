import { listSupplies } from "@/lib/conversion/colorSource";
import type { ConversionOptions } from "@/lib/conversion/types";
import { EMPTY_STOCK } from "@/lib/stock/stock";

export function createConversionOptions(
  overrides: Partial<ConversionOptions> = {},
): ConversionOptions {
  return {
    size: { width: 29, height: 29 },
    supplies: listSupplies({ kind: "standard" }, EMPTY_STOCK),
    maxColorCount: 24,
    removesBackground: false,
    removesStrayBeads: false,
    isDithered: false,
    ...overrides,
  };
}
