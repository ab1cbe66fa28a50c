import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ConnectionBanner } from "@/components/community/ConnectionBanner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAccount } from "@/hooks/account/useAccount";
import { formatNumber } from "@/lib/formatting";

import { ProfileCard } from "./ProfileCard";

function formatListLength(length: number | undefined): string | undefined {
  return length ? formatNumber(length) : undefined;
}

/** The member's profile and lists. */
export function MemberSection(): ReactNode {
  const router = useRouter();
  const { data: account, error, isLoading, isFetching, refetch } = useAccount();
  const counts = account?.counts;
  return (
    <>
      <ConnectionBanner error={isFetching ? null : error} onRetry={refetch} />
      {account && <ProfileCard account={account} />}
      {isLoading && <Skeleton className="h-[90px] rounded-card" />}
      <ListGroup title="Community">
        <ListRow
          icon="images"
          title="My posts"
          value={
            counts?.pendingPosts
              ? `${formatNumber(counts.pendingPosts)} pending`
              : formatListLength(counts?.posts)
          }
          onPress={() => router.navigate("/account/posts")}
        />
        <ListRow
          icon="bookmark"
          title="Saved"
          value={formatListLength(counts?.saved)}
          onPress={() => router.navigate("/account/saved")}
        />
        <ListRow
          icon="community"
          title="Following"
          value={formatListLength(counts?.following)}
          onPress={() => router.navigate("/account/following")}
        />
        <ListRow
          icon="block"
          title="Blocked users"
          value={formatListLength(counts?.blocked)}
          onPress={() => router.navigate("/account/blocked")}
        />
      </ListGroup>
    </>
  );
}
