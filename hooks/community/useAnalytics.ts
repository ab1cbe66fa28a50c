import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useRepositories, useServices } from "@/context/ServicesProvider";
import { useCommunity } from "@/context/SessionProvider";
import { useShowToast } from "@/context/ToastProvider";
import { createEventTracker, type TrackEvent } from "@/lib/community/analytics";

export const ANALYTICS_QUERY_KEY = ["analyticsSettings"];

export function useTrackEvent(): TrackEvent {
  const { anonymousClient } = useCommunity();
  const { analytics } = useRepositories();
  const { createId } = useServices();
  return useMemo(
    () => createEventTracker(anonymousClient, analytics, createId),
    [anonymousClient, analytics, createId],
  );
}

export function useAnalyticsSwitch(): { isOn: boolean; onChange: (isOn: boolean) => void } {
  const { analytics } = useRepositories();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { data: settings } = useQuery({ queryKey: ANALYTICS_QUERY_KEY, queryFn: analytics.read });
  const { mutate } = useMutation({
    mutationFn: (isEnabled: boolean) => analytics.update(() => ({ isEnabled, anonymousId: null })),
    onSuccess: (newSettings) => queryClient.setQueryData(ANALYTICS_QUERY_KEY, newSettings),
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" }),
  });
  return { isOn: settings?.isEnabled ?? false, onChange: mutate };
}
