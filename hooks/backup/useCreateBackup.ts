import { format } from "date-fns";

import { useServices } from "@/context/ServicesProvider";
import { createBackup, type BackupReport } from "@/lib/backup/createBackup";
import { createFileName } from "@/lib/export/createFileName";

import { useBackupStorage } from "./useBackupStorage";
import { useStoppableTask, type StoppableTask } from "./useStoppableTask";

/** Writes a backup file and opens the share sheet with it. */
export function useCreateBackup(): StoppableTask<void, BackupReport> {
  const { shareSheet } = useServices();
  const storage = useBackupStorage();
  return useStoppableTask(async (_input, reportProgress) => {
    const { chunks, report } = createBackup(storage, reportProgress);
    await shareSheet.shareFile({
      fileName: createFileName(`Peglight backup ${format(Date.now(), "yyyy-MM-dd")}`, "zip"),
      mimeType: "application/zip",
      chunks,
    });
    return report;
  });
}
