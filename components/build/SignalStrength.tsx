import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

/** The weakest signal, in dBm, that fills each bar. */
const BAR_THRESHOLDS = [-Infinity, -85, -72, -60];
const STRENGTH_LABELS = ["Weak", "Fair", "Good", "Strong"];

export function SignalStrength({ rssi }: { rssi: number }): ReactNode {
  const barCount = BAR_THRESHOLDS.filter((threshold) => rssi >= threshold).length;
  return (
    <View
      accessible
      aria-label={`${STRENGTH_LABELS[barCount - 1]} signal`}
      className="items-end gap-1"
    >
      <View className="flex-row items-end gap-0.5">
        {BAR_THRESHOLDS.map((threshold, index) => (
          <View
            key={threshold}
            className={`w-1 rounded-sm ${index < barCount ? "bg-success" : "bg-selected"}`}
            style={{ height: 6 + index * 3 }}
          />
        ))}
      </View>
      <Text variant="tag" color="muted" isTabular maxFontSizeMultiplier={1.5}>
        {rssi} dBm
      </Text>
    </View>
  );
}
