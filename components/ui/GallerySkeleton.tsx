import type { ReactNode } from "react";
import { View } from "react-native";

import { useGalleryColumnCount } from "@/hooks/useGalleryColumnCount";

import { Card } from "./Card";
import { Skeleton } from "./Skeleton";

const CARD_COUNT = 6;

export function GallerySkeleton(): ReactNode {
  const columnCount = useGalleryColumnCount();
  return (
    <View
      accessible
      aria-label="Loading"
      className="flex-1 flex-row flex-wrap content-start overflow-hidden px-2.5"
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
          <Card>
            <Skeleton className="aspect-square" />
            <View className="gap-2 p-3">
              <Skeleton className="h-3.5 w-3/4 rounded-full" />
              <Skeleton className="h-3 w-1/2 rounded-full" />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
