import type { ComponentRef, PropsWithChildren, ReactNode } from "react";
import type { ScrollView } from "react-native";
import { useScrollHandlers } from "react-native-actions-sheet";
import { LegacyScrollView } from "react-native-gesture-handler";

import { SCREEN_PADDING } from "@/constants/theme";

const CONTENT_STYLE = { gap: 16, padding: SCREEN_PADDING, paddingTop: 8 };

/**
 * The padded body of a `Sheet`. The sheet's pan gesture cancels any scroll that does not list it in
 * `simultaneousHandlers`. The scroll views that actions-sheet exports are Gesture Handler 3's,
 * which ignore that prop, so the legacy ones are used.
 */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollHandlers = useScrollHandlers<ComponentRef<typeof ScrollView>>();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </LegacyScrollView>
  );
}
