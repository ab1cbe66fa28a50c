import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { hasErrorCode } from "@/lib/api/apiError";
import { getPost } from "@/lib/api/generated/endpoints";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { findListedPost } from "@/lib/community/applyCacheChange";
import { convertPatternDataToGrid } from "@/lib/community/patternData";
import type { FullPost } from "@/lib/community/posts";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useQueryDefaults } from "./useQueryDefaults";

type PostResult = {
  /** The summary from a list stands in until the whole post is there. */
  post: FullPost | PostSummary | undefined;
  error: Error | null;
  refetch: () => void;
};

export function usePost(id: string): PostResult {
  const { client } = useCommunity();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    ...useQueryDefaults(),
    queryKey: communityQueryKeys.post(id),
    async queryFn({ signal }): Promise<FullPost> {
      try {
        const { patternData, ...post } = await getPost(encodeURIComponent(id), { client, signal });
        return { ...post, grid: patternData && convertPatternDataToGrid(patternData) };
      } catch (error) {
        if (hasErrorCode(error, "not_found")) {
          void queryClient.invalidateQueries({ queryKey: communityQueryKeys.postLists });
        }
        throw error;
      }
    },
  });
  const isGone = hasErrorCode(error, "not_found");
  return {
    post: isGone ? undefined : (data ?? findListedPost(queryClient, id)),
    error,
    refetch: () => void refetch(),
  };
}
