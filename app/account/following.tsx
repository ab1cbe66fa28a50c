import type { ReactNode } from "react";

import { FollowedArtistList } from "@/components/account/FollowedArtistList";
import { MemberScreen } from "@/components/account/MemberScreen";

export default function FollowingScreen(): ReactNode {
  return (
    <MemberScreen title="Following">
      <FollowedArtistList />
    </MemberScreen>
  );
}
