import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/context/ServicesProvider";
import type { PhotoProblem } from "@/hooks/photo/usePhotoPicker";

const MESSAGES: Record<PhotoProblem, string> = {
  camera_denied:
    "Peglight needs the camera to take the photo. Allow it in Settings, or use your library.",
  not_an_image: "That file isn't a picture Peglight can open. Choose a JPEG, PNG, HEIC or WebP.",
  failed: "Couldn't get the photo. Check that your phone has free storage, then try again.",
};

/** Renders nothing without a problem. */
export function PhotoProblemBanner({ problem }: { problem: PhotoProblem | null }): ReactNode {
  const { openSettings } = useServices();
  if (problem === null) return null;
  return problem === "camera_denied" ? (
    <Banner
      icon="camera"
      message={MESSAGES[problem]}
      action={{ label: "Settings", onPress: openSettings }}
    />
  ) : (
    <Banner tone="danger" message={MESSAGES[problem]} />
  );
}
