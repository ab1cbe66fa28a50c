import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useGalleryColumnCount } from "@/hooks/useGalleryColumnCount";

type GalleryProps<Item> = Omit<FlashListProps<Item>, "renderItem"> & {
  renderCard: (item: Item) => ReactNode;
  /** Room at the end for the tab bar and floating buttons, in points. */
  bottomInset?: number;
};

/** Columns of cards, recycled as they scroll. */
export function Gallery<Item extends { id: string }>({
  renderCard,
  bottomInset = 0,
  ...listProps
}: GalleryProps<Item>): ReactNode {
  const columnCount = useGalleryColumnCount();
  return (
    <FlashList
      numColumns={columnCount}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="p-1.5">{renderCard(item)}</View>}
      // A card added at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: bottomInset + 10 }}
      {...listProps}
    />
  );
}
