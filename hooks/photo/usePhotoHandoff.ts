import { useQueryClient } from "@tanstack/react-query";

import type { PickerRoute } from "@/lib/storage/pickerRouteRecord";

type PhotoHandoff = {
  /** Call it before navigating to `route`, whose picker then opens the photo as it mounts. */
  offerPhoto: (route: PickerRoute, uri: string) => void;
  /** Returns the uri offered to `route`, once. */
  claimPhoto: (route: PickerRoute) => string | undefined;
};

/** Passes a photo to another screen. It is no route parameter, so that no link can name a file. */
export function usePhotoHandoff(): PhotoHandoff {
  const queryClient = useQueryClient();
  return {
    offerPhoto: (route, uri) => void queryClient.setQueryData(["photoHandoff", route], uri),
    claimPhoto(route) {
      const queryKey = ["photoHandoff", route];
      const uri = queryClient.getQueryData<string>(queryKey);
      queryClient.removeQueries({ queryKey });
      return uri;
    },
  };
}
