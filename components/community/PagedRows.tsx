import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";

import { PagedContent, type PagedStateProps } from "./PagedContent";

const SKELETON_ROW_COUNT = 5;

const skeleton = (
  <View accessible aria-label="Loading" className="flex-1 gap-2.5 overflow-hidden px-4 pt-[5px]">
    {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
      <Card key={index} className="flex-row items-center gap-3 p-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-3/5 rounded-full" />
          <Skeleton className="h-3 w-2/5 rounded-full" />
        </View>
      </Card>
    ))}
  </View>
);

type PagedRowsProps<Item> = PagedStateProps<Item> & { renderRow: (item: Item) => ReactNode };

/** One column of cards. */
export function PagedRows<Item extends { id: string }>({
  renderRow,
  ...stateProps
}: PagedRowsProps<Item>): ReactNode {
  return (
    <PagedContent {...stateProps} skeleton={skeleton}>
      {(listProps) => (
        <FlashList
          {...listProps}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <Card className="my-[5px]">{renderRow(item)}</Card>}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        />
      )}
    </PagedContent>
  );
}
