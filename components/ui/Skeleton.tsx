import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors } from "@/constants/theme";

/** A pulsing block in the shape of content that is loading. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.raised }, pulseStyle]} />
    </View>
  );
}
