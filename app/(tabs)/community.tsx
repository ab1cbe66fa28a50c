import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function CommunityScreen(): ReactNode {
  return <TabScreen title="Community" summary="Reviewed by a person" />;
}
