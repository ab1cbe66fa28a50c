import type { ReactNode } from "react";

import { ArtistRow } from "@/components/community/ArtistRow";
import { PagedRows } from "@/components/community/PagedRows";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePagedList } from "@/hooks/community/usePagedList";
import { listFollowedArtists } from "@/lib/api/generated/endpoints";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { BrowseButton } from "./BrowseButton";

export function FollowedArtistList(): ReactNode {
  return (
    <PagedRows
      list={usePagedList(communityQueryKeys.followedArtists, listFollowedArtists)}
      errorTitle="Couldn't load your artists"
      renderRow={(artist) => <ArtistRow artist={artist} className="p-3" />}
      emptyState={
        <EmptyState
          picture="flower"
          title="No artists yet"
          message="Follow an artist to find their new posts quickly."
        >
          <BrowseButton />
        </EmptyState>
      }
    />
  );
}
