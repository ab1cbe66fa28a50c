import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { Artist, PostPage, PostSummary } from "@/lib/api/generated/schemas";
import type { FeedCache } from "@/lib/storage/feedCache";

import type { FullPost } from "./posts";
import { communityQueryKeys } from "./queryKeys";

/** The effect of a successful write. A callback returns null to remove its argument. */
export type CacheChange = {
  updatePost?: <Post extends PostSummary>(post: Post) => Post | null;
  updateArtist?: (artist: Artist) => Artist | null;
  /** Queries that only the server can bring up to date. */
  staleKeys?: QueryKey[];
};

type Pages<Page> = { pages: Page[] };

function updateQueries<Data>(
  queryClient: QueryClient,
  prefix: QueryKey,
  update: (data: Data) => Data | null,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: prefix })) {
    const { queryKey, state } = query;
    if (state.data === undefined) continue;
    const data = update(state.data as Data);
    if (data === null) {
      void queryClient.resetQueries({ queryKey, exact: true });
    } else if (data !== state.data) {
      // A local change makes the data no fresher than it was.
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
      if (state.isInvalidated) query.invalidate();
    }
  }
}

function updatePage<Item, Page extends { items: Item[] }>(
  page: Page,
  update: (item: Item) => Item | null,
): Page {
  return { ...page, items: page.items.flatMap((item) => update(item) ?? []) };
}

function updateLists<Item>(
  queryClient: QueryClient,
  prefix: QueryKey,
  update: (item: Item) => Item | null,
): void {
  updateQueries<Pages<{ items: Item[] }>>(queryClient, prefix, (data) => ({
    ...data,
    pages: data.pages.map((page) => updatePage(page, update)),
  }));
}

/** Applies `change` to every copy of the posts and artists, in memory and in the stored feed. */
export async function applyCacheChange(
  queryClient: QueryClient,
  feedCache: FeedCache,
  { updatePost, updateArtist, staleKeys = [] }: CacheChange,
): Promise<void> {
  // A response in flight may predate the write, so its query starts again.
  const fetchingFilters = { queryKey: communityQueryKeys.all, fetchStatus: "fetching" } as const;
  const interruptedQueries = queryClient.getQueryCache().findAll(fetchingFilters);
  await queryClient.cancelQueries(fetchingFilters);

  if (updatePost) {
    void feedCache.updatePages((page) => updatePage<PostSummary, PostPage>(page, updatePost));
    updateLists<PostSummary>(queryClient, communityQueryKeys.postLists, updatePost);
    updateQueries<FullPost>(queryClient, communityQueryKeys.posts, updatePost);
  }
  if (updateArtist) {
    updateLists(queryClient, communityQueryKeys.followedArtists, updateArtist);
    updateQueries(queryClient, communityQueryKeys.artists, updateArtist);
    updateQueries<FullPost>(queryClient, communityQueryKeys.posts, (post) => {
      const author = updateArtist(post.author);
      if (author === post.author) return post;
      return author && { ...post, author };
    });
  }

  void queryClient.invalidateQueries({ predicate: (query) => interruptedQueries.includes(query) });
  for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
}
