import { useEffect } from "react";

import { useServices } from "@/context/ServicesProvider";
import { useSession } from "@/context/SessionProvider";
import { useCacheChange } from "@/hooks/community/useCacheChange";
import { useIsOnScreen } from "@/hooks/community/useIsOnScreen";
import { communityQueryKeys } from "@/lib/community/queryKeys";

/** Each open socket holds a server thread, so it is open only while the screen is visible. */
export function useLiveDecisions(): void {
  const { apiUrl, liveUpdates } = useServices();
  const token = useSession()?.token;
  const changeCache = useCacheChange();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen || apiUrl === null || token === undefined) return;
    return liveUpdates.subscribeToDecisions({
      apiUrl,
      token,
      onConnect: () => changeCache({ staleKeys: [communityQueryKeys.ownPosts] }),
      onDecision: ({ postId, ...decision }) =>
        changeCache({
          updatePost: (post) => (post.id === postId ? { ...post, ...decision } : post),
          staleKeys: [communityQueryKeys.all],
        }),
    });
  }, [isOnScreen, apiUrl, token, liveUpdates, changeCache]);
}
