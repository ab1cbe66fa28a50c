import {
  isClearBead,
  OPAQUE_STANDARD_COLORS,
  PALETTE,
  type PaletteColor,
} from "@/lib/palette/palette";
import { listKitColors } from "@/lib/stock/kits";
import { listOwnedBeads, type Stock } from "@/lib/stock/stock";

import type { BeadSupply } from "./types";

export type ColorSource =
  { kind: "standard" } | { kind: "kit"; kitSize: number } | { kind: "owned" };

function createSupply({ sortIndex, lab }: PaletteColor, quantity = Infinity): BeadSupply {
  return { colorIndex: sortIndex, lab, quantity };
}

function listAllSupplies(source: ColorSource, stock: Stock): BeadSupply[] {
  switch (source.kind) {
    case "standard":
      return OPAQUE_STANDARD_COLORS.map((color) => createSupply(color));
    case "kit":
      return listKitColors(source.kitSize).map((color) => createSupply(color));
    case "owned":
      return listOwnedBeads(stock).map(({ colorIndex, count }) =>
        createSupply(PALETTE[colorIndex], count),
      );
  }
}

export function listSupplies(source: ColorSource, stock: Stock): BeadSupply[] {
  return listAllSupplies(source, stock).filter(
    ({ colorIndex }) => !isClearBead(PALETTE[colorIndex]),
  );
}
