import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsLargeText } from "@/hooks/useTextWidth";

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
  const isStacked = useIsLargeText();
  return (
    <View
      role="alert"
      className={`rounded-card border ${isStacked ? "" : "flex-row items-center"} ${surfaceClass}`}
    >
      <View
        className={`min-h-11 flex-row items-center gap-2.5 pl-3.5 ${isStacked ? "" : "flex-1"} ${action && !isStacked ? "" : "pr-3.5"}`}
      >
        <Icon name={icon ?? defaultIcon} size={18} color={color} />
        <Text variant="caption" className="flex-1 py-2.5">
          {message}
        </Text>
      </View>
      {action && (
        <Button variant="plain" size="small" className={isStacked ? "self-end" : ""} {...action} />
      )}
    </View>
  );
}
