import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";

import { StepButton } from "./StepButton";

type QuantityStepperProps = {
  code: string;
  quantity: number;
  onStep: (beadCount: number) => void;
  onType: () => void;
};

export function QuantityStepper({
  code,
  quantity,
  onStep,
  onType,
}: QuantityStepperProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <StepButton
        icon="remove"
        label={`Remove one ${code}`}
        isAtLimit={quantity === 0}
        onStep={(beadCount) => onStep(-beadCount)}
      />
      <Pressable
        role="button"
        aria-label={`${code}: ${formatNumber(quantity)} in stock`}
        accessibilityHint="Type a quantity"
        onPress={onType}
        className="min-h-11 min-w-[60px] items-center justify-center rounded-tile px-1 active:bg-raised"
      >
        <View className="min-w-7 items-center border-b border-selected">
          <Text
            variant="label"
            color={quantity > 0 ? "foreground" : "muted"}
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {formatNumber(quantity)}
          </Text>
        </View>
      </Pressable>
      <StepButton
        icon="add"
        label={`Add one ${code}`}
        isAtLimit={quantity === MAX_STOCK_QUANTITY}
        onStep={onStep}
      />
    </View>
  );
}
