import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

/** The buttons at the bottom of a Build view, side by side unless `isStacked`. */
export function ActionBar({
  isStacked = false,
  children,
}: PropsWithChildren<{ isStacked?: boolean }>): ReactNode {
  return (
    <View className={`gap-2 border-t border-border px-4 py-3 ${isStacked ? "" : "flex-row"}`}>
      {children}
    </View>
  );
}
