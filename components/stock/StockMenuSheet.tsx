import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MenuSheet } from "@/components/ui/MenuSheet";
import { useShareTextFile } from "@/hooks/stock/useShareTextFile";
import { formatStockCsv } from "@/lib/stock/list/formatStockCsv";
import type { Stock } from "@/lib/stock/stock";

export function StockMenuSheet({
  stock,
  onClose,
}: {
  stock: Stock;
  onClose: () => void;
}): ReactNode {
  const router = useRouter();
  const share = useShareTextFile();
  return (
    <MenuSheet
      title="Add beads"
      onClose={onClose}
      items={[
        {
          icon: "stock",
          title: "Add a kit",
          subtitle: "A whole box of colors in one step",
          onPress: () => router.navigate("/stock/kit"),
        },
        {
          icon: "document",
          title: "Paste or import a list",
          subtitle: "From your notes or a spreadsheet",
          onPress: () => router.navigate("/stock/import"),
        },
        {
          icon: "cart",
          title: "Shopping list",
          subtitle: "What to buy for the patterns you choose",
          onPress: () => router.navigate("/shopping-list"),
        },
        {
          icon: "share",
          title: "Export as CSV",
          subtitle: "Edit in a spreadsheet, then import it again",
          onPress: () =>
            share.mutate({
              title: "Peglight stock",
              extension: "csv",
              text: formatStockCsv(stock),
            }),
        },
      ]}
    />
  );
}
