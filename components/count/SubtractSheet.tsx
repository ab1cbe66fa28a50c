import { useState, type ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useUndoableStockChange } from "@/hooks/stock/useUndoableStockChange";
import { formatCount } from "@/lib/formatting";
import type { BeadCount } from "@/lib/pattern/countBeads";
import type { Stock } from "@/lib/stock/stock";
import { createSubtraction } from "@/lib/stock/stockChange";
import { describeSubtraction } from "@/lib/stock/describeSubtraction";

type SubtractSheetProps = {
  patternId: string;
  beadCounts: BeadCount[];
  stock: Stock;
  onClose: () => void;
};

export function SubtractSheet({
  patternId,
  beadCounts,
  stock,
  onClose,
}: SubtractSheetProps): ReactNode {
  const applyChange = useUndoableStockChange();
  // The text keeps describing the stock as it was while the sheet slides away.
  const [{ beadCount, description }] = useState(() =>
    describeSubtraction(patternId, beadCounts, stock),
  );
  const beadTotal = formatCount(beadCount, "bead");

  return (
    <ConfirmSheet
      title="Subtract from stock?"
      description={description}
      confirmLabel={`Subtract ${beadTotal}`}
      onConfirm={() =>
        applyChange({
          change: createSubtraction(beadCounts, patternId, new Date().toISOString()),
          successMessage: `Subtracted ${beadTotal}.`,
        })
      }
      onClose={onClose}
    />
  );
}
