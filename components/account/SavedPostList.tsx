import type { ReactNode } from "react";

import { PostGallery } from "@/components/community/PostGallery";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePagedList } from "@/hooks/community/usePagedList";
import { listSavedPosts } from "@/lib/api/generated/endpoints";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { BrowseButton } from "./BrowseButton";

export function SavedPostList(): ReactNode {
  return (
    <PostGallery
      list={usePagedList(communityQueryKeys.savedPosts, listSavedPosts)}
      errorTitle="Couldn't load your saved posts"
      emptyState={
        <EmptyState
          picture="heart"
          title="Nothing saved yet"
          message="Tap the bookmark on anything you'd like to make."
        >
          <BrowseButton />
        </EmptyState>
      }
    />
  );
}
