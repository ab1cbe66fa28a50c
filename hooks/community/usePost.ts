import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { hasErrorCode } from "@/lib/api/apiError";
import type { PostPage, PostSummary } from "@/lib/api/generated/schemas";
import { fetchPost } from "@/lib/community/fetchPost";
import type { FullPost } from "@/lib/community/posts";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useQueryDefaults } from "./useQueryDefaults";

type PostResult = {
  /** The summary from a loaded list, until the full post arrives. */
  post: FullPost | PostSummary | undefined;
  /** Null during a retry. */
  error: Error | null;
  refetch: () => void;
};

function findListedPost(queryClient: QueryClient, id: string): PostSummary | undefined {
  return queryClient
    .getQueriesData<{ pages: PostPage[] }>({ queryKey: communityQueryKeys.postLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === id);
}

export function usePost(id: string): PostResult {
  const { client } = useCommunity();
  const queryClient = useQueryClient();
  const { data, error, isFetching, refetch } = useQuery({
    ...useQueryDefaults(),
    queryKey: communityQueryKeys.post(id),
    async queryFn({ signal }): Promise<FullPost> {
      try {
        return await fetchPost(id, { client, signal });
      } catch (error) {
        if (hasErrorCode(error, "not_found")) {
          void queryClient.invalidateQueries({ queryKey: communityQueryKeys.postLists });
        }
        throw error;
      }
    },
  });
  const isNotFound = hasErrorCode(error, "not_found");
  return {
    post: isNotFound ? undefined : (data ?? findListedPost(queryClient, id)),
    error: isFetching ? null : error,
    refetch: () => void refetch(),
  };
}
