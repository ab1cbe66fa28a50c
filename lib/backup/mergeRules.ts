import type { BuildSession } from "@/lib/build/buildSession";
import { haveSameLayout } from "@/lib/editor/layoutChange";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Stock } from "@/lib/stock/stock";

export type PatternStatus = "missing" | "identical" | "newerInBackup" | "newerOnPhone";

export function comparePatterns(stored: Pattern | null, backedUp: Pattern): PatternStatus {
  if (!stored) return "missing";
  if (stored.updatedAt === backedUp.updatedAt) return "identical";
  return stored.updatedAt < backedUp.updatedAt ? "newerInBackup" : "newerOnPhone";
}

/** Progress is kept by cell index, so a mirrored, rotated or resized version cannot inherit it. */
export function invalidatesStoredSession(stored: Pattern | null, backedUp: Pattern): boolean {
  if (!stored || comparePatterns(stored, backedUp) !== "newerInBackup") return false;
  return !haveSameLayout(stored, backedUp);
}

/** A session without placed beads is only a visit to Build, and never outranks one with some. */
export function shouldRestoreSession(stored: BuildSession | null, backedUp: BuildSession): boolean {
  if (!stored) return true;
  const hasBackedUpProgress = backedUp.placements.length > 0;
  if (stored.placements.length > 0 !== hasBackedUpProgress) return hasBackedUpProgress;
  return stored.updatedAt < backedUp.updatedAt;
}

/** The codes whose quantities differ, by the side that changed them last. */
export function compareStock(
  stored: Stock,
  backedUp: Stock,
): { newerInBackup: string[]; newerOnPhone: string[] } {
  const differingCodes = Object.keys(backedUp.items).filter(
    (code) => backedUp.items[code].quantity !== (stored.items[code]?.quantity ?? 0),
  );
  const isNewerOnPhone = (code: string): boolean =>
    (stored.items[code]?.updatedAt ?? "") >= backedUp.items[code].updatedAt;
  return {
    newerInBackup: differingCodes.filter((code) => !isNewerOnPhone(code)),
    newerOnPhone: differingCodes.filter(isNewerOnPhone),
  };
}

/** Each color takes its later quantity, or the backup's if `replacesNewerStock`. */
export function mergeStock(stored: Stock, backedUp: Stock, replacesNewerStock: boolean): Stock {
  const items = { ...stored.items };
  for (const [code, item] of Object.entries(backedUp.items)) {
    if (replacesNewerStock || (items[code]?.updatedAt ?? "") < item.updatedAt) items[code] = item;
  }
  const subtractedAt = { ...stored.subtractedAt };
  for (const [patternId, time] of Object.entries(backedUp.subtractedAt)) {
    if ((subtractedAt[patternId] ?? "") < time) subtractedAt[patternId] = time;
  }
  return { items, subtractedAt };
}

/** Settings have no dates, so the backup fills in only those that still have their default. */
export function mergeSettings<Settings extends object>(
  stored: Settings,
  backedUp: Settings,
  defaults: Settings,
): Settings {
  const merged = { ...stored };
  for (const key in defaults) {
    if (stored[key] === defaults[key]) merged[key] = backedUp[key];
  }
  return merged;
}
