import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

type ChipFieldProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  errorMessage?: string;
};

/** A form field that chooses one of a few options, all in view. */
export function ChipField<Value>({
  label,
  options,
  value,
  onChange,
  errorMessage,
}: ChipFieldProps<Value>): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
