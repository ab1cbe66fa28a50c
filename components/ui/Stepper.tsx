import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StepperProps = {
  /** Screen readers say "Increase" or "Decrease", then this. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactNode {
  const changeBy = (amount: number): void => onChange(Math.round((value + amount) / step) * step);
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value - step / 2 < min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="label" isTabular aria-live="polite" className="min-w-12 px-1.5 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value + step / 2 > max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
