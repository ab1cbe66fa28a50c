import { MAX_BACKUP_BYTES, MAX_BACKUP_PATTERN_COUNT } from "@/constants/limits";
import { EMPTY_STOCK } from "@/lib/stock/stock";
import { serializeBuildSession } from "@/lib/storage/buildSessionFile";
import { serializePattern } from "@/lib/storage/patternFile";
import { readUnlessCorrupt, serializeVersionedJson } from "@/lib/storage/versionedJson";

import { BackupError } from "./backupError";
import { getEntryPaths, MANIFEST_FORMAT, MANIFEST_PATH } from "./backupFormat";
import {
  readStoredBundle,
  type BackupStorage,
  type PatternBundle,
  type ReportProgress,
} from "./patternBundle";
import { writeZip, type ZipEntry } from "./zipWriter";

/** Damaged data is left out, so that it cannot prevent a backup of the rest. */
export type BackupReport = {
  patternCount: number;
  omittedPatternCount: number;
  isStockOmitted: boolean;
};

export type Backup = {
  chunks: AsyncIterable<Uint8Array>;
  /** Complete once `chunks` has ended. */
  report: BackupReport;
};

function* listBundleEntries({
  pattern,
  sourceImage,
  buildSession,
}: PatternBundle): Generator<ZipEntry> {
  const paths = getEntryPaths(pattern.id);
  const sourceImagePath = sourceImage ? paths.sourceImage : undefined;
  yield { path: paths.pattern, content: serializePattern({ ...pattern, sourceImagePath }) };
  if (sourceImage) yield { path: paths.sourceImage, content: sourceImage };
  if (buildSession)
    yield { path: paths.buildSession, content: serializeBuildSession(buildSession) };
}

export function createBackup(storage: BackupStorage, reportProgress: ReportProgress): Backup {
  const report: BackupReport = { patternCount: 0, omittedPatternCount: 0, isStockOmitted: false };

  async function* listEntries(): AsyncGenerator<ZipEntry> {
    const { summaries, unreadableIds } = await storage.patterns.list();
    if (summaries.length > MAX_BACKUP_PATTERN_COUNT) throw new BackupError("oversized");

    const patternIds: string[] = [];
    const buildSessionPatternIds: string[] = [];
    for (const [index, { id }] of summaries.entries()) {
      reportProgress(index, summaries.length);
      const pattern = await readUnlessCorrupt(storage.patterns.read(id));
      if (!pattern) continue;
      const bundle = await readStoredBundle(storage, pattern);
      yield* listBundleEntries(bundle);
      patternIds.push(id);
      if (bundle.buildSession) buildSessionPatternIds.push(id);
    }

    const stock = await readUnlessCorrupt(storage.stock.read());
    report.patternCount = patternIds.length;
    report.omittedPatternCount = unreadableIds.length + summaries.length - patternIds.length;
    report.isStockOmitted = stock === null;
    const content = serializeVersionedJson(MANIFEST_FORMAT, {
      createdAt: new Date().toISOString(),
      patternIds,
      buildSessionPatternIds,
      stock: stock ?? EMPTY_STOCK,
      stockSettings: await storage.stockSettings.readOrDefault(),
      buildSettings: await storage.buildSettings.readOrDefault(),
      hasAnalyticsOptOut: !(await storage.analytics.readOrDefault()).isEnabled,
    });
    yield { path: MANIFEST_PATH, content };
  }

  async function* listChunks(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of writeZip(listEntries())) {
      byteCount += chunk.length;
      if (byteCount > MAX_BACKUP_BYTES) throw new BackupError("oversized");
      yield chunk;
    }
  }

  return { chunks: listChunks(), report };
}
