import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useOpenLegalPage } from "@/hooks/account/useOpenLegalPage";
import { useAnalyticsSwitch } from "@/hooks/community/useAnalytics";

export function AboutGroup(): ReactNode {
  const openLegalPage = useOpenLegalPage();
  const analyticsSwitch = useAnalyticsSwitch();
  return (
    <ListGroup title="Privacy and help">
      <ToggleRow
        icon="statistics"
        title="Usage statistics"
        subtitle="Anonymous. Never your patterns or photos."
        {...analyticsSwitch}
      />
      <ListRow icon="lock" title="Privacy Policy" onPress={() => openLegalPage("privacy")} />
      <ListRow icon="document" title="Terms" onPress={() => openLegalPage("terms")} />
      <ListRow icon="mail" title="Contact us" onPress={() => openLegalPage("contact")} />
    </ListGroup>
  );
}
