import { MutationObserver, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { useCommunity, useSession } from "@/context/SessionProvider";
import { ApiError } from "@/lib/api/apiError";
import type { Session } from "@/lib/storage/sessionRecord";

import { useErrorToast } from "./useErrorToast";

type OptimisticToggle = {
  /** The value of the latest write that has not finished, if there is one. */
  pendingValue: boolean | undefined;
  setValue(value: boolean): void;
};

function createMemberKey(session: Session | null, key: string): string {
  return `${session?.memberId ?? "guest"}:${key}`;
}

/**
 * Runs a member's writes to one flag in order. The cache changes only on success, so a failure needs
 * no undo: `pendingValue` is gone, and the cached value shows again.
 *
 * `useMutation` would not do, because a recycled list row changes `key` while a write is pending.
 */
export function useOptimisticToggle(
  key: string,
  writeValue: (value: boolean) => Promise<void>,
): OptimisticToggle {
  const queryClient = useQueryClient();
  const { sessionManager } = useCommunity();
  const showErrorToast = useErrorToast();
  const mutationCache = queryClient.getMutationCache();
  const getCurrentKey = (): string => createMemberKey(sessionManager.getState().session, key);
  const memberKey = createMemberKey(useSession(), key);

  const pendingValue = useSyncExternalStore(
    useCallback((listener) => mutationCache.subscribe(listener), [mutationCache]),
    () =>
      mutationCache.findAll({ mutationKey: [memberKey], status: "pending" }).at(-1)?.state
        .variables,
  );

  return {
    pendingValue: pendingValue as boolean | undefined,
    setValue(value) {
      // A guest's call comes after sign-in, through the closure of an earlier render.
      const writeKey = getCurrentKey();
      const observer = new MutationObserver(queryClient, {
        mutationKey: [writeKey],
        scope: { id: writeKey },
        async mutationFn(queuedValue: boolean) {
          // Another member may have signed in while this write was queued.
          if (getCurrentKey() !== writeKey) throw new ApiError("session_changed");
          await writeValue(queuedValue);
        },
      });
      observer
        .mutate(value)
        .catch(showErrorToast)
        .finally(() => observer.reset());
    },
  };
}
