import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useRepositories } from "@/context/ServicesProvider";
import { useCommunity } from "@/context/SessionProvider";
import { getListPostsUrl, listPosts } from "@/lib/api/generated/endpoints";
import type { ListPostsParams, PostSummary } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";
import type { FeedIdentity } from "@/lib/storage/feedCache";

import { usePagedList, type PagedList } from "./usePagedList";

const FEED_STALE_TIME_MS = 5 * 60_000;

export type FeedFilters = Omit<ListPostsParams, "cursor" | "limit">;

/** Shows the stored pages until the server answers. Search results are not stored. */
export function useFeed(filters: FeedFilters): PagedList<PostSummary> {
  const { feedCache } = useRepositories();
  const { sessionManager } = useCommunity();
  const key = getListPostsUrl(filters);
  const isStored = filters.search === undefined;

  function getFeedIdentity(): FeedIdentity {
    return { key, viewerId: sessionManager.getState().session?.memberId ?? null };
  }

  const list = usePagedList(
    communityQueryKeys.feed(filters),
    async ({ cursor }, options) => {
      const feed = getFeedIdentity();
      const page = await listPosts({ ...filters, cursor }, options);
      if (isStored) void feedCache.writePage(feed, cursor, page);
      return page;
    },
    FEED_STALE_TIME_MS,
  );
  const { data: stored } = useQuery({
    queryKey: communityQueryKeys.storedFeed(key),
    queryFn: async () => ({ pages: await feedCache.readPages(getFeedIdentity()) }),
    enabled: isStored && list.items === undefined,
  });
  const storedItems = useMemo(() => stored?.pages.flatMap((page) => page.items), [stored]);

  return list.items === undefined && storedItems?.length ? { ...list, items: storedItems } : list;
}
