import type { ReactNode } from "react";
import Animated, { useAnimatedProps, type DerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/constants/theme";
import { createGridPath, createPolygonPath } from "@/lib/image/cropPaths";
import { createRectangleCorners } from "@/lib/image/homography";
import type { Corners } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import type { PixelSize } from "@/lib/photo/photo";

const AnimatedPath = Animated.createAnimatedComponent(Path);

type CropOutlineProps = {
  viewCorners: DerivedValue<Corners>;
  viewSize: PixelSize;
  gridSize?: GridSize;
};

/** Dims what lies outside the corners, and draws their outline and the cells inside. */
export function CropOutline({ viewCorners, viewSize, gridSize }: CropOutlineProps): ReactNode {
  const viewPath = createPolygonPath(createRectangleCorners(viewSize.width, viewSize.height));
  const maskProps = useAnimatedProps(() => ({
    d: viewPath + createPolygonPath(viewCorners.get()),
  }));
  const outlineProps = useAnimatedProps(() => ({ d: createPolygonPath(viewCorners.get()) }));
  const gridProps = useAnimatedProps(() => ({
    d: gridSize ? createGridPath(viewCorners.get(), gridSize) : "M0 0",
  }));

  return (
    <Svg {...viewSize} style={{ position: "absolute", pointerEvents: "none" }}>
      <AnimatedPath
        animatedProps={maskProps}
        fill={colors.stage}
        fillRule="evenodd"
        opacity={0.6}
      />
      <AnimatedPath animatedProps={gridProps} stroke={colors.highlight} strokeWidth={0.75} />
      <AnimatedPath
        animatedProps={outlineProps}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
    </Svg>
  );
}
