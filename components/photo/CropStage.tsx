import { useEffect, type ReactNode } from "react";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";

import { layOutImage, moveCorner, type CropShape } from "@/lib/image/cropGeometry";
import { invertHomography, projectCorners, projectPoint } from "@/lib/image/homography";
import type { Corners, ImagePoint } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import type { Photo, PixelSize } from "@/lib/photo/photo";

import { CropHandle } from "./CropHandle";
import { CropMagnifier } from "./CropMagnifier";
import { CropOutline } from "./CropOutline";
import { RotatedPhoto } from "./RotatedPhoto";

export type CornerCropProps = {
  photo: Photo;
  /** In the photo's pixels, clockwise from the one that is top left on screen. */
  corners: Corners;
  /** Runs when a handle is released. */
  onChange: (corners: Corners) => void;
  shape?: CropShape;
  /** Clockwise turns of the photo on screen. `rotateCorners` renumbers `corners` for each. */
  quarterTurns?: number;
  /** Draws this many cells inside the corners. */
  gridSize?: GridSize;
  isDisabled?: boolean;
};

/** In points. The padding keeps a handle on the photo's edge clear of the system's back swipe. */
const STAGE_PADDING = 24;
const MIN_SIDE_LENGTH = 24;

const CORNER_LABELS = ["Top left", "Top right", "Bottom right", "Bottom left"];

/** The measured content of `CornerCrop`. A drag runs on the UI thread, without a React render. */
export function CropStage({
  photo,
  corners,
  onChange,
  shape = "quadrilateral",
  quarterTurns = 0,
  gridSize,
  isDisabled = false,
  viewSize,
}: CornerCropProps & { viewSize: PixelSize }): ReactNode {
  const imageSize = { width: photo.width, height: photo.height };
  const { scale, imageToView } = layOutImage(imageSize, viewSize, quarterTurns, STAGE_PADDING);
  const viewToImage = invertHomography(imageToView);
  const limits = { shape, imageSize, minSideLength: MIN_SIDE_LENGTH / scale };

  const draggedCorners = useSharedValue(corners);
  useEffect(() => draggedCorners.set(corners), [corners, draggedCorners]);
  const viewCorners = useDerivedValue(() => projectCorners(imageToView, draggedCorners.get()));
  const activeIndex = useSharedValue<number | null>(null);

  const moveHandle = (cornerIndex: number, viewPoint: ImagePoint): Corners => {
    "worklet";
    const target = projectPoint(viewToImage, viewPoint.x, viewPoint.y);
    const moved = moveCorner(draggedCorners.get(), cornerIndex, target, limits);
    draggedCorners.set(moved);
    return moved;
  };

  const photoProps = { photo, quarterTurns, scale, viewSize };
  return (
    <>
      <RotatedPhoto {...photoProps} />
      <CropOutline viewCorners={viewCorners} viewSize={viewSize} gridSize={gridSize} />
      {!isDisabled &&
        CORNER_LABELS.map((label, cornerIndex) => (
          <CropHandle
            key={label}
            label={`${label} corner`}
            cornerIndex={cornerIndex}
            viewCorners={viewCorners}
            activeIndex={activeIndex}
            moveHandle={moveHandle}
            onRelease={onChange}
          />
        ))}
      <CropMagnifier {...photoProps} viewCorners={viewCorners} activeIndex={activeIndex} />
    </>
  );
}
