import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { colors } from "@/constants/theme";
import { playHaptic } from "@/lib/haptics";
import type { Corners, ImagePoint } from "@/lib/image/rgbaImage";

type CropHandleProps = {
  label: string;
  cornerIndex: number;
  viewCorners: DerivedValue<Corners>;
  /** The index of the handle under a finger. */
  activeIndex: SharedValue<number | null>;
  /** A worklet that moves a corner toward a point of the view, and returns the new corners. */
  moveHandle: (cornerIndex: number, viewPoint: ImagePoint) => Corners;
  onRelease: (corners: Corners) => void;
};

/** In points. */
const TOUCH_SIZE = 52;
const CENTER = TOUCH_SIZE / 2;

/** A cell can be 2 points wide, so a touch step below this many points moves the corner less. */
const PRECISE_STEP = 0.7;
const PRECISE_GAIN = 0.4;

/** What a screen reader offers in place of a drag, with offsets in points. */
const MOVE_ACTIONS = [
  { name: "left", label: "Move left", x: -4, y: 0 },
  { name: "right", label: "Move right", x: 4, y: 0 },
  { name: "up", label: "Move up", x: 0, y: -4 },
  { name: "down", label: "Move down", x: 0, y: 4 },
];

export function CropHandle({
  label,
  cornerIndex,
  viewCorners,
  activeIndex,
  moveHandle,
  onRelease,
}: CropHandleProps): ReactNode {
  const target = useSharedValue<ImagePoint>({ x: 0, y: 0 });

  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: () => {
      target.set(viewCorners.get()[cornerIndex]);
      activeIndex.set(cornerIndex);
      scheduleOnRN(playHaptic, "selection");
    },
    onUpdate: ({ changeX, changeY }) => {
      const gain = Math.hypot(changeX, changeY) < PRECISE_STEP ? PRECISE_GAIN : 1;
      target.set({ x: target.get().x + changeX * gain, y: target.get().y + changeY * gain });
      moveHandle(cornerIndex, target.get());
    },
    onDeactivate: () => scheduleOnRN(onRelease, moveHandle(cornerIndex, target.get())),
    onFinalize: () => activeIndex.set(null),
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = viewCorners.get()[cornerIndex];
    return { transform: [{ translateX: x - CENTER }, { translateY: y - CENTER }] };
  });

  function runMoveAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    const { x, y } = viewCorners.get()[cornerIndex];
    if (action) onRelease(moveHandle(cornerIndex, { x: x + action.x, y: y + action.y }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: "absolute", left: 0, top: 0 }, positionStyle]}>
        <View
          accessible
          aria-label={label}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => runMoveAction(nativeEvent.actionName)}
        >
          <Svg width={TOUCH_SIZE} height={TOUCH_SIZE}>
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={14}
              fill={colors.stage}
              fillOpacity={0.3}
              stroke={colors.stage}
              strokeOpacity={0.55}
              strokeWidth={5}
            />
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={14}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
            />
          </Svg>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
