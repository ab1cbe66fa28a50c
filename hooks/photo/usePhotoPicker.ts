import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useRepositories, useServices } from "@/context/ServicesProvider";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { openPhoto } from "@/lib/photo/loadPhoto";
import { UnreadableImageError, type Photo } from "@/lib/photo/photo";
import type { PickResult } from "@/lib/services/photoSource";
import type { PickerRoute } from "@/lib/storage/pickerRouteRecord";

import { usePhotoHandoff } from "./usePhotoHandoff";

export type PhotoProblem = "camera_denied" | "not_an_image" | "failed";

export type PhotoPicker = {
  takePhoto: () => void;
  choosePhoto: () => void;
  /** Opens a recent photo. */
  openUri: (uri: string) => void;
  /** True while a picked file is being decoded. */
  isOpening: boolean;
  /** Why the last attempt gave no photo. `PhotoProblemBanner` shows it. */
  problem: PhotoProblem | null;
};

/**
 * Gets a photo from the camera, the library or `usePhotoHandoff`, and calls `onPhoto` once it has
 * decoded. `route` leads to the calling screen.
 */
export function usePhotoPicker(route: PickerRoute, onPhoto: (photo: Photo) => void): PhotoPicker {
  const { photoSource } = useServices();
  const { pickerRoute } = useRepositories();
  const { claimPhoto } = usePhotoHandoff();
  const opening = useMutation({ mutationFn: (uri: string) => openPhoto(uri, photoSource) });
  const picking = useExclusiveMutation({
    async mutationFn(pick: () => Promise<PickResult>) {
      // A full disk costs only the route to a recovered photo, so it does not block the picker.
      await Promise.allSettled([pickerRoute.updateOrRepair(() => route)]);
      return pick();
    },
  });

  // Callbacks given to `mutate` do not run once the screen has closed.
  function openUri(uri: string): void {
    picking.reset();
    opening.mutate(uri, { onSuccess: (photo) => onPhoto(photo) });
  }

  function startPicking(pick: () => Promise<PickResult>): void {
    opening.reset();
    picking.mutate(pick, {
      onSuccess: (result) => result.status === "picked" && openUri(result.uri),
    });
  }

  const openOfferedPhoto = useEffectEvent(() => {
    const uri = claimPhoto(route);
    if (uri !== undefined) openUri(uri);
  });
  useEffect(() => openOfferedPhoto(), []);

  function getProblem(): PhotoProblem | null {
    if (picking.data?.status === "denied") return "camera_denied";
    if (opening.error instanceof UnreadableImageError) return "not_an_image";
    return picking.isError || opening.isError ? "failed" : null;
  }

  return {
    takePhoto: () => startPicking(photoSource.takePhoto),
    choosePhoto: () => startPicking(photoSource.choosePhoto),
    openUri,
    isOpening: opening.isPending,
    problem: getProblem(),
  };
}
