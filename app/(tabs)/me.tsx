import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function MeScreen(): ReactNode {
  return <TabScreen title="Me" summary="Not signed in" />;
}
