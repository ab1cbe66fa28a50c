import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** Scrolls from edge to edge, so its parent has no horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
