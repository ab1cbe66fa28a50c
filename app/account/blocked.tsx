import type { ReactNode } from "react";

import { BlockedUserList } from "@/components/account/BlockedUserList";
import { MemberScreen } from "@/components/account/MemberScreen";

export default function BlockedUsersScreen(): ReactNode {
  return (
    <MemberScreen title="Blocked users">
      <BlockedUserList />
    </MemberScreen>
  );
}
