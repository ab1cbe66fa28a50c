import type { ComponentRef, ReactNode, Ref } from "react";
import { TextInput, useWindowDimensions, View, type TextInputProps } from "react-native";

import { colors } from "@/constants/theme";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

export const TEXT_INPUT_DEFAULTS = {
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
  keyboardAppearance: "dark",
  maxFontSizeMultiplier: 2,
} as const;

/** In points, at the default text size. */
const MULTILINE_HEIGHT = 128;

export type TextFieldProps = TextInputProps & {
  label: string;
  errorMessage?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  errorMessage,
  hint,
  className = "",
  ...inputProps
}: TextFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasError = errorMessage !== undefined;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={`rounded-card border bg-raised px-3.5 py-3 font-regular text-[17px] text-foreground outline-none min-h-12 ${hasError ? "border-danger" : "border-border focus:border-accent"}`}
        style={inputProps.multiline && { height: MULTILINE_HEIGHT * Math.min(fontScale, 1.5) }}
        {...TEXT_INPUT_DEFAULTS}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
