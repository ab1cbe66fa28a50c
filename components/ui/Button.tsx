import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { colors } from "@/constants/theme";

import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

const VARIANTS = {
  primary: { surfaceClass: "bg-accent", color: "background" },
  secondary: { surfaceClass: "bg-raised", color: "foreground" },
  outline: { surfaceClass: "border border-accent", color: "accent" },
  danger: { surfaceClass: "bg-danger/15", color: "dangerText" },
  plain: { surfaceClass: "", color: "accent" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { surfaceClass, color } = VARIANTS[variant];
  const sizeClass = size === "small" ? "min-h-11 px-4" : "min-h-[52px] px-5";
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={className}
      surfaceClassName={`flex-row items-center justify-center gap-2 rounded-full py-2 ${sizeClass} ${surfaceClass} ${isDisabled ? "opacity-40" : ""}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={size === "small" ? 17 : 20} />}
      <Text
        variant={size === "small" ? "captionStrong" : "headline"}
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
