import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SCREEN_PADDING } from "@/constants/theme";

/** The padded, scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({
  bottomInset = 0,
  children,
}: PropsWithChildren<{ bottomInset?: number }>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        gap: 20,
        paddingHorizontal: SCREEN_PADDING,
        paddingTop: 8,
        paddingBottom: SCREEN_PADDING + bottomInset,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
