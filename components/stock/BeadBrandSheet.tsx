import { useRef, type ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useStockSettings, useUpdateStockSettings } from "@/hooks/stock/useStockSettings";
import { BEAD_BRANDS, BRAND_NAMES, formatBrandCode } from "@/lib/palette/brands";
import { getColorByCode } from "@/lib/palette/palette";

const EXAMPLE_COLOR = getColorByCode("F5");

export function BeadBrandSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { brand: chosenBrand } = useStockSettings();
  const update = useUpdateStockSettings();

  return (
    <Sheet
      ref={sheetRef}
      title="Bead brand"
      description="Patterns and stock use MARD codes. Choose another brand to see its nearest bead beside each code."
      onClose={onClose}
    >
      {update.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      <ListGroup footnote="Matches are approximate. Check a real bead before you buy a lot.">
        {BEAD_BRANDS.map((brand) => (
          <ListRow
            key={brand}
            title={BRAND_NAMES[brand]}
            subtitle={`Shown as ${EXAMPLE_COLOR.code} ${formatBrandCode(EXAMPLE_COLOR, brand) ?? "only"}`}
            isSelected={brand === chosenBrand}
            onPress={() => update.mutate({ brand }, { onSuccess: () => sheetRef.current?.close() })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
