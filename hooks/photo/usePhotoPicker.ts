import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { openPhoto } from "@/lib/photo/loadPhoto";
import { UnreadableImageError, type Photo } from "@/lib/photo/photo";
import type { PickResult } from "@/lib/services/photoSource";

export type PhotoProblem = "camera_denied" | "not_an_image" | "failed";

export type PhotoPicker = {
  takePhoto: () => void;
  choosePhoto: () => void;
  /** Opens a recent photo, or one that another screen passed on. */
  openUri: (uri: string) => void;
  /** True while a picked file is being decoded. */
  isOpening: boolean;
  /** Why the last attempt gave no photo. `PhotoProblemBanner` shows it. */
  problem: PhotoProblem | null;
};

/** Gets a photo from the camera or the library, and calls `onPhoto` once it has decoded. */
export function usePhotoPicker(onPhoto: (photo: Photo) => void): PhotoPicker {
  const { photoSource } = useServices();
  const opening = useMutation({ mutationFn: openPhoto });
  const picking = useMutation({ mutationFn: (pick: () => Promise<PickResult>) => pick() });

  // Callbacks given to `mutate` do not run once the screen has closed.
  function startPicking(pick: () => Promise<PickResult>): void {
    if (picking.isPending) return;
    opening.reset();
    picking.mutate(pick, {
      onSuccess(result) {
        if (result.status === "picked") {
          opening.mutate(result.uri, { onSuccess: (photo) => onPhoto(photo) });
        }
      },
    });
  }

  function getProblem(): PhotoProblem | null {
    if (picking.data?.status === "denied") return "camera_denied";
    if (opening.error instanceof UnreadableImageError) return "not_an_image";
    return picking.isError || opening.isError ? "failed" : null;
  }

  return {
    takePhoto: () => startPicking(photoSource.takePhoto),
    choosePhoto: () => startPicking(photoSource.choosePhoto),
    openUri: (uri) => startPicking(async () => ({ status: "picked", uri })),
    isOpening: opening.isPending,
    problem: getProblem(),
  };
}
