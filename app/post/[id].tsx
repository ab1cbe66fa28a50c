import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ContentMenu } from "@/components/community/ContentMenu";
import { PostActions } from "@/components/community/PostActions";
import { PostBody } from "@/components/community/PostBody";
import { RequestErrorState } from "@/components/community/RequestErrorState";
import { UnavailableState } from "@/components/community/UnavailableState";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePost } from "@/hooks/community/usePost";
import { hasErrorCode } from "@/lib/api/apiError";

export default function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { post, error, refetch } = usePost(id);
  const hasActions = post && (post.kind === "pattern" || post.state === "approved");

  return (
    <StackScreen
      title=""
      actions={<ContentMenu artist={post?.author} post={post} />}
      footer={hasActions && <PostActions post={post} />}
    >
      {post ? (
        <PostBody post={post} error={error} onRetry={refetch} />
      ) : hasErrorCode(error, "not_found") ? (
        <UnavailableState subject="post" />
      ) : error ? (
        <RequestErrorState title="Couldn't load this post" error={error} onRetry={refetch} />
      ) : (
        <View accessible aria-label="Loading" className="gap-4 overflow-hidden px-4 pt-2">
          <Skeleton className="aspect-square rounded-[20px]" />
          <Skeleton className="h-6 w-3/5 rounded-full" />
          <Skeleton className="h-11 w-2/5 rounded-full" />
        </View>
      )}
    </StackScreen>
  );
}
