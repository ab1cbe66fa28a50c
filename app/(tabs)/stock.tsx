import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function StockScreen(): ReactNode {
  return <TabScreen title="Stock" summary="Beads you own" />;
}
