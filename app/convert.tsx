import { useState, type ReactNode } from "react";

import { ChoosePictureScreen } from "@/components/convert/ChoosePictureScreen";
import { CropPictureScreen } from "@/components/convert/CropPictureScreen";
import type { Photo } from "@/lib/photo/photo";

export default function ConvertScreen(): ReactNode {
  const [photo, setPhoto] = useState<Photo | null>(null);
  return photo ? (
    <CropPictureScreen photo={photo} onChooseAnother={() => setPhoto(null)} />
  ) : (
    <ChoosePictureScreen onPhoto={setPhoto} />
  );
}
