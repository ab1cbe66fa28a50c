import type { BuildSession } from "@/lib/build/buildSession";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Services } from "@/lib/services/types";
import { readAtomicBytes } from "@/lib/storage/atomicFile";
import type { Repositories } from "@/lib/storage/createRepositories";
import { readUnlessCorrupt } from "@/lib/storage/versionedJson";

export type BackupStorage = Pick<Services, "fileStore" | "createId"> &
  Pick<
    Repositories,
    "patterns" | "buildSessions" | "stock" | "stockSettings" | "buildSettings" | "analytics"
  >;

/** Called before each pattern. An error thrown from it stops the work. */
export type ReportProgress = (doneCount: number, totalCount: number) => void;

/** A pattern with everything that belongs to it. */
export type PatternBundle = {
  pattern: Pattern;
  sourceImage: Uint8Array | null;
  buildSession: BuildSession | null;
};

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
