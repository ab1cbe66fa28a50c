import { useRepositories, useServices } from "@/context/ServicesProvider";
import type { BackupStorage } from "@/lib/backup/patternBundle";

export function useBackupStorage(): BackupStorage {
  const { fileStore, createId } = useServices();
  return { fileStore, createId, ...useRepositories() };
}
