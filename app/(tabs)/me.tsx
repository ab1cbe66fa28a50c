import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AboutGroup } from "@/components/account/AboutGroup";
import { AccountGroup } from "@/components/account/AccountGroup";
import { GuestCard } from "@/components/account/GuestCard";
import { MemberSection } from "@/components/account/MemberSection";
import { BeadBrandRow } from "@/components/stock/BeadBrandRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesProvider";
import { useSession } from "@/context/SessionProvider";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { PALETTE } from "@/lib/palette/palette";

export default function MeScreen(): ReactNode {
  const router = useRouter();
  const tabBarInset = useTabBarInset();
  const memberId = useSession()?.memberId;
  const hasCommunity = useServices().apiUrl !== null;

  return (
    <TabScreen title="Me" summary={memberId ? "Signed in" : "Not signed in"}>
      {/* Signing in or out starts at the top. */}
      <ScrollBody key={memberId} bottomInset={tabBarInset}>
        {memberId ? <MemberSection /> : hasCommunity && <GuestCard />}
        <ListGroup title="This phone">
          <ListRow
            icon="palette"
            title="Color chart"
            value={String(PALETTE.length)}
            onPress={() => router.navigate("/colors")}
          />
          <ListRow
            icon="archive"
            title="Back up and restore"
            onPress={() => router.navigate("/backup")}
          />
          <BeadBrandRow />
        </ListGroup>
        {hasCommunity && <AboutGroup />}
        {memberId && <AccountGroup />}
        <Text variant="caption" color="muted" className="text-center">
          Peglight {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </TabScreen>
  );
}
