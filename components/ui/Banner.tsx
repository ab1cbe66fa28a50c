import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";

const TONES = {
  info: { surfaceClass: "border-accent/30 bg-accent/10", color: "accent", defaultIcon: "info" },
  danger: {
    surfaceClass: "border-danger/30 bg-danger/10",
    color: "dangerText",
    defaultIcon: "warning",
  },
} as const;

type BannerProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** A notice that stays in the layout for as long as its cause lasts. */
export function Banner({ message, tone = "info", icon, action }: BannerProps): ReactNode {
  const { surfaceClass, color, defaultIcon } = TONES[tone];
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role="alert"
      className={`min-h-11 flex-row items-center gap-2.5 rounded-card border pl-3.5 ${action ? "" : "pr-3.5"} ${surfaceClass}`}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={color} />
      <Text variant="caption" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}
