import { useEffect } from "react";

import { useServices } from "@/context/ServicesProvider";
import { openBackup, type BackupArchive } from "@/lib/backup/openBackup";
import { planRestore, type RestorePlan } from "@/lib/backup/planRestore";
import type { PickedDocument } from "@/lib/services/documentPicker";

import { useBackupStorage } from "./useBackupStorage";
import { useStoppableTask, type StoppableTask } from "./useStoppableTask";

export type CheckedBackup = { document: PickedDocument; archive: BackupArchive; plan: RestorePlan };

/** Lets the user pick a backup, and validates all of it. The result is null if they cancel. */
export function useCheckBackup(): StoppableTask<void, CheckedBackup | null> {
  const { documentPicker } = useServices();
  const storage = useBackupStorage();

  const check = useStoppableTask<void, CheckedBackup | null>(async (_input, reportProgress) => {
    const document = await documentPicker.pickDocument();
    if (!document) return null;
    try {
      const archive = await openBackup(document);
      return { document, archive, plan: await planRestore(storage, archive, reportProgress) };
    } catch (error) {
      document.release();
      throw error;
    }
  });

  const document = check.result?.document;
  useEffect(() => document?.release, [document]);
  return check;
}
