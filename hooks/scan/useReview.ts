import { useMemo } from "react";

import { createEditReplayer } from "@/lib/review/createEditReplayer";
import { summarizeReview, type ReviewState, type ReviewSummary } from "@/lib/review/reviewState";
import type { ReviewEdit, ScanDraft } from "@/lib/review/scanDraft";

import { useSetScanDraft } from "./useScanDraft";

export type Review = ReviewSummary & {
  grid: ReviewState;
  addEdit: (edit: ReviewEdit) => void;
  /** Returns the edit that it removed. */
  undo: () => ReviewEdit | undefined;
  rename: (name: string) => Promise<void>;
};

/** A draft's current cells, and the changes to it. Each change is stored. */
export function useReview(draft: ScanDraft): Review {
  const setDraft = useSetScanDraft();
  const { scan, edits } = draft;
  const replayEdits = useMemo(() => createEditReplayer(scan), [scan]);
  const grid = useMemo(() => replayEdits(edits), [replayEdits, edits]);
  const summary = useMemo(() => summarizeReview(grid), [grid]);
  return {
    ...summary,
    grid,
    addEdit: (edit) => void setDraft({ ...draft, edits: [...edits, edit] }),
    undo() {
      void setDraft({ ...draft, edits: edits.slice(0, -1) });
      return edits.at(-1);
    },
    rename: (name) => setDraft({ ...draft, name }),
  };
}
