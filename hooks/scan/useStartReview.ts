import { format } from "date-fns";
import { useRouter } from "expo-router";
import { useRef, useState } from "react";

import type { Scan } from "@/lib/review/scanDraft";

import { useGetScanDraft, useSetScanDraft } from "./useScanDraft";

export type ReviewStarter = {
  /** Opens Review, unless that would replace unsaved work: then `replacement` is set. */
  startReview: (scan: Scan) => void;
  replacement: { draftName: string; confirm: () => void; dismiss: () => void } | null;
};

export function useStartReview(): ReviewStarter {
  const router = useRouter();
  const getDraft = useGetScanDraft();
  const setDraft = useSetScanDraft();
  const [conflict, setConflict] = useState<{ scan: Scan; draftName: string } | null>(null);
  const ownScanIdRef = useRef<string>(undefined);

  function openReview(scan: Scan): void {
    const draft = getDraft();
    // An earlier reading of the same photo passes on its name.
    const ownDraft = draft?.scan.id === ownScanIdRef.current ? draft : undefined;
    const name = ownDraft?.name ?? `Scan ${format(new Date(), "d MMM, HH:mm")}`;
    if (draft?.scan.id !== scan.id) void setDraft({ scan, name, edits: [] });
    ownScanIdRef.current = scan.id;
    router.navigate("/scan/review");
  }

  function startReview(scan: Scan): void {
    const draft = getDraft();
    const isOtherDraft = draft && draft.scan.id !== scan.id;
    const wouldLoseWork =
      isOtherDraft && (draft.scan.id !== ownScanIdRef.current || draft.edits.length > 0);
    if (wouldLoseWork) setConflict({ scan, draftName: draft.name });
    else openReview(scan);
  }

  return {
    startReview,
    replacement: conflict && {
      draftName: conflict.draftName,
      confirm: () => openReview(conflict.scan),
      dismiss: () => setConflict(null),
    },
  };
}
