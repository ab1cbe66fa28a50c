import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesProvider";
import { useSession } from "@/context/SessionProvider";
import { useCacheChange } from "@/hooks/community/useCacheChange";
import { communityQueryKeys } from "@/lib/community/queryKeys";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Each open socket holds a server thread, so it is open only while the screen is seen. */
export function useLiveDecisions(): void {
  const { apiUrl, liveUpdates } = useServices();
  const token = useSession()?.token;
  const changeCache = useCacheChange();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );
  const isOnScreen = useIsFocused() && isInForeground;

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
