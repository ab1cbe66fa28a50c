import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import { useRunOnce } from "@/hooks/useRunOnce";
import type { Pattern } from "@/lib/pattern/pattern";
import type { NewPattern, PatternChanges } from "@/lib/storage/patternRepository";

import { patternQueryKeys } from "./patternQueryKeys";

function useCachePattern(): (id: string, pattern: Pattern | null) => void {
  const queryClient = useQueryClient();
  return (id, pattern) => {
    queryClient.setQueryData(patternQueryKeys.detail(id), pattern);
    void queryClient.invalidateQueries({ queryKey: patternQueryKeys.listing });
  };
}

/** Creates at most one pattern while the component is mounted, so a double tap makes no duplicate. */
export function useCreatePattern(): UseMutationResult<Pattern, Error, NewPattern> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: useRunOnce(patterns.create),
    onSuccess: (pattern) => cachePattern(pattern.id, pattern),
  });
}

export function useUpdatePattern(id: string): UseMutationResult<Pattern, Error, PatternChanges> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: (changes) => patterns.update(id, changes),
    onSuccess: (pattern) => cachePattern(id, pattern),
    // By default the cache would hold the cells of every autosave for five minutes.
    gcTime: 0,
  });
}

export function useDeletePattern(): UseMutationResult<void, Error, string> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: patterns.delete,
    onSuccess: (_result, id) => cachePattern(id, null),
  });
}
