import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import type { BuildProgress } from "@/lib/build/buildSession";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

import { buildQueryKeys } from "./buildQueryKeys";

/** The progress for a pattern's card. Null while it loads, and if no bead is placed. */
export function useBuildProgress(summary: PatternSummary): BuildProgress | null {
  const { buildSessions } = useRepositories();
  const { data } = useQuery({
    queryKey: buildQueryKeys.progress(summary.id, summary.updatedAt),
    queryFn: () => buildSessions.readProgress(summary),
    staleTime: Infinity,
  });
  return data ?? null;
}

/** Whether a rotate, mirror or resize must ask first. An autosave does not read it again. */
export function useHasBuildProgress(patternId: string): boolean {
  const { buildSessions } = useRepositories();
  const { data } = useQuery({
    queryKey: buildQueryKeys.hasProgress(patternId),
    queryFn: () => buildSessions.hasPlacements(patternId),
    staleTime: Infinity,
  });
  return data ?? false;
}

/** Deletes the pattern's build session. */
export function useResetBuildProgress(patternId: string): UseMutationResult<void, Error, void> {
  const { buildSessions } = useRepositories();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => buildSessions.delete(patternId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: buildQueryKeys.pattern(patternId) }),
  });
}
