import { matchQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useIsOnline } from "./useIsOnline";

type ImageFailure = { hasFailed: boolean; recordFailure: () => void };

/** A failure lasts until `url` or the connection changes, or a community query succeeds. */
export function useImageFailure(url: string): ImageFailure {
  const queryCache = useQueryClient().getQueryCache();
  const attemptKey = `${url} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;

  useEffect(() => {
    if (!hasFailed) return;
    return queryCache.subscribe((event) => {
      const isSuccess = event.type === "updated" && event.action.type === "success";
      if (isSuccess && matchQuery({ queryKey: communityQueryKeys.all }, event.query)) {
        setFailedAttemptKey(undefined);
      }
    });
  }, [hasFailed, queryCache]);

  return { hasFailed, recordFailure: () => setFailedAttemptKey(attemptKey) };
}
