import type { ReactNode } from "react";
import { View } from "react-native";

import { colors } from "@/constants/theme";

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  fillColor?: string;
};

export function ProgressBar({
  label,
  fraction,
  fillColor = colors.accent,
}: ProgressBarProps): ReactNode {
  const percent = fraction * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-selected"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: fillColor }}
      />
    </View>
  );
}
