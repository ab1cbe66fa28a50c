import { useShowToast } from "@/context/ToastProvider";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useCreatePattern } from "@/hooks/patterns/usePatternMutations";
import type { FullPost } from "@/lib/community/posts";

import { useTrackEvent } from "./useAnalytics";

type PostImport = {
  importPost(post: FullPost): void;
  isImporting: boolean;
  /** The id of the local copy, once it is stored. */
  patternId: string | undefined;
};

export function useImportPost(): PostImport {
  const creation = useCreatePattern();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();
  return {
    isImporting: creation.isPending,
    patternId: creation.data?.id,
    importPost({ id, title, grid }) {
      if (!grid) return;
      creation.mutate(
        { ...grid, cells: grid.cells.slice(), name: title, source: "imported", remotePostId: id },
        {
          onSuccess() {
            showToast({ message: "Added to your patterns" });
            void trackEvent("pattern_imported");
          },
          onError: () => showToast({ message: SAVE_FAILED_MESSAGE, tone: "danger" }),
        },
      );
    },
  };
}
