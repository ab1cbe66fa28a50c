/**
 * Each step is an atomic write that is decided from what is stored at that moment, and a version
 * is copied before it is replaced. So a restore that stops anywhere loses nothing, and running it
 * again finishes it without duplicates.
 */
import { DEFAULT_BUILD_SETTINGS } from "@/lib/build/buildSettings";
import { createCopyName } from "@/lib/pattern/createCopyName";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import { DEFAULT_STOCK_SETTINGS } from "@/lib/stock/stockSettings";
import { readUnlessCorrupt } from "@/lib/storage/versionedJson";

import {
  comparePatterns,
  invalidatesStoredSession,
  mergeSettings,
  mergeStock,
  shouldRestoreSession,
} from "./mergeRules";
import type { BackupArchive } from "./openBackup";
import {
  readStoredBundle,
  type BackupStorage,
  type PatternBundle,
  type ReportProgress,
} from "./patternBundle";

export type RestoreOptions = {
  /** Of a pattern in two versions, the older one is kept as a copy. */
  keepsBothVersions: boolean;
  /** Takes the backup's quantity even for a color changed on the phone since. */
  replacesNewerStock: boolean;
};

export const DEFAULT_RESTORE_OPTIONS: RestoreOptions = {
  keepsBothVersions: true,
  replacesNewerStock: false,
};

async function writeBundle(
  storage: BackupStorage,
  { pattern, sourceImage, buildSession }: PatternBundle,
  isPatternStored: boolean,
): Promise<void> {
  if (!isPatternStored) await storage.patterns.put(pattern, sourceImage ?? undefined);
  if (!buildSession) return;
  const storedSession = await readUnlessCorrupt(storage.buildSessions.read(pattern.id));
  if (shouldRestoreSession(storedSession, buildSession))
    await storage.buildSessions.put(buildSession);
}

/** A copy keeps its original's dates, by which an earlier run's copy is recognized in `summaries`. */
async function writeCopy(
  storage: BackupStorage,
  { pattern, sourceImage, buildSession }: PatternBundle,
  summaries: readonly PatternSummary[],
): Promise<void> {
  const name = createCopyName(pattern.name);
  const earlierCopy = summaries.find(
    (other) => other.name === name && other.updatedAt === pattern.updatedAt,
  );
  const id = earlierCopy?.id ?? storage.createId();
  const copy = {
    pattern: { ...pattern, id, name, sourceImagePath: undefined },
    sourceImage,
    buildSession: buildSession && { ...buildSession, id: storage.createId(), patternId: id },
  };
  await writeBundle(storage, copy, earlierCopy !== undefined);
}

/** Call `planRestore` first, so that an invalid backup is refused before anything is written. */
export async function restoreBackup(
  storage: BackupStorage,
  { manifest, readBundle }: BackupArchive,
  { keepsBothVersions, replacesNewerStock }: RestoreOptions,
  reportProgress: ReportProgress,
): Promise<void> {
  // First, so that it holds even if the restore stops. A restore never turns analytics on.
  if (manifest.hasAnalyticsOptOut) {
    await storage.analytics.updateOrRepair(() => ({ isEnabled: false, anonymousId: null }));
  }

  const { summaries } = await storage.patterns.list();
  for (const [index, id] of manifest.patternIds.entries()) {
    reportProgress(index, manifest.patternIds.length);
    const bundle = await readBundle(id);
    const storedPattern = await readUnlessCorrupt(storage.patterns.read(id));
    const status = comparePatterns(storedPattern, bundle.pattern);
    if (status === "newerOnPhone") {
      if (keepsBothVersions) await writeCopy(storage, bundle, summaries);
      continue;
    }
    if (status === "newerInBackup" && storedPattern && keepsBothVersions) {
      await writeCopy(storage, await readStoredBundle(storage, storedPattern), summaries);
    }
    if (invalidatesStoredSession(storedPattern, bundle.pattern))
      await storage.buildSessions.delete(id);
    await writeBundle(storage, bundle, status === "identical");
  }

  await storage.stock.updateOrRepair((stock) =>
    mergeStock(stock, manifest.stock, replacesNewerStock),
  );
  await storage.stockSettings.updateOrRepair((settings) =>
    mergeSettings(settings, manifest.stockSettings, DEFAULT_STOCK_SETTINGS),
  );
  await storage.buildSettings.updateOrRepair((settings) =>
    mergeSettings(settings, manifest.buildSettings, DEFAULT_BUILD_SETTINGS),
  );
}
