import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import type { Pattern } from "@/lib/pattern/pattern";

import { patternQueryKeys } from "./patternQueryKeys";

/** The data is null if there is no such pattern. Treat its cells as read-only. */
export function usePattern(id: string | undefined): UseQueryResult<Pattern | null> {
  const { patterns } = useRepositories();
  return useQuery({
    queryKey: patternQueryKeys.detail(id),
    queryFn: id === undefined ? skipToken : () => patterns.read(id),
    staleTime: Infinity,
  });
}
