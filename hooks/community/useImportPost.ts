import { useShowToast } from "@/context/ToastProvider";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useCreatePattern } from "@/hooks/patterns/usePatternMutations";
import type { FullPost } from "@/lib/community/posts";

import { useTrackEvent } from "./useAnalytics";

type PostImport = {
  importPost(post: FullPost): void;
  isImporting: boolean;
};

/** `onImported` gets the id of the local copy. */
export function useImportPost(onImported: (patternId: string) => void): PostImport {
  const creation = useCreatePattern();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();
  return {
    isImporting: creation.isPending,
    importPost({ id, title, grid }) {
      if (!grid) return;
      creation.mutate(
        { ...grid, cells: grid.cells.slice(), name: title, source: "imported", remotePostId: id },
        {
          onSuccess(copy) {
            onImported(copy.id);
            showToast({ message: "Added to your patterns" });
            void trackEvent("pattern_imported");
          },
          onError: () => showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" }),
        },
      );
    },
  };
}
