import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { StockFallback } from "@/components/stock/StockFallback";
import { StockList } from "@/components/stock/StockList";
import { StockMenuSheet } from "@/components/stock/StockMenuSheet";
import { IconButton } from "@/components/ui/IconButton";
import { TabScreen } from "@/components/ui/TabScreen";
import { useStock } from "@/hooks/stock/useStock";
import { listOwnedBeads, summarizeStock, type Stock } from "@/lib/stock/stock";

function getSummaryLine(stock: Stock | undefined): string {
  if (!stock) return "Beads you own";
  return listOwnedBeads(stock).length > 0 ? summarizeStock(stock) : "Tap + to add a kit or a list";
}

export default function StockScreen(): ReactNode {
  const router = useRouter();
  const { data: stock } = useStock();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <TabScreen
      title="Stock"
      summary={getSummaryLine(stock)}
      actions={
        stock && (
          <>
            <IconButton
              icon="palette"
              label="Color chart"
              onPress={() => router.navigate("/colors")}
            />
            <IconButton
              icon="add"
              label="Add beads"
              variant="primary"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        )
      }
    >
      {stock ? <StockList stock={stock} /> : <StockFallback />}
      {stock && isMenuOpen && <StockMenuSheet stock={stock} onClose={() => setIsMenuOpen(false)} />}
    </TabScreen>
  );
}
