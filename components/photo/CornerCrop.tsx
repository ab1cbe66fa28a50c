import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { PixelSize } from "@/lib/photo/photo";

import { CropStage, type CornerCropProps } from "./CropStage";

/** In points. A smaller layout, under the keyboard or another screen, keeps the previous size. */
const MIN_HEIGHT = 80;

/** A photo with four corner handles and a magnifier. It fills its parent. */
export function CornerCrop(props: CornerCropProps): ReactNode {
  const [viewSize, setViewSize] = useState<PixelSize>();
  return (
    <View
      testID="corner-crop"
      className="flex-1 select-none overflow-hidden bg-stage"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height >= MIN_HEIGHT)
          setViewSize({ width: layout.width, height: layout.height });
      }}
    >
      {viewSize && <CropStage {...props} viewSize={viewSize} />}
    </View>
  );
}
