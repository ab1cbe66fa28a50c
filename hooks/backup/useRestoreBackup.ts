import { useQueryClient } from "@tanstack/react-query";

import { buildQueryKeys } from "@/hooks/build/buildQueryKeys";
import { ANALYTICS_QUERY_KEY } from "@/hooks/community/useAnalytics";
import { patternQueryKeys } from "@/hooks/patterns/patternQueryKeys";
import { stockQueryKeys } from "@/hooks/stock/stockQueryKeys";
import type { BackupArchive } from "@/lib/backup/openBackup";
import { restoreBackup, type RestoreOptions } from "@/lib/backup/restoreBackup";

import { useBackupStorage } from "./useBackupStorage";
import { useStoppableTask, type StoppableTask } from "./useStoppableTask";

const RESTORED_QUERY_KEYS = [
  patternQueryKeys.all,
  buildQueryKeys.all,
  buildQueryKeys.settings,
  stockQueryKeys.stock,
  stockQueryKeys.settings,
  ANALYTICS_QUERY_KEY,
];

export function useRestoreBackup(
  archive: BackupArchive,
): StoppableTask<RestoreOptions, "restored"> {
  const storage = useBackupStorage();
  const queryClient = useQueryClient();
  return useStoppableTask(async (options, reportProgress) => {
    try {
      await restoreBackup(storage, archive, options, reportProgress);
      return "restored" as const;
    } finally {
      // Stale data is dropped, or the editor could open a cached pattern and save over the new one.
      for (const queryKey of RESTORED_QUERY_KEYS) void queryClient.resetQueries({ queryKey });
    }
  });
}
