import { DEFAULT_BUILD_SETTINGS } from "@/lib/build/buildSettings";
import { DEFAULT_STOCK_SETTINGS } from "@/lib/stock/stockSettings";
import type { RecordStore } from "@/lib/storage/recordStore";
import { readUnlessCorrupt } from "@/lib/storage/versionedJson";

import {
  comparePatterns,
  compareStock,
  invalidatesStoredSession,
  mergeSettings,
  shouldRestoreSession,
  type PatternStatus,
} from "./mergeRules";
import type { BackupArchive } from "./openBackup";
import type { BackupStorage, ReportProgress } from "./patternBundle";

export type RestorePlan = {
  patternNames: Record<PatternStatus, string[]>;
  /** Patterns whose placed beads will come from the backup. */
  buildProgressCount: number;
  stockCodes: ReturnType<typeof compareStock>;
  changesSettings: boolean;
  disablesAnalytics: boolean;
};

async function willChangeSettings<Settings extends object>(
  store: RecordStore<Settings>,
  backedUp: Settings,
  defaults: Settings,
): Promise<boolean> {
  const stored = await store.readOrDefault();
  return JSON.stringify(mergeSettings(stored, backedUp, defaults)) !== JSON.stringify(stored);
}

/** Validates every entry of the backup and compares it with the phone's data. Writes nothing. */
export async function planRestore(
  storage: BackupStorage,
  { manifest, readBundle }: BackupArchive,
  reportProgress: ReportProgress,
): Promise<RestorePlan> {
  const patternNames: RestorePlan["patternNames"] = {
    missing: [],
    identical: [],
    newerInBackup: [],
    newerOnPhone: [],
  };
  let buildProgressCount = 0;

  for (const [index, id] of manifest.patternIds.entries()) {
    reportProgress(index, manifest.patternIds.length);
    const { pattern, buildSession } = await readBundle(id);
    const storedPattern = await readUnlessCorrupt(storage.patterns.read(id));
    const status = comparePatterns(storedPattern, pattern);
    patternNames[status].push(pattern.name);
    if (status === "newerOnPhone" || !buildSession?.placements.length) continue;
    const storedSession = invalidatesStoredSession(storedPattern, pattern)
      ? null
      : await readUnlessCorrupt(storage.buildSessions.read(id));
    if (shouldRestoreSession(storedSession, buildSession)) buildProgressCount++;
  }

  const stock = await storage.stock.readOrDefault();
  const analytics = await storage.analytics.readOrDefault();
  return {
    patternNames,
    buildProgressCount,
    stockCodes: compareStock(stock, manifest.stock),
    changesSettings:
      (await willChangeSettings(
        storage.stockSettings,
        manifest.stockSettings,
        DEFAULT_STOCK_SETTINGS,
      )) ||
      (await willChangeSettings(
        storage.buildSettings,
        manifest.buildSettings,
        DEFAULT_BUILD_SETTINGS,
      )),
    disablesAnalytics: manifest.hasAnalyticsOptOut && analytics.isEnabled,
  };
}

/** Whether the backup holds anything that the phone lacks or has in another version. */
export function hasDifferences({ patternNames, stockCodes, ...plan }: RestorePlan): boolean {
  const { missing, newerInBackup, newerOnPhone } = patternNames;
  return (
    [missing, newerInBackup, newerOnPhone, ...Object.values(stockCodes)].some(
      (list) => list.length > 0,
    ) ||
    plan.buildProgressCount > 0 ||
    plan.changesSettings ||
    plan.disablesAnalytics
  );
}
