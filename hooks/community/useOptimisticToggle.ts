import { MutationObserver, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { useShowToast } from "@/context/ToastProvider";
import { describeApiError } from "@/lib/api/describeApiError";

type OptimisticToggle = {
  /** The value of the latest write that has not finished, if there is one. */
  pendingValue: boolean | undefined;
  setValue(value: boolean): void;
};

/**
 * Runs the writes to one flag in order. The cache changes only on success, so a failure needs no
 * undo: `pendingValue` is gone, and the cached value shows again.
 *
 * `useMutation` would not do, because a recycled list row changes `key` while a write is pending.
 */
export function useOptimisticToggle(
  key: string,
  writeValue: (value: boolean) => Promise<void>,
): OptimisticToggle {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutationCache = queryClient.getMutationCache();

  const pendingValue = useSyncExternalStore(
    useCallback((listener) => mutationCache.subscribe(listener), [mutationCache]),
    () => mutationCache.findAll({ mutationKey: [key], status: "pending" }).at(-1)?.state.variables,
  );

  return {
    pendingValue: pendingValue as boolean | undefined,
    setValue(value) {
      const observer = new MutationObserver(queryClient, {
        mutationKey: [key],
        scope: { id: key },
        mutationFn: writeValue,
      });
      observer
        .mutate(value)
        .catch((error) => showToast({ message: describeApiError(error), tone: "danger" }))
        .finally(() => observer.reset());
    },
  };
}
