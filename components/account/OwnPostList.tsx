import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { DeletePostSheet } from "@/components/community/DeletePostSheet";
import { PagedRows } from "@/components/community/PagedRows";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLiveDecisions } from "@/hooks/account/useLiveDecisions";
import { useMemberSheet } from "@/hooks/community/useMemberSheet";
import { usePagedList } from "@/hooks/community/usePagedList";
import { listOwnPosts } from "@/lib/api/generated/endpoints";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { OwnPostRow } from "./OwnPostRow";

export function OwnPostList(): ReactNode {
  const router = useRouter();
  const list = usePagedList(communityQueryKeys.ownPosts, listOwnPosts);
  const [postToDelete, setPostToDelete] = useMemberSheet<PostSummary>();
  useLiveDecisions();

  return (
    <>
      <PagedRows
        list={list}
        errorTitle="Couldn't load your posts"
        renderRow={(post) => <OwnPostRow post={post} onDelete={() => setPostToDelete(post)} />}
        emptyState={
          <EmptyState
            picture="sparkle"
            title="No posts yet"
            message="Share a pattern, or a photo of something you made."
          >
            <Button label="Publish" icon="add" onPress={() => router.navigate("/publish")} />
          </EmptyState>
        }
      />
      {postToDelete && (
        <DeletePostSheet post={postToDelete} onClose={() => setPostToDelete(null)} />
      )}
    </>
  );
}
