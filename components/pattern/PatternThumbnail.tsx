import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { usePatternThumbnail } from "@/hooks/patterns/usePatternThumbnail";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

type PatternThumbnailProps = {
  /** A summary or a whole pattern. */
  pattern: Pick<PatternSummary, "id" | "updatedAt">;
  /** The width and radius of the square. */
  className?: string;
};

export function PatternThumbnail({ pattern, className = "" }: PatternThumbnailProps): ReactNode {
  const { data: uri } = usePatternThumbnail(pattern);
  return (
    <View aria-hidden className={`aspect-square overflow-hidden bg-pegboard ${className}`}>
      <Image
        source={uri}
        recyclingKey={pattern.id}
        cachePolicy="memory"
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}
