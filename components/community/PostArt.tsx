import type { ReactNode } from "react";
import { View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import type { PostSummary } from "@/lib/api/generated/schemas";
import type { Grid } from "@/lib/pattern/grid";

import { RemoteImage } from "./RemoteImage";

/** A photo keeps its shape within these ratios of width to height, and is letterboxed beyond. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

export function PostArt({ post, grid }: { post: PostSummary; grid: Grid | null }): ReactNode {
  const isPattern = post.kind === "pattern";
  const photoRatio = post.imageWidth / post.imageHeight;
  const aspectRatio = isPattern
    ? 1
    : Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photoRatio));
  return (
    <View
      className={`w-full overflow-hidden rounded-[20px] ${isPattern ? "bg-pegboard" : "bg-stage"}`}
      style={{ aspectRatio }}
    >
      {grid ? (
        <PatternPreview grid={grid} isZoomable accessibilityLabel={`Pattern of ${post.title}`} />
      ) : (
        <View accessible role="img" aria-label={`Picture of ${post.title}`} className="flex-1">
          <RemoteImage
            url={isPattern ? post.thumbnailUrl : post.imageUrl}
            placeholderUrl={isPattern ? undefined : post.thumbnailUrl}
            isPrivate={post.state !== "approved"}
            contentFit="contain"
          />
        </View>
      )}
    </View>
  );
}
