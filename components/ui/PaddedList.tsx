import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";

import { SCREEN_PADDING } from "@/constants/theme";

type PaddedListProps<Item> = FlashListProps<Item> & {
  /** Room at the end for the tab bar, in points. */
  bottomInset?: number;
  /** The list returns to its start when this value changes, such as a filter. */
  scrollResetKey?: unknown;
};

/** The padded, recycling list that fills a screen. */
export function PaddedList<Item>({
  bottomInset = 0,
  scrollResetKey,
  ...listProps
}: PaddedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING + bottomInset,
      }}
      {...listProps}
    />
  );
}
