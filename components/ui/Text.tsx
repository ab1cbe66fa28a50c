import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { colors, type ColorToken } from "@/constants/theme";

const VARIANT_CLASSES = {
  display: "font-display text-[32px] leading-[40px]",
  title: "font-bold text-[21px] leading-[27px]",
  headline: "font-semibold text-[17px] leading-[22px]",
  label: "font-semibold text-[15px] leading-[20px]",
  body: "font-regular text-[15px] leading-[22px]",
  captionStrong: "font-semibold text-[13px] leading-[18px]",
  caption: "font-regular text-[13px] leading-[18px]",
  tag: "font-semibold text-[11px] leading-[15px]",
  section: "font-semibold text-[11px] leading-[15px] uppercase tracking-[0.8px]",
};

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  /** Gives digits equal widths, for counts. */
  isTabular?: boolean;
};

/** Set the font and color through `variant` and `color`, and use `className` for layout. */
export function Text({
  variant = "body",
  color = "foreground",
  isTabular = false,
  className = "",
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1.3 : 2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ["tabular-nums"] }, style]}
      {...textProps}
    />
  );
}
