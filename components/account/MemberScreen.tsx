import type { PropsWithChildren, ReactNode } from "react";

import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackScreen } from "@/components/ui/StackScreen";
import { useSession } from "@/context/SessionProvider";

import { GuestCard } from "./GuestCard";

/** Mounts its children only for a member. A guest, who came by a link or a 401, can sign in. */
export function MemberScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const isSignedIn = useSession() !== null;
  return (
    <StackScreen title={title}>
      {isSignedIn ? (
        children
      ) : (
        <ScrollBody>
          <GuestCard />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
