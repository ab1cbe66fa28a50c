import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useDeletePost } from "@/hooks/community/useCommunityMutations";
import { describeApiError } from "@/lib/api/describeApiError";
import type { PostSummary } from "@/lib/api/generated/schemas";

type DeletePostSheetProps = { post: PostSummary; onDeleted?: () => void; onClose: () => void };

export function DeletePostSheet({ post, onDeleted, onClose }: DeletePostSheetProps): ReactNode {
  const deletion = useDeletePost();
  return (
    <ConfirmSheet
      title="Delete this post?"
      description={`“${post.title}” and its saves will be removed from the community for good. Your patterns on this phone stay.`}
      confirmLabel="Delete post"
      isDestructive
      describeError={describeApiError}
      onConfirm={() => deletion.mutateAsync(post.id)}
      onDone={onDeleted}
      onClose={onClose}
    />
  );
}
