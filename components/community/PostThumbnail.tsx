import type { ReactNode } from "react";
import { View } from "react-native";

import type { PostSummary } from "@/lib/api/generated/schemas";

import { RemoteImage } from "./RemoteImage";

/** `className` gives the width and radius of the square. */
export function PostThumbnail({
  post,
  className = "",
}: {
  post: PostSummary;
  className?: string;
}): ReactNode {
  const isPattern = post.kind === "pattern";
  return (
    <View
      aria-hidden
      className={`aspect-square overflow-hidden ${isPattern ? "bg-pegboard" : "bg-raised"} ${className}`}
    >
      <RemoteImage
        url={post.thumbnailUrl}
        isPrivate={post.state !== "approved"}
        contentFit={isPattern ? "contain" : "cover"}
      />
    </View>
  );
}
