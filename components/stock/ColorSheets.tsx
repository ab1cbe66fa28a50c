import type { ReactNode } from "react";

import { ColorDetailSheet } from "@/components/colors/ColorDetailSheet";
import type { PaletteColor } from "@/lib/palette/palette";
import type { Stock } from "@/lib/stock/stock";

import { QuantitySheet } from "./QuantitySheet";

export type OpenColorSheet = { kind: "detail" | "quantity"; color: PaletteColor };

type ColorSheetsProps = {
  openSheet: OpenColorSheet | null;
  stock: Stock;
  /** The colors on screen, in the order that "Next" follows. */
  colors: readonly PaletteColor[];
  onChange: (sheet: OpenColorSheet | null) => void;
};

/** A color's detail sheet, or the sheet for typing its quantity. */
export function ColorSheets({ openSheet, stock, colors, onChange }: ColorSheetsProps): ReactNode {
  if (!openSheet) return null;
  const { kind, color } = openSheet;
  return kind === "detail" ? (
    <ColorDetailSheet
      color={color}
      stock={stock}
      onSelectColor={(similarColor) => onChange({ kind, color: similarColor })}
      onType={() => onChange({ kind: "quantity", color })}
      onClose={() => onChange(null)}
    />
  ) : (
    <QuantitySheet
      initialColor={color}
      colors={colors}
      stock={stock}
      onClose={() => onChange(null)}
    />
  );
}
