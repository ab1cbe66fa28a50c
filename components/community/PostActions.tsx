import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useImportPost } from "@/hooks/community/useImportPost";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { isFullPost, type FullPost } from "@/lib/community/posts";

import { SaveButton } from "./SaveButton";

const IMPORT_LABEL = "Import to my patterns";
/** The narrowest window, in points at normal text size, with `IMPORT_LABEL` on one line. */
const MIN_WIDTH_FOR_FULL_LABEL = 375;

export function PostActions({ post }: { post: FullPost | PostSummary }): ReactNode {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const { importPost, isImporting, patternId } = useImportPost();
  if (post.kind === "finished") return <SaveButton post={post} variant="pill" hasLabel />;

  return (
    <View className="flex-row items-center gap-2.5">
      {post.state === "approved" && <SaveButton post={post} variant="pill" />}
      {patternId === undefined ? (
        <Button
          label={width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL ? IMPORT_LABEL : "Import"}
          accessibilityLabel={IMPORT_LABEL}
          isDisabled={!isFullPost(post)}
          isBusy={isImporting}
          className="flex-1"
          onPress={() => isFullPost(post) && importPost(post)}
        />
      ) : (
        <Button
          label="Open my copy"
          icon="check"
          className="flex-1"
          onPress={() => router.push(`/pattern/${patternId}`)}
        />
      )}
    </View>
  );
}
