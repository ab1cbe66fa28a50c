import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { detectPixelArt } from "@/lib/conversion/detectPixelArt";
import type { PixelArtLattice } from "@/lib/conversion/types";
import { getBoundingRect } from "@/lib/image/cropGeometry";
import type { Corners, RgbaImage } from "@/lib/image/rgbaImage";
import { loadPhotoRegion } from "@/lib/photo/loadPhoto";
import { limitSize, type Photo } from "@/lib/photo/photo";

/** Pixels on the long edge: 6 a cell in the largest pattern, which is all that sampling reads. */
const MAX_PICTURE_EDGE = 1200;

export type CroppedPicture = { image: RgbaImage; pixelArt: PixelArtLattice | null };

export function useCroppedPicture(photo: Photo): UseMutationResult<CroppedPicture, Error, Corners> {
  const { backgroundRunner, photoSource } = useServices();
  return useMutation({
    async mutationFn(corners) {
      const crop = getBoundingRect(corners);
      const region = { crop, outputSize: limitSize(crop, MAX_PICTURE_EDGE) };
      const image = await loadPhotoRegion(photo, region, "transparent", photoSource);
      return { image, pixelArt: await backgroundRunner(detectPixelArt, image) };
    },
    gcTime: 0,
  });
}
