import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { usePatternThumbnail } from "@/hooks/patterns/usePatternThumbnail";
import type { PatternSummary } from "@/lib/pattern/patternSummary";

type PatternThumbnailProps = {
  /** A summary or a whole pattern. */
  pattern: Pick<PatternSummary, "id" | "updatedAt">;
  /** The width and radius of the square. */
  className?: string;
};

const FADE_DURATION_MS = 120;

export function PatternThumbnail({ pattern, className = "" }: PatternThumbnailProps): ReactNode {
  const { data: uri, isPending, isError } = usePatternThumbnail(pattern);
  return (
    <View
      aria-hidden
      className={`aspect-square items-center justify-center overflow-hidden ${isPending ? "" : "bg-raised"} ${className}`}
    >
      {isPending && <Skeleton className="absolute inset-0" />}
      {isError && <Icon name="image" color="muted" />}
      <Image
        source={uri}
        recyclingKey={pattern.id}
        cachePolicy="memory"
        contentFit="contain"
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
