import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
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

export function useCreatePattern(): UseMutationResult<Pattern, Error, NewPattern> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: patterns.create,
    onSuccess: (pattern) => cachePattern(pattern.id, pattern),
  });
}

export function useUpdatePattern(id: string): UseMutationResult<Pattern, Error, PatternChanges> {
  const { patterns } = useRepositories();
  const cachePattern = useCachePattern();
  return useMutation({
    mutationFn: (changes) => patterns.update(id, changes),
    onSuccess: (pattern) => cachePattern(id, pattern),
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
