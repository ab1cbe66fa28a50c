import type { ReactNode } from "react";

import { ColorChart } from "@/components/colors/ColorChart";
import { StockFallback } from "@/components/stock/StockFallback";
import { StackScreen } from "@/components/ui/StackScreen";
import { useStock } from "@/hooks/stock/useStock";

export default function ColorChartScreen(): ReactNode {
  const { data: stock } = useStock();
  return (
    <StackScreen title="Color chart">
      {stock ? <ColorChart stock={stock} /> : <StockFallback />}
    </StackScreen>
  );
}
