import type { ReactNode } from "react";

import { OwnPostList } from "@/components/account/OwnPostList";
import { MemberScreen } from "@/components/account/MemberScreen";

export default function OwnPostsScreen(): ReactNode {
  return (
    <MemberScreen title="My posts">
      <OwnPostList />
    </MemberScreen>
  );
}
