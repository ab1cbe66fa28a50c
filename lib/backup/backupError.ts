import { MAX_BACKUP_BYTES, MAX_BACKUP_PATTERN_COUNT } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";

const LIMITS = `${MAX_BACKUP_BYTES / 1e9} GB and ${formatNumber(MAX_BACKUP_PATTERN_COUNT)} patterns`;

export const BACKUP_ERROR_MESSAGES = {
  foreign: "This isn't a Peglight backup. Look for a ZIP file named “Peglight backup” and a date.",
  truncated: "This file is incomplete: its end is missing. Download or copy it again.",
  corrupt: "This backup is damaged. Download it again, or choose another one.",
  encrypted: "This ZIP file has a password. Choose the backup as Peglight saved it.",
  oversized: `This backup is too large. One file holds up to ${LIMITS}.`,
  newer_version:
    "This backup was made by a newer version of Peglight. Update the app to restore it.",
};

export class BackupError extends Error {
  constructor(
    readonly reason: keyof typeof BACKUP_ERROR_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(`backup cannot be used: ${reason}`, options);
  }
}
