import type { ReactNode } from "react";
import { Pressable, View, type PressableProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { playHaptic } from "@/lib/haptics";

const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { duration: 200, dampingRatio: 0.7 };

export type SpringPressableProps = Omit<PressableProps, "children" | "style"> & {
  children: ReactNode;
  /** Styles the visible surface. `className` lays out the touch area around it. */
  surfaceClassName?: string;
  surfaceStyle?: ViewStyle;
};

/** A button that answers a press with a small spring and a haptic. */
export function SpringPressable({
  children,
  surfaceClassName,
  surfaceStyle,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={(event) => {
        scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING_CONFIG));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        playHaptic("press");
        onPress?.(event);
      }}
      {...pressableProps}
    >
      <Animated.View style={scaleStyle}>
        <View className={surfaceClassName} style={surfaceStyle}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
