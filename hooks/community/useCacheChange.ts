import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useRepositories } from "@/context/ServicesProvider";
import { applyCacheChange, type CacheChange } from "@/lib/community/applyCacheChange";

export function useCacheChange(): (change: CacheChange) => Promise<void> {
  const queryClient = useQueryClient();
  const { feedCache } = useRepositories();
  return useCallback(
    (change) => applyCacheChange(queryClient, feedCache, change),
    [queryClient, feedCache],
  );
}
