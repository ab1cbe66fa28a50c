import type { ReactNode } from "react";
import { useWindowDimensions, type FlatList, type FlatListProps } from "react-native";
import { useScrollHandlers } from "react-native-actions-sheet";
import { LegacyFlatList } from "react-native-gesture-handler";

const WINDOW_HEIGHT_SHARE = 0.46;

/** The long list of a `Sheet` that is not `isScrollable`. It is wired as `SheetScrollView` is. */
export function SheetList<Item>(listProps: FlatListProps<Item>): ReactNode {
  const scrollHandlers = useScrollHandlers<FlatList<Item>>();
  const { height } = useWindowDimensions();
  return (
    <LegacyFlatList
      {...scrollHandlers}
      bounces={false}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ height: height * WINDOW_HEIGHT_SHARE, flexShrink: 1 }}
      {...listProps}
    />
  );
}
