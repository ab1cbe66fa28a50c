import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useShareTextFile } from "@/hooks/stock/useShareTextFile";
import { useStockSettings } from "@/hooks/stock/useStockSettings";
import { formatShoppingList, type ShoppingItem } from "@/lib/stock/shoppingList";

type ShareListButtonProps = { patternNames: string[]; items: ShoppingItem[] };

export function ShareListButton({ patternNames, items }: ShareListButtonProps): ReactNode {
  const settings = useStockSettings();
  const share = useShareTextFile();
  return (
    <Button
      label="Share shopping list"
      icon="share"
      isDisabled={items.length === 0}
      isBusy={share.isPending}
      onPress={() =>
        share.mutate({
          title: patternNames.length === 1 ? `Shopping list ${patternNames[0]}` : "Shopping list",
          extension: "txt",
          text: formatShoppingList(patternNames, items, settings),
        })
      }
    />
  );
}
