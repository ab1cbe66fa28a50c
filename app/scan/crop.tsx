import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { CropScreen } from "@/components/scan/CropScreen";
import { useScanPhoto } from "@/context/ScanPhotoProvider";

export default function CropRoute(): ReactNode {
  const [photo] = useScanPhoto();
  return photo ? <CropScreen key={photo.previewUri} photo={photo} /> : <Redirect href="/scan" />;
}
