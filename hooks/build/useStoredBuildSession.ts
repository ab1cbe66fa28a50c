import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import type { BuildSession } from "@/lib/build/buildSession";
import type { Pattern } from "@/lib/pattern/pattern";

import { buildQueryKeys } from "./buildQueryKeys";

/** The session as stored when the screen opened or the pattern last changed, or null. */
export function useStoredBuildSession(pattern: Pattern): UseQueryResult<BuildSession | null> {
  const { buildSessions } = useRepositories();
  return useQuery({
    queryKey: buildQueryKeys.session(pattern.id, pattern.updatedAt),
    queryFn: () => buildSessions.read(pattern.id),
    staleTime: Infinity,
    // The first step makes this value outdated, so it must not outlive the screen.
    gcTime: 0,
  });
}
