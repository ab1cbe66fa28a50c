import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useRepositories, useServices } from "@/context/ServicesProvider";
import { usePhotoHandoff } from "@/hooks/photo/usePhotoHandoff";

/** After Android killed the app behind the camera, reopens the screen that asked, with the photo. */
export function PickedPhotoRecovery(): null {
  const router = useRouter();
  const { photoSource } = useServices();
  const { pickerRoute } = useRepositories();
  const { offerPhoto } = usePhotoHandoff();

  const reopenPicker = useEffectEvent(async () => {
    const uri = await photoSource.recoverPickedPhoto();
    if (uri === null) return;
    const route = await pickerRoute.readOrDefault();
    offerPhoto(route, uri);
    router.navigate(route);
  });

  useEffect(() => {
    reopenPicker().catch((error: unknown) => console.warn("photo recovery failed", error));
  }, []);

  return null;
}
