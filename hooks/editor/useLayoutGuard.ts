import { useState } from "react";

import { useHasBuildProgress, useResetBuildProgress } from "@/hooks/build/useBuildProgress";
import type { EditorSession, HistoryDirection } from "@/lib/editor/editorSession";
import type { LayoutChange } from "@/lib/editor/layoutChange";

export type LayoutGuard = {
  changeLayout: (change: LayoutChange) => void;
  stepHistory: (direction: HistoryDirection) => void;
  /** Set while an edit waits for the user's consent to reset the build progress. */
  pendingEdit?: { confirm: () => Promise<void>; dismiss: () => void };
};

/** Build progress is kept by cell index, so an edit that moves cells asks first and resets it. */
export function useLayoutGuard(patternId: string, session: EditorSession): LayoutGuard {
  const hasProgress = useHasBuildProgress(patternId);
  const reset = useResetBuildProgress(patternId);
  const [pendingEdit, setPendingEdit] = useState<LayoutGuard["pendingEdit"]>();

  function requestEdit(applyEdit: () => void, movesCells: boolean): void {
    if (!movesCells || !hasProgress) return applyEdit();
    setPendingEdit({
      confirm: () => reset.mutateAsync().then(applyEdit),
      dismiss: () => setPendingEdit(undefined),
    });
  }

  return {
    changeLayout: (change) => requestEdit(() => session.changeLayout(change), true),
    stepHistory: (direction) =>
      requestEdit(() => session.stepHistory(direction), session.stepChangesLayout(direction)),
    pendingEdit,
  };
}
