import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

const TONES = {
  neutral: { surfaceClass: "bg-raised", color: "muted" },
  accent: { surfaceClass: "bg-accent/15", color: "accent" },
  success: { surfaceClass: "bg-success/15", color: "success" },
  danger: { surfaceClass: "bg-danger/15", color: "dangerText" },
} as const;

export type BadgeProps = { label: string; tone?: keyof typeof TONES };

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactNode {
  const { surfaceClass, color } = TONES[tone];
  return (
    <View className={`self-start rounded-full px-2 py-[3px] ${surfaceClass}`}>
      <Text variant="tag" color={color} isTabular>
        {label}
      </Text>
    </View>
  );
}
