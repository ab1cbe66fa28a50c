import { Image } from "expo-image";
import type { ReactNode } from "react";

import type { Photo, PixelSize } from "@/lib/photo/photo";

export type RotatedPhotoProps = {
  photo: Photo;
  quarterTurns: number;
  /** Points for each pixel of the photo. */
  scale: number;
  /** The photo is centered in an area of this size. */
  viewSize: PixelSize;
};

export function RotatedPhoto({
  photo,
  quarterTurns,
  scale,
  viewSize,
}: RotatedPhotoProps): ReactNode {
  const width = photo.width * scale;
  const height = photo.height * scale;
  return (
    <Image
      source={photo.previewUri}
      contentFit="fill"
      cachePolicy="memory"
      style={{
        position: "absolute",
        left: (viewSize.width - width) / 2,
        top: (viewSize.height - height) / 2,
        width,
        height,
        backgroundColor: "white",
        pointerEvents: "none",
        transform: [{ rotate: `${quarterTurns * 90}deg` }],
      }}
    />
  );
}
