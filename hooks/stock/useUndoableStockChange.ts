import { useShowToast, type Toast } from "@/context/ToastProvider";
import { useRunOnce } from "@/hooks/useRunOnce";
import type { StockChange } from "@/lib/stock/stockChange";

import { useChangeStock } from "./useChangeStock";

type UndoableChange = { change: StockChange; successMessage: string };

/** The function applies one change, however often it is called, and offers Undo in a toast. */
export function useUndoableStockChange(): (input: UndoableChange) => Promise<void> {
  const changeStock = useChangeStock();
  const showToast = useShowToast();

  function createUndoAction(label: string, undoChange: StockChange): Toast["action"] {
    let wasPressed = false;
    async function applyUndo(): Promise<void> {
      if (wasPressed) return;
      wasPressed = true;
      try {
        await changeStock(undoChange);
        showToast({ message: "Undone. Your stock is back as it was." });
      } catch {
        const action = createUndoAction("Retry", undoChange);
        showToast({ message: "Couldn't undo. Free some storage.", tone: "danger", action });
      }
    }
    return { label, onPress: applyUndo };
  }

  return useRunOnce(async ({ change, successMessage }: UndoableChange) => {
    const undoChange = await changeStock(change);
    showToast({ message: successMessage, action: createUndoAction("Undo", undoChange) });
  });
}
