import * as fc from "fast-check";

import { gridArbitrary } from "@/test/arbitraries";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";
import { createPattern } from "@/test/createPattern";
import { createTestServices } from "@/test/createTestServices";

import { getPatternFilePath } from "./patternPaths";
import { createPatternRepository } from "./patternRepository";

async function setUp() {
  const services = createTestServices();
  const repository = createPatternRepository(services);
  const pattern = await repository.put(createPattern({ name: "Old" }), Uint8Array.of(1, 2));
  await repository.list();
  const restart = (fileStore = services.fileStore) =>
    createPatternRepository({ ...services, fileStore });
  return { fileStore: services.fileStore, repository, pattern, restart };
}

const stepCountsArbitrary = fc.array(fc.nat(12), { minLength: 1, maxLength: 4 });

test("any grid reads back unchanged after a restart", async () => {
  const { repository, restart } = await setUp();
  await fc.assert(
    fc.asyncProperty(gridArbitrary, async (grid) => {
      const created = await repository.create({ ...grid, name: "Any", source: "canvas" });
      expect(await restart().read(created.id)).toEqual(created);
    }),
  );
});

test("kills during successive saves leave the previous or the new pattern", async () => {
  await fc.assert(
    fc.asyncProperty(stepCountsArbitrary, async (stepCounts) => {
      const { fileStore, pattern, restart } = await setUp();
      let previousName = pattern.name;
      for (const [index, stepCount] of stepCounts.entries()) {
        const name = `New ${index}`;
        const interrupted = restart(createInterruptedFileStore(fileStore, stepCount));
        const [{ status }] = await Promise.allSettled([interrupted.update(pattern.id, { name })]);
        const stored = await restart().read(pattern.id);
        expect(status === "fulfilled" ? [name] : [previousName, name]).toContain(stored!.name);
        previousName = stored!.name;
      }
    }),
  );
});

test("after a kill at any step the listing agrees with the pattern file", async () => {
  for (let stepCount = 0; stepCount < 20; stepCount++) {
    const { fileStore, pattern, restart } = await setUp();
    const interrupted = restart(createInterruptedFileStore(fileStore, stepCount));
    await Promise.allSettled([interrupted.update(pattern.id, { name: "New" }), interrupted.list()]);

    const { summaries } = await restart().list();
    expect(summaries[0].name).toBe((await restart().read(pattern.id))!.name);
  }
});

test("a slow write never overwrites a newer one", async () => {
  const { fileStore, pattern, restart } = await setUp();
  const repository = restart({
    ...fileStore,
    async writeFile(path, content) {
      if (String(content).includes("Slow")) await new Promise((resolve) => setTimeout(resolve, 20));
      await fileStore.writeFile(path, content);
    },
  });

  await Promise.all([
    repository.update(pattern.id, { name: "Slow" }),
    repository.update(pattern.id, { name: "Newer" }),
  ]);

  expect((await repository.read(pattern.id))!.name).toBe("Newer");
});

test("listing reads no pattern file", async () => {
  const { fileStore, pattern, restart } = await setUp();
  const readText = jest.fn(fileStore.readText);

  await restart({ ...fileStore, readText }).list();

  expect(readText).not.toHaveBeenCalledWith(getPatternFilePath(pattern.id));
});

test("a corrupt index is rebuilt from the pattern files", async () => {
  const { fileStore, restart } = await setUp();
  await fileStore.writeFile("pattern-index/summaries.json", "{");

  expect((await restart().list()).summaries).toMatchObject([{ name: "Old" }]);
});

describe("a corrupt pattern file", () => {
  async function setUpCorruptFile() {
    const { fileStore, repository, pattern } = await setUp();
    await repository.put(createPattern({ name: "Intact" }));
    await fileStore.writeFile(getPatternFilePath(pattern.id), "{");
    await expect(repository.read(pattern.id)).rejects.toMatchObject({ reason: "corrupt" });
    return { fileStore, pattern, listing: await repository.list() };
  }

  test("is reported beside the other patterns", async () => {
    const { pattern, listing } = await setUpCorruptFile();
    expect(listing).toMatchObject({ summaries: [{ name: "Intact" }], unreadableIds: [pattern.id] });
  });

  test("is kept", async () => {
    const { fileStore, pattern } = await setUpCorruptFile();
    expect(await fileStore.readText(getPatternFilePath(pattern.id))).toBe("{");
  });
});

test("a full disk does not hide the list", async () => {
  const { fileStore, repository, restart } = await setUp();
  await repository.put(createPattern());

  const listing = await restart(createInterruptedFileStore(fileStore, 0)).list();

  expect(listing.summaries).toHaveLength(2);
});

test("deleting a pattern deletes its files", async () => {
  const { fileStore, repository, pattern } = await setUp();
  await repository.delete(pattern.id);
  expect(await fileStore.listDirectory("patterns")).toEqual([]);
});

test("an id that is not a UUID cannot delete another directory", async () => {
  const { repository } = await setUp();
  await expect(repository.delete("..")).rejects.toThrow("not a UUID");
});

test("an oversized grid is refused before anything is written", async () => {
  const { repository } = await setUp();
  await expect(repository.put(createPattern({ width: 201 }))).rejects.toThrow("5–200");
});

test("a kill partway through a deletion leaves no summary without a pattern", async () => {
  const { fileStore, pattern, restart } = await setUp();
  const deletePatternFileOnly = () => fileStore.deleteFile(getPatternFilePath(pattern.id));

  await restart({ ...fileStore, deleteDirectory: deletePatternFileOnly }).delete(pattern.id);

  expect(await restart().list()).toEqual({ summaries: [], unreadableIds: [] });
});

test("a pattern can be deleted on a full disk", async () => {
  const { fileStore, pattern, restart } = await setUp();
  const writeFile = () => Promise.reject(new Error("the disk is full"));

  await restart({ ...fileStore, writeFile }).delete(pattern.id);

  expect(await restart().read(pattern.id)).toBeNull();
});
