import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASSES } from "@/components/ui/Card";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { useGalleryColumnCount } from "@/hooks/useGalleryColumnCount";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { formatNumber } from "@/lib/formatting";

import { PostThumbnail } from "./PostThumbnail";
import { SaveButton } from "./SaveButton";

export function PostCard({ post }: { post: PostSummary }): ReactNode {
  const router = useRouter();
  // Cards in a row keep the same height, and a single column has room for the whole text.
  const maxLineCount = useGalleryColumnCount() === 1 ? undefined : 1;
  return (
    <View>
      <SpringPressable
        aria-label={`${post.title}, by ${post.author.displayName}`}
        onPress={() => router.navigate(`/post/${post.id}`)}
        surfaceClassName={CARD_CLASSES}
      >
        <PostThumbnail post={post} />
        <View className="gap-0.5 px-3 pb-3 pt-2.5">
          <Text variant="label" numberOfLines={maxLineCount}>
            {post.title}
          </Text>
          <View className="flex-row">
            <Text variant="caption" color="muted" numberOfLines={maxLineCount} className="flex-1">
              {post.author.displayName}
            </Text>
            {/* Reserves the width of the save button, which cannot nest in the card's button. */}
            <Text
              variant="caption"
              isTabular
              maxFontSizeMultiplier={1.5}
              className="pl-6 opacity-0"
            >
              {formatNumber(post.saveCount)}
            </Text>
          </View>
        </View>
      </SpringPressable>
      <SaveButton post={post} variant="card" className="absolute bottom-0 right-0" />
    </View>
  );
}
