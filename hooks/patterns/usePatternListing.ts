import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useRepositories } from "@/context/ServicesProvider";
import type { PatternListing } from "@/lib/storage/patternRepository";

import { patternQueryKeys } from "./patternQueryKeys";

export function usePatternListing(): UseQueryResult<PatternListing> {
  const { patterns } = useRepositories();
  return useQuery({
    queryKey: patternQueryKeys.listing,
    queryFn: patterns.list,
    // A covered list waits until it is shown again, so an autosave does no work for it.
    enabled: useIsFocused(),
    staleTime: Infinity,
  });
}
