import { strFromU8 } from "fflate";

import { MAX_BACKUP_BYTES, MAX_BACKUP_PATTERN_COUNT } from "@/constants/limits";
import { parseBuildSession } from "@/lib/storage/buildSessionFile";
import { parsePattern } from "@/lib/storage/patternFile";
import { parseVersionedJson, StoredDataError } from "@/lib/storage/versionedJson";

import { BackupError } from "./backupError";
import {
  getEntryPaths,
  MANIFEST_FORMAT,
  MANIFEST_PATH,
  MAX_IMAGE_ENTRY_BYTES,
  MAX_JSON_ENTRY_BYTES,
  type Manifest,
} from "./backupFormat";
import type { PatternBundle } from "./patternBundle";
import { openZip, type ByteSource } from "./zipReader";

export type BackupArchive = {
  manifest: Manifest;
  /** Rejects with `BackupError` unless each of the pattern's entries is valid. */
  readBundle(id: string): Promise<PatternBundle>;
};

/** Reads the manifest. Rejects with `BackupError` if `source` is not a backup that this release reads. */
export async function openBackup(source: ByteSource): Promise<BackupArchive> {
  if (source.size > MAX_BACKUP_BYTES) throw new BackupError("oversized");
  const zip = await openZip(source);

  // A backup that was unpacked and compressed again has one more directory level.
  const manifestPath = zip.paths.find((path) => path.split("/").at(-1) === MANIFEST_PATH);
  if (manifestPath === undefined) throw new BackupError("foreign");
  const root = manifestPath.slice(0, -MANIFEST_PATH.length);

  async function readJsonEntry<Data>(path: string, parse: (text: string) => Data): Promise<Data> {
    const text = strFromU8(await zip.readEntry(root + path, MAX_JSON_ENTRY_BYTES));
    try {
      return parse(text);
    } catch (cause) {
      throw new BackupError(cause instanceof StoredDataError ? cause.reason : "corrupt", { cause });
    }
  }

  const manifest = await readJsonEntry(MANIFEST_PATH, (text) =>
    parseVersionedJson(MANIFEST_FORMAT, text),
  );
  if (manifest.patternIds.length > MAX_BACKUP_PATTERN_COUNT) throw new BackupError("oversized");
  const buildSessionPatternIds = new Set(manifest.buildSessionPatternIds);

  async function readBundle(id: string): Promise<PatternBundle> {
    const paths = getEntryPaths(id);
    const pattern = await readJsonEntry(paths.pattern, parsePattern);
    const buildSession = buildSessionPatternIds.has(id)
      ? await readJsonEntry(paths.buildSession, parseBuildSession)
      : null;
    if (pattern.id !== id || (buildSession && buildSession.patternId !== id)) {
      throw new BackupError("corrupt");
    }
    const sourceImage =
      pattern.sourceImagePath === undefined
        ? null
        : await zip.readEntry(root + paths.sourceImage, MAX_IMAGE_ENTRY_BYTES);
    return { pattern, sourceImage, buildSession };
  }

  return { manifest, readBundle };
}
