import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesProvider";
import type { RecentPhotos } from "@/lib/services/photoSource";

type RecentPhotosState = { recentPhotos?: RecentPhotos; requestAccess: () => void };

/** The strip is optional, so a failure to list the photos leaves `recentPhotos` undefined. */
export function useRecentPhotos(): RecentPhotosState {
  const { photoSource } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["recentPhotos"],
    queryFn: photoSource.listRecentPhotos,
  });
  const request = useMutation({
    mutationFn: photoSource.requestRecentPhotosAccess,
    onSettled: () => refetch(),
  });

  // The user may come back from Settings, or from taking a screenshot of a chart.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { recentPhotos: data, requestAccess: request.mutate };
}
