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

/** As `useUpdatePattern`, without the mutation state that renders its component at every write. */
export function useWritePattern(id: string): (changes: PatternChanges) => Promise<Pattern> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return async (changes) => {
    const pattern = await patterns.update(id, changes);
    cachePattern(id, pattern);
    return pattern;
  };
}

export function useUpdatePattern(id: string): UseMutationResult<Pattern, Error, PatternChanges> {
  return useMutation({ mutationFn: useWritePattern(id) });
}

export function useDeletePattern(): UseMutationResult<void, Error, string> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: patterns.delete,
    onSuccess: (_result, id) => cachePattern(id, null),
  });
}
