import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useRepositories } from "@/context/ServicesProvider";
import { DEFAULT_BUILD_SETTINGS } from "@/lib/build/buildSettings";

import { buildQueryKeys } from "./buildQueryKeys";

export function useBoardBrightness(): number {
  const { buildSettings } = useRepositories();
  const { data = DEFAULT_BUILD_SETTINGS } = useQuery({
    queryKey: buildQueryKeys.settings,
    queryFn: buildSettings.read,
    staleTime: Infinity,
  });
  return data.brightness;
}

export function useSetBoardBrightness(): UseMutationResult<unknown, Error, number> {
  const { buildSettings } = useRepositories();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (brightness) => buildSettings.update((current) => ({ ...current, brightness })),
    onSuccess: (settings) => queryClient.setQueryData(buildQueryKeys.settings, settings),
  });
}
