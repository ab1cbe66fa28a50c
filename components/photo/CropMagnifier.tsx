import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "@/constants/theme";
import type { Corners } from "@/lib/image/rgbaImage";

import { RotatedPhoto, type RotatedPhotoProps } from "./RotatedPhoto";

type CropMagnifierProps = RotatedPhotoProps & {
  viewCorners: DerivedValue<Corners>;
  activeIndex: SharedValue<number | null>;
};

const ZOOM = 4;

/** In points. */
const DIAMETER = 112;
const RADIUS = DIAMETER / 2;
const MARGIN = 12;

const CROSSHAIR_PATH = `M${RADIUS} 0V${DIAMETER}M0 ${RADIUS}H${DIAMETER}`;

/** Shows the photo under the dragged corner, at the top of the side that the finger is not on. */
export function CropMagnifier({
  viewCorners,
  activeIndex,
  ...photoProps
}: CropMagnifierProps): ReactNode {
  const { width, height } = photoProps.viewSize;
  const zoomedSize = { width: width * ZOOM, height: height * ZOOM };

  const lensStyle = useAnimatedStyle(() => {
    const isFingerOnLeft = viewCorners.get()[activeIndex.get() ?? 0].x < width / 2;
    return {
      opacity: activeIndex.get() === null ? 0 : 1,
      transform: [{ translateX: isFingerOnLeft ? width - DIAMETER - MARGIN : MARGIN }],
    };
  });

  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = viewCorners.get()[activeIndex.get() ?? 0];
    return { transform: [{ translateX: RADIUS - x * ZOOM }, { translateY: RADIUS - y * ZOOM }] };
  });

  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.lens, lensStyle]}>
      <Animated.View style={[zoomedSize, contentStyle]}>
        <RotatedPhoto {...photoProps} scale={photoProps.scale * ZOOM} viewSize={zoomedSize} />
      </Animated.View>
      <Svg width={DIAMETER} height={DIAMETER} fill="none" style={styles.overlay}>
        <Path d={CROSSHAIR_PATH} stroke={colors.stage} strokeOpacity={0.5} strokeWidth={3} />
        <Path d={CROSSHAIR_PATH} stroke={colors.accent} strokeWidth={1.5} />
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - 1.5} stroke={colors.accent} strokeWidth={3} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: "absolute",
    left: 0,
    top: MARGIN,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: colors.stage,
    pointerEvents: "none",
  },
  overlay: { position: "absolute" },
});
