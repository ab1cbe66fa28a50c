import { createBackup } from "@/lib/backup/createBackup";
import { openBackup } from "@/lib/backup/openBackup";
import { readStoredBundle, type BackupStorage } from "@/lib/backup/patternBundle";
import { planRestore } from "@/lib/backup/planRestore";
import {
  DEFAULT_RESTORE_OPTIONS,
  restoreBackup,
  type RestoreOptions,
} from "@/lib/backup/restoreBackup";
import type { ByteSource } from "@/lib/backup/zipReader";
import type { BuildSession } from "@/lib/build/buildSession";
import { appendStep, type PlacedBeads } from "@/lib/build/placements";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Services } from "@/lib/services/types";
import { createRepositories } from "@/lib/storage/createRepositories";

import { createTestServices } from "./createTestServices";

export function ignoreProgress() {}

export function createStorage(services: Services = createTestServices()): BackupStorage {
  return { ...services, ...createRepositories(services) };
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export async function exportBytes(storage: BackupStorage): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of createBackup(storage, ignoreProgress).chunks) chunks.push(chunk);
  return Buffer.concat(chunks);
}

/** Checks and then restores, as the Backup screen does. Resolves with the plan. */
export async function restoreBytes(
  storage: BackupStorage,
  bytes: Uint8Array,
  options: Partial<RestoreOptions> = {},
) {
  const archive = await openBackup(createByteSource(bytes));
  const plan = await planRestore(storage, archive, ignoreProgress);
  await restoreBackup(storage, archive, { ...DEFAULT_RESTORE_OPTIONS, ...options }, ignoreProgress);
  return plan;
}

/** Everything that a backup covers, with the patterns in order of name. */
export async function readAllData(storage: BackupStorage) {
  const { summaries } = await storage.patterns.list();
  const bundles = [];
  for (const { id } of summaries)
    bundles.push(await readStoredBundle(storage, (await storage.patterns.read(id))!));
  const getSortKey = (pattern: Pattern) => `${pattern.name}\0${pattern.id}`;
  return {
    bundles: bundles.sort((first, second) =>
      getSortKey(first.pattern) < getSortKey(second.pattern) ? -1 : 1,
    ),
    stock: await storage.stock.read(),
    stockSettings: await storage.stockSettings.read(),
    buildSettings: await storage.buildSettings.read(),
  };
}

/** A session with the pattern's first `placedCount` beads placed. */
export function createSessionWithProgress(
  pattern: Pattern,
  placedCount: number,
  updatedAt = pattern.updatedAt,
): BuildSession {
  let placed: PlacedBeads = {
    placements: new Uint32Array(),
    placedFlags: new Uint8Array(pattern.cells.length),
  };
  for (const [cellIndex, colorIndex] of pattern.cells.entries()) {
    if (placed.placements.length === placedCount) break;
    if (colorIndex !== EMPTY_CELL)
      placed = appendStep(placed, Uint16Array.of(cellIndex), colorIndex);
  }
  return {
    id: crypto.randomUUID(),
    patternId: pattern.id,
    patternSize: { width: pattern.width, height: pattern.height },
    patternUpdatedAt: pattern.updatedAt,
    mode: "manual",
    state: "paused",
    stepSize: "bead",
    isMirrored: false,
    boardSize: null,
    sectionOffset: { column: 0, row: 0 },
    sectionIndex: 0,
    colorOrder: [PALETTE[0].code],
    currentColorIndex: 0,
    placements: placed.placements,
    updatedAt,
  };
}
