import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { usePattern } from "@/hooks/patterns/usePattern";
import { useIsLargeText } from "@/hooks/useTextWidth";
import type { PostSummary } from "@/lib/api/generated/schemas";
import type { FullPost } from "@/lib/community/posts";

import { ImportButton } from "./ImportButton";
import { SaveButton } from "./SaveButton";

export function PostActions({ post }: { post: FullPost | PostSummary }): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const [copyId, setCopyId] = useState<string>();
  const { data: copy } = usePattern(copyId);
  if (post.kind === "finished") return <SaveButton post={post} variant="pill" hasLabel />;

  return (
    <View className="flex-row items-center gap-2.5">
      {post.state === "approved" && <SaveButton post={post} variant="pill" />}
      {copy ? (
        <Button
          label="Open my copy"
          icon={isLargeText ? undefined : "check"}
          className="flex-1"
          onPress={() => router.navigate(`/pattern/${copy.id}`)}
        />
      ) : (
        <ImportButton post={post} onImported={setCopyId} />
      )}
    </View>
  );
}
