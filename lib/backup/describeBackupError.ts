import { StoredDataError } from "@/lib/storage/versionedJson";

import { BACKUP_ERROR_MESSAGES, BackupError } from "./backupError";

export function describeBackupError(error: Error, fallbackMessage: string): string {
  if (error instanceof BackupError) return BACKUP_ERROR_MESSAGES[error.reason];
  if (error instanceof StoredDataError && error.reason === "newer_version") {
    return "This phone has data from a newer version of Peglight. Update the app first.";
  }
  return fallbackMessage;
}
