import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { FeedFilters } from "@/hooks/community/useFeed";

type FeedEmptyStateProps = {
  filters: FeedFilters;
  onClearFilters: () => void;
  onPublish: () => void;
};

export function FeedEmptyState({
  filters,
  onClearFilters,
  onPublish,
}: FeedEmptyStateProps): ReactNode {
  const showAllButton = <Button label="Show all" variant="secondary" onPress={onClearFilters} />;
  if (filters.search) {
    return (
      <EmptyState picture="magnifier" title="No matches" message="No post here has that title.">
        {showAllButton}
      </EmptyState>
    );
  }
  if (filters.following) {
    return (
      <EmptyState
        picture="heart"
        title="Nothing from your artists"
        message="Follow an artist, and their posts show up here."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState picture="flower" title="Nothing here yet" message="Be the first to share one.">
      <Button label="Publish" icon="add" onPress={onPublish} />
    </EmptyState>
  );
}
