import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { playHaptic } from "@/lib/haptics";

import { Text } from "./Text";

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card border border-border bg-surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-tile px-1 ${isSelected ? "bg-selected" : ""}`}
            >
              <Text
                variant="label"
                color={isSelected ? "foreground" : "muted"}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
