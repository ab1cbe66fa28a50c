import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { getArtist, listArtistPosts } from "@/lib/api/generated/endpoints";
import type { Artist, PostSummary } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { usePagedList, type PagedList } from "./usePagedList";
import { useQueryDefaults } from "./useQueryDefaults";

/** `id` may come from a link, and the generated client does not escape path parameters. */
export function useArtist(id: string): UseQueryResult<Artist> {
  const { client } = useCommunity();
  return useQuery({
    ...useQueryDefaults(),
    queryKey: communityQueryKeys.artist(id),
    queryFn: ({ signal }) => getArtist(encodeURIComponent(id), { client, signal }),
  });
}

export function useArtistPosts(id: string): PagedList<PostSummary> {
  return usePagedList(communityQueryKeys.artistPosts(id), (params, options) =>
    listArtistPosts(encodeURIComponent(id), params, options),
  );
}
