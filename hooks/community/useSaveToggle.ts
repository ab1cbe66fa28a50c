import { useCommunity } from "@/context/SessionProvider";
import { savePost, unsavePost } from "@/lib/api/generated/endpoints";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { setSaved } from "@/lib/community/posts";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useCacheChange } from "./useCacheChange";
import { useGatedAction } from "./useGatedAction";
import { useOptimisticToggle } from "./useOptimisticToggle";

type SaveToggle = Pick<PostSummary, "isSaved" | "saveCount"> & { toggleSaved: () => void };

export function useSaveToggle(post: PostSummary): SaveToggle {
  const { client } = useCommunity();
  const changeCache = useCacheChange();
  const runGated = useGatedAction();
  const { pendingValue, setValue } = useOptimisticToggle(`save:${post.id}`, async (isSaved) => {
    await (isSaved ? savePost : unsavePost)(post.id, { client });
    await changeCache({
      updatePost: (cached) => (cached.id === post.id ? setSaved(cached, isSaved) : cached),
      staleKeys: [communityQueryKeys.savedPosts, communityQueryKeys.account],
    });
  });

  const { isSaved, saveCount } = setSaved(post, pendingValue ?? post.isSaved);
  return { isSaved, saveCount, toggleSaved: () => runGated("save", () => setValue(!isSaved)) };
}
