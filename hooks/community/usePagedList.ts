import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useCommunity } from "@/context/SessionProvider";
import type { ApiClient } from "@/lib/api/apiClient";

import { useQueryDefaults } from "./useQueryDefaults";

type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Has the signature of the generated list functions. */
type FetchPage<Item> = (
  params: { cursor?: string },
  options: { client: ApiClient; signal: AbortSignal },
) => Promise<Page<Item>>;

export type PagedList<Item> = {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  /** From the last load or refresh. `items` may still hold earlier pages. */
  error: Error | null;
  isRefreshing: boolean;
  /** Replaces the loaded pages with a new first page, or keeps them if that fails. */
  refresh(): Promise<void>;
  nextPageStatus: "none" | "idle" | "loading" | "error";
  loadNextPage(): void;
};

export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  staleTime = 0,
): PagedList<Item> {
  const { client } = useCommunity();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryClient = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam }, { client, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const query = useInfiniteQuery({ ...options, ...useQueryDefaults(), staleTime });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function getNextPageStatus(): PagedList<Item>["nextPageStatus"] {
    if (!query.hasNextPage) return "none";
    if (query.isFetching) return "loading";
    return query.isFetchNextPageError ? "error" : "idle";
  }

  return {
    items,
    error: query.isFetchNextPageError ? null : query.error,
    isRefreshing,
    async refresh() {
      setIsRefreshing(true);
      await queryClient.cancelQueries({ queryKey, exact: true });
      // `refetch` would request every loaded page in turn. A failure arrives in `query.error`.
      await queryClient.infiniteQuery({ ...options, pages: 1 }).catch(() => undefined);
      setIsRefreshing(false);
    },
    nextPageStatus: getNextPageStatus(),
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
