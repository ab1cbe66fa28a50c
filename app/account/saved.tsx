import type { ReactNode } from "react";

import { SavedPostList } from "@/components/account/SavedPostList";
import { MemberScreen } from "@/components/account/MemberScreen";

export default function SavedScreen(): ReactNode {
  return (
    <MemberScreen title="Saved">
      <SavedPostList />
    </MemberScreen>
  );
}
