import { applyLayoutChange } from "@/lib/editor/layoutChange";
import type { Pattern } from "@/lib/pattern/pattern";
import type { Services } from "@/lib/services/types";
import type { AnalyticsSettings } from "@/lib/storage/analyticsRecord";
import { getPatternFilePath } from "@/lib/storage/patternPaths";
import {
  createSessionWithProgress,
  createStorage,
  exportBytes,
  readAllData,
  restoreBytes,
} from "@/test/backups";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";
import { createPattern } from "@/test/createPattern";
import { createStock, getQuantities } from "@/test/createStock";
import { createTestServices } from "@/test/createTestServices";

import type { BackupStorage } from "./patternBundle";
import { hasDifferences } from "./planRestore";

const EARLIER = "2027-01-01T00:00:00.000Z";
const LATER = "2027-01-02T00:00:00.000Z";

const olderFox = createPattern({
  name: "Fox",
  cells: new Uint16Array(25).fill(1),
  updatedAt: EARLIER,
});
const newerFox = { ...olderFox, cells: new Uint16Array(25).fill(2), updatedAt: LATER };

async function createStorageWith(patterns: Pattern[], services?: Services) {
  const storage = createStorage(services);
  for (const pattern of patterns) await storage.patterns.put(pattern);
  return storage;
}

/** Each pattern's name, first cell and number of placed beads. */
async function describePatterns(storage: BackupStorage) {
  const { bundles } = await readAllData(storage);
  return bundles.map(({ pattern, buildSession }) => [
    pattern.name,
    pattern.cells[0],
    buildSession?.placements.length ?? 0,
  ]);
}

describe.each([
  ["newerOnPhone", newerFox, olderFox],
  ["newerInBackup", olderFox, newerFox],
] as const)("a pattern that is %s", (status, storedFox, backedUpFox) => {
  async function restoreFox(options = {}) {
    const storage = await createStorageWith([storedFox]);
    const plan = await restoreBytes(
      storage,
      await exportBytes(await createStorageWith([backedUpFox])),
      options,
    );
    return { storage, plan };
  }

  test("is named in the plan", async () => {
    expect((await restoreFox()).plan.patternNames[status]).toEqual(["Fox"]);
  });

  test("keeps the newer version, and the older one as a copy", async () => {
    expect(await describePatterns((await restoreFox()).storage)).toEqual([
      ["Fox", 2, 0],
      ["Fox copy", 1, 0],
    ]);
  });

  test("keeps only the newer version if asked", async () => {
    const { storage } = await restoreFox({ keepsBothVersions: false });

    expect(await describePatterns(storage)).toEqual([["Fox", 2, 0]]);
  });
});

test("progress stays with the copy when the backup's newer version is mirrored", async () => {
  const mirroredGrid = applyLayoutChange(olderFox, { type: "mirrorLeftRight" });
  const source = createStorage();
  await source.patterns.put({ ...olderFox, ...mirroredGrid, updatedAt: LATER });
  const storage = createStorage();
  await storage.patterns.put(olderFox);
  await storage.buildSessions.put(createSessionWithProgress(olderFox, 3));

  await restoreBytes(storage, await exportBytes(source));

  const { bundles } = await readAllData(storage);
  expect(
    bundles.map(({ pattern, buildSession }) => [pattern.name, buildSession?.placements.length]),
  ).toEqual([
    ["Fox", undefined],
    ["Fox copy", 3],
  ]);
});

test("a backup of this phone has nothing to restore", async () => {
  const storage = await createStorageWith([olderFox]);
  await storage.buildSessions.put(createSessionWithProgress(olderFox, 3));
  await storage.stock.update(() => createStock({ A1: 5 }));

  expect(hasDifferences(await restoreBytes(storage, await exportBytes(storage)))).toBe(false);
});

test.each([
  ["later progress on the phone stays", 9, LATER, 9],
  ["earlier progress on the phone is replaced", 1, "2026-01-01T00:00:00.000Z", 5],
  ["a later visit to Build without progress is replaced", 0, LATER, 5],
])("%s", async (_description, storedCount, storedTime, expectedCount) => {
  const oldStorage = await createStorageWith([olderFox]);
  await oldStorage.buildSessions.put(createSessionWithProgress(olderFox, 5, EARLIER));
  const storage = await createStorageWith([olderFox]);
  await storage.buildSessions.put(createSessionWithProgress(olderFox, storedCount, storedTime));

  await restoreBytes(storage, await exportBytes(oldStorage));

  expect(await describePatterns(storage)).toEqual([["Fox", 1, expectedCount]]);
});

test.each([
  [false, { A1: 7, B5: 200, H7: 9 }],
  [true, { A1: 100, B5: 200, H7: 9 }],
])(
  "with replacesNewerStock %s, the stock merges color by color",
  async (replacesNewerStock, expected) => {
    const [oldStorage, storage] = [createStorage(), createStorage()];
    await oldStorage.stock.update(() => createStock({ A1: 100, B5: 200 }, EARLIER));
    await storage.stock.update(() => createStock({ A1: 7, H7: 9 }, LATER));

    const plan = await restoreBytes(storage, await exportBytes(oldStorage), { replacesNewerStock });

    expect(plan.stockCodes).toEqual({ newerInBackup: ["B5"], newerOnPhone: ["A1"] });
    expect(getQuantities(await storage.stock.read())).toEqual(expected);
  },
);

test("a setting that was changed on the phone stays", async () => {
  const [oldStorage, storage] = [createStorage(), createStorage()];
  await oldStorage.stockSettings.update(() => ({ brand: "hama", bagSize: 500 }));
  await storage.stockSettings.update((settings) => ({ ...settings, brand: "perler" }));

  await restoreBytes(storage, await exportBytes(oldStorage));

  expect(await storage.stockSettings.read()).toEqual({ brand: "perler", bagSize: 500 });
});

describe("the analytics setting", () => {
  const OPTED_OUT = { isEnabled: false, anonymousId: null };

  async function createStorageWithAnalytics(settings: AnalyticsSettings) {
    const storage = createStorage();
    await storage.analytics.update(() => settings);
    return storage;
  }

  test("is turned off by a backup with an opt-out", async () => {
    const storage = createStorage();

    await restoreBytes(storage, await exportBytes(await createStorageWithAnalytics(OPTED_OUT)));

    expect(await storage.analytics.read()).toEqual(OPTED_OUT);
  });

  test("is never turned on", async () => {
    const storage = await createStorageWithAnalytics(OPTED_OUT);

    await restoreBytes(storage, await exportBytes(createStorage()));

    expect(await storage.analytics.read()).toEqual(OPTED_OUT);
  });

  test("does not carry the anonymous id to another phone", async () => {
    const settings = { isEnabled: true, anonymousId: crypto.randomUUID() };
    const storage = createStorage();

    await restoreBytes(storage, await exportBytes(await createStorageWithAnalytics(settings)));

    expect((await storage.analytics.read()).anonymousId).toBeNull();
  });
});

test("a damaged pattern and a damaged stock are repaired", async () => {
  const oldStorage = await createStorageWith([olderFox]);
  await oldStorage.stock.update(() => createStock({ A1: 100 }));
  const services = createTestServices();
  await services.fileStore.writeFile(getPatternFilePath(olderFox.id), "{");
  await services.keyValueStore.setItem("stock", "{");

  await restoreBytes(createStorage(services), await exportBytes(oldStorage));

  expect(await readAllData(createStorage(services))).toEqual(await readAllData(oldStorage));
});

test("a pattern saved by a newer release is never replaced", async () => {
  const storage = createStorage();
  await storage.fileStore.writeFile(
    getPatternFilePath(olderFox.id),
    '{"formatVersion":2,"data":{}}',
  );

  const restore = restoreBytes(storage, await exportBytes(await createStorageWith([olderFox])));

  await expect(restore).rejects.toMatchObject({ reason: "newer_version" });
});

test("after a kill at any step, restoring again gives the complete result without duplicates", async () => {
  const whale = createPattern({ name: "Whale", cells: new Uint16Array(25).fill(3) });
  const oldStorage = createStorage();
  await oldStorage.patterns.put(newerFox, Uint8Array.of(2, 2));
  await oldStorage.patterns.put(whale, Uint8Array.of(3, 3));
  await oldStorage.buildSessions.put(createSessionWithProgress(whale, 4));
  await oldStorage.buildSessions.put(createSessionWithProgress(newerFox, 7));
  const backup = await exportBytes(oldStorage);

  for (let stepCount = 0, isComplete = false; !isComplete; stepCount++) {
    const services = createTestServices();
    await createStorage(services).patterns.put(olderFox, Uint8Array.of(1, 1));
    await createStorage(services).buildSessions.put(createSessionWithProgress(olderFox, 6));
    const fileStore = createInterruptedFileStore(services.fileStore, stepCount);
    isComplete = await restoreBytes(createStorage({ ...services, fileStore }), backup).then(
      () => true,
      () => false,
    );

    const storage = createStorage(services);
    await restoreBytes(storage, backup);

    expect(await describePatterns(storage)).toEqual([
      ["Fox", 2, 7],
      ["Fox copy", 1, 6],
      ["Whale", 3, 4],
    ]);
    expect((await readAllData(storage)).bundles.map(({ sourceImage }) => sourceImage?.[1])).toEqual(
      [2, 1, 3],
    );
  }
});
