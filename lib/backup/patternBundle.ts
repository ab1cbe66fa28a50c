import type { BuildSession } from "@/lib/build/buildSession";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Services } from "@/lib/services/types";
import { readAtomicBytes } from "@/lib/storage/atomicFile";
import type { Repositories } from "@/lib/storage/createRepositories";
import { StoredDataError } from "@/lib/storage/versionedJson";

export type BackupStorage = Pick<Services, "fileStore" | "createId"> &
  Pick<Repositories, "patterns" | "buildSessions" | "stock" | "stockSettings" | "buildSettings">;

/** Called before each pattern. An error thrown from it stops the work. */
export type ReportProgress = (doneCount: number, totalCount: number) => void;

/** A pattern with everything that belongs to it. */
export type PatternBundle = {
  pattern: Pattern;
  sourceImage: Uint8Array | null;
  buildSession: BuildSession | null;
};

/** Resolves with null if the stored data is corrupt. Any other failure is passed on. */
export async function readUnlessCorrupt<Data>(reading: Promise<Data>): Promise<Data | null> {
  try {
    return await reading;
  } catch (error) {
    if (error instanceof StoredDataError && error.reason === "corrupt") return null;
    throw error;
  }
}

export async function readStoredBundle(
  storage: BackupStorage,
  pattern: Pattern,
): Promise<PatternBundle> {
  const { id, sourceImagePath } = pattern;
  return {
    pattern,
    sourceImage: sourceImagePath ? await readAtomicBytes(storage.fileStore, sourceImagePath) : null,
    buildSession: await readUnlessCorrupt(storage.buildSessions.read(id)),
  };
}
