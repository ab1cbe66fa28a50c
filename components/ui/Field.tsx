import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

/** A group of controls, with a title above it and a line of explanation under it. */
export function Field({
  title,
  hint,
  children,
}: PropsWithChildren<{ title?: string; hint?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
