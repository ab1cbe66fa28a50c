import * as fc from "fast-check";
import { unzipSync } from "fflate";

import { getPatternFilePath } from "@/lib/storage/patternPaths";
import { gridArbitrary } from "@/test/arbitraries";
import {
  createSessionWithProgress,
  createStorage,
  exportBytes,
  ignoreProgress,
  readAllData,
  restoreBytes,
} from "@/test/backups";
import { createPattern } from "@/test/createPattern";
import { createTestServices } from "@/test/createTestServices";
import { stockArbitrary } from "@/test/stockArbitraries";

import { createBackup } from "./createBackup";
import type { BackupStorage } from "./patternBundle";

async function expectIdenticalRestore(storage: BackupStorage) {
  const newStorage = createStorage();
  await restoreBytes(newStorage, await exportBytes(storage));
  expect(await readAllData(newStorage)).toEqual(await readAllData(storage));
}

test("any patterns, photos, progress, stock and settings restore identically", async () => {
  const bundleArbitrary = fc.record({
    grid: gridArbitrary,
    name: fc.constantFrom("Fox", "小狐狸 🦊", '../"a"\\b'),
    sourceImage: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined }),
    placedCount: fc.option(fc.nat(40)),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(bundleArbitrary, { maxLength: 4 }),
      stockArbitrary,
      async (bundles, stock) => {
        const storage = createStorage();
        for (const { grid, name, sourceImage, placedCount } of bundles) {
          const pattern = await storage.patterns.put(createPattern({ ...grid, name }), sourceImage);
          if (placedCount !== null)
            await storage.buildSessions.put(createSessionWithProgress(pattern, placedCount));
        }
        await storage.stock.update(() => stock);
        await storage.stockSettings.update(() => ({ brand: "hama", bagSize: 500 }));
        await storage.buildSettings.update((settings) => ({ ...settings, brightness: 40 }));

        await expectIdenticalRestore(storage);
      },
    ),
    { numRuns: 25 },
  );
});

test("1,000 patterns restore identically", async () => {
  const storage = createStorage();
  for (let index = 0; index < 1000; index++) {
    const cells = new Uint16Array(25).fill(index % 291);
    await storage.patterns.put(createPattern({ name: `Pattern ${index}`, cells }));
  }

  await expectIdenticalRestore(storage);
});

test("a photo whose bytes contain ZIP signatures restores identically", async () => {
  const storage = createStorage();
  const photo = new TextEncoder().encode(
    "..PK\x03\x04..PK\x07\x08..PK\x01\x02..PK\x05\x06".repeat(5),
  );
  await storage.patterns.put(createPattern(), photo);

  await expectIdenticalRestore(storage);
});

test("the file is an ordinary ZIP archive", async () => {
  const storage = createStorage();
  const { id } = await storage.patterns.put(createPattern(), Uint8Array.of(1));

  expect(Object.keys(unzipSync(await exportBytes(storage)))).toEqual([
    `patterns/${id}/pattern.json`,
    `patterns/${id}/source.jpg`,
    "peglight-backup.json",
  ]);
});

test("the first chunk is ready before the second pattern is read", async () => {
  const storage = createStorage();
  await storage.patterns.put(createPattern());
  await storage.patterns.put(createPattern());
  const readPattern = jest.spyOn(storage.patterns, "read");

  await createBackup(storage, ignoreProgress).chunks[Symbol.asyncIterator]().next();

  expect(readPattern).toHaveBeenCalledTimes(1);
});

test("damaged data is left out and reported, and the rest is backed up", async () => {
  const services = createTestServices();
  const storage = createStorage(services);
  await storage.patterns.put(createPattern());
  await services.fileStore.writeFile(getPatternFilePath(createPattern().id), "{");
  await services.keyValueStore.setItem("stock", "{");

  const { chunks, report } = createBackup(storage, ignoreProgress);
  await Array.fromAsync(chunks);

  expect(report).toEqual({ patternCount: 1, omittedPatternCount: 1, isStockOmitted: true });
});
