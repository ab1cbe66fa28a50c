import type { ReactNode } from "react";

import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type ChipProps = { label: string; isSelected: boolean; onPress: () => void };

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <SpringPressable
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
      surfaceClassName={`min-h-9 min-w-11 items-center justify-center rounded-full border px-4 ${isSelected ? "border-accent bg-accent" : "border-border bg-surface"}`}
    >
      <Text variant="captionStrong" color={isSelected ? "background" : "foreground"}>
        {label}
      </Text>
    </SpringPressable>
  );
}
