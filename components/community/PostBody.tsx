import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { CATEGORY_LABELS, isFullPost, type FullPost } from "@/lib/community/posts";
import { formatDay } from "@/lib/formatting";

import { ArtistRow } from "./ArtistRow";
import { ConnectionBanner } from "./ConnectionBanner";
import { PatternFacts } from "./PatternFacts";
import { PostArt } from "./PostArt";
import { PostStateBadge } from "./PostStateBadge";

type PostBodyProps = { post: FullPost | PostSummary; error: Error | null; onRetry: () => void };

export function PostBody({ post, error, onRetry }: PostBodyProps): ReactNode {
  const grid = isFullPost(post) ? post.grid : null;
  const isGridLoading = post.kind === "pattern" && !grid && !error;
  return (
    <ScrollBody>
      <ConnectionBanner error={error} onRetry={onRetry} className="-mb-2" />
      <PostArt post={post} grid={grid} />
      <View className="-mt-1 gap-3">
        <View className="gap-1.5">
          <Text role="heading" variant="title">
            {post.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            {post.state !== "approved" && <PostStateBadge state={post.state} />}
            <Badge label={post.category ? CATEGORY_LABELS[post.category] : "Finished piece"} />
            <Text variant="caption" color="muted">
              {formatDay(post.createdAt)}
            </Text>
          </View>
        </View>
        {post.state === "pending" && <Banner message="Others will see this once it's approved." />}
        {post.rejectReason !== null && (
          <Banner tone="danger" message={`From the moderator: ${post.rejectReason}`} />
        )}
        <ArtistRow artist={post.author} />
        {grid && <PatternFacts grid={grid} />}
        {isGridLoading && <Skeleton className="h-[72px] rounded-card" />}
      </View>
    </ScrollBody>
  );
}
