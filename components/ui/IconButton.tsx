import type { ReactNode } from "react";

import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { SpringPressable, type SpringPressableProps } from "./SpringPressable";

const VARIANTS = {
  raised: { surfaceClass: "bg-raised", color: "foreground" },
  primary: { surfaceClass: "bg-accent", color: "background" },
  tinted: { surfaceClass: "border border-accent bg-accent/15", color: "accent" },
  plain: { surfaceClass: "", color: "foreground" },
  accent: { surfaceClass: "", color: "accent" },
  muted: { surfaceClass: "", color: "muted" },
} as const;

type IconButtonProps = Omit<SpringPressableProps, "children" | "disabled"> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = "raised",
  isDisabled = false,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { surfaceClass, color } = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      surfaceClassName={`h-11 w-11 items-center justify-center rounded-full ${surfaceClass} ${isDisabled ? "opacity-35" : ""}`}
      {...pressableProps}
    >
      <Icon name={icon} color={color} size={surfaceClass ? 20 : 22} />
    </SpringPressable>
  );
}
