import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { ChoosePictureScreen } from "@/components/convert/ChoosePictureScreen";
import { CropPictureScreen } from "@/components/convert/CropPictureScreen";
import type { Photo } from "@/lib/photo/photo";

/** `uri` is a photo in which a scan found no grid. */
export default function ConvertScreen(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  const [photo, setPhoto] = useState<Photo | null>();
  return photo ? (
    <CropPictureScreen photo={photo} onChooseAnother={() => setPhoto(null)} />
  ) : (
    <ChoosePictureScreen initialUri={photo === undefined ? uri : undefined} onPhoto={setPhoto} />
  );
}
