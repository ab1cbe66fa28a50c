import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playHaptic } from "@/lib/haptics";

/** The track's width, less its padding and the thumb, in points. */
const THUMB_TRAVEL = 20;

export type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** A switch in the app's colors, with a 44-point target. `label` is read by screen readers. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        playHaptic("selection");
        onChange(!isOn);
      }}
      className="h-11 justify-center"
    >
      <View className={`w-[50px] rounded-full p-[3px] ${isOn ? "bg-accent" : "bg-selected"}`}>
        <Animated.View style={thumbStyle}>
          <View className={`h-6 w-6 rounded-full ${isOn ? "bg-background" : "bg-muted"}`} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
