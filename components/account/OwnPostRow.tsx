import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { PostStateBadge } from "@/components/community/PostStateBadge";
import { PostThumbnail } from "@/components/community/PostThumbnail";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { useIsLargeText } from "@/hooks/useTextWidth";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { formatCount, formatDay } from "@/lib/formatting";

type OwnPostRowProps = { post: PostSummary; onDelete: () => void };

export function OwnPostRow({ post, onDelete }: OwnPostRowProps): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={() => router.navigate(`/post/${post.id}`)}
          className="flex-1 flex-row items-center gap-3 p-3 pr-0 active:opacity-70"
        >
          <PostThumbnail post={post} className="w-[76px] rounded-tile" />
          <View className="flex-1 gap-1">
            <Text variant="label" numberOfLines={isLargeText ? 4 : 2}>
              {post.title}
            </Text>
            <Text variant="caption" color="muted" isTabular>
              {formatDay(post.createdAt)}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <PostStateBadge state={post.state} />
              {post.state === "approved" && (
                <Text variant="caption" color="muted" isTabular>
                  {formatCount(post.saveCount, "save")}
                </Text>
              )}
            </View>
          </View>
        </Pressable>
        <IconButton
          icon="delete"
          label={`Delete ${post.title}`}
          variant="muted"
          isDisabled={!isOnline}
          onPress={onDelete}
        />
      </View>
      {post.rejectReason !== null && (
        <View className="gap-0.5 border-t border-border px-3 py-2.5">
          <Text variant="section" color="muted">
            From the moderator
          </Text>
          <Text variant="caption">{post.rejectReason}</Text>
        </View>
      )}
    </>
  );
}
