import { useState, type ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useStockSettings } from "@/hooks/stock/useStockSettings";
import { BRAND_NAMES } from "@/lib/palette/brands";

import { BeadBrandSheet } from "./BeadBrandSheet";

export function BeadBrandRow(): ReactNode {
  const { brand } = useStockSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="tag"
        title="Bead brand"
        value={BRAND_NAMES[brand]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BeadBrandSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
