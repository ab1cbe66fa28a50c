import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useStockSettings } from "@/hooks/stock/useStockSettings";
import { useUndoableStockChange } from "@/hooks/stock/useUndoableStockChange";
import { formatCount } from "@/lib/formatting";
import { sumBeadCounts } from "@/lib/pattern/countBeads";
import {
  listPurchasedBeads,
  summarizeShoppingItems,
  type ShoppingItem,
} from "@/lib/stock/shoppingList";

type PurchaseSheetProps = { items: ShoppingItem[]; onClose: () => void };

export function PurchaseSheet({ items, onClose }: PurchaseSheetProps): ReactNode {
  const { bagSize } = useStockSettings();
  const applyChange = useUndoableStockChange();
  const beadCounts = listPurchasedBeads(items, bagSize);
  const beadTotal = formatCount(sumBeadCounts(beadCounts), "bead");

  return (
    <ConfirmSheet
      title="Add these bags to your stock?"
      description={summarizeShoppingItems(items, bagSize)}
      confirmLabel={`Add ${beadTotal}`}
      onConfirm={() =>
        applyChange({
          change: { mode: "add", beadCounts },
          successMessage: `Added ${beadTotal} to your stock.`,
        })
      }
      onClose={onClose}
    />
  );
}
