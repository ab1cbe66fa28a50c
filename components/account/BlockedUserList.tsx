import type { ReactNode } from "react";

import { Avatar } from "@/components/community/Avatar";
import { PagedRows } from "@/components/community/PagedRows";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { useShowToast } from "@/context/ToastProvider";
import { useUnblockUser } from "@/hooks/community/useCommunityMutations";
import { useErrorToast } from "@/hooks/community/useErrorToast";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { usePagedList } from "@/hooks/community/usePagedList";
import { listBlockedUsers } from "@/lib/api/generated/endpoints";
import type { ArtistSummary } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";

export function BlockedUserList(): ReactNode {
  const list = usePagedList(communityQueryKeys.blockedUsers, listBlockedUsers);
  const unblock = useUnblockUser();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast();

  function unblockUser({ id, displayName }: ArtistSummary): void {
    unblock
      .mutateAsync(id)
      .then(() => showToast({ message: `Unblocked ${displayName}` }), showErrorToast);
  }

  return (
    <PagedRows
      list={list}
      errorTitle="Couldn't load your blocked users"
      renderRow={(user) => (
        <ListRow
          leading={<Avatar artist={user} size={44} />}
          title={user.displayName}
          trailing={
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${user.displayName}`}
              variant="secondary"
              size="small"
              isDisabled={!isOnline}
              isBusy={unblock.isPending && unblock.variables === user.id}
              onPress={() => unblockUser(user)}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          picture="check"
          title="No one is blocked"
          message="You can block an artist from the menu on their posts or profile."
        />
      }
    />
  );
}
