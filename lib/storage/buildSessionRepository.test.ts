import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { createBuildSession, exportBuildSession, restoreBuildState } from "@/lib/build/buildState";
import type { BuildEvent } from "@/lib/build/reduceBuild";
import { summarizePattern } from "@/lib/pattern/patternSummary";
import { applyEvents, BACK, createSolidGrid, NEXT } from "@/test/buildStates";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";
import { createPattern } from "@/test/createPattern";
import { createTestServices } from "@/test/createTestServices";

import { parseBuildSession, serializeBuildSession } from "./buildSessionFile";
import { createRepositories } from "./createRepositories";
import { getPatternDirectory, getPatternFilePath } from "./patternPaths";

/** A step is one row of 100 beads, so the third step starts a snapshot. */
const pattern = createPattern(createSolidGrid(100, 30));
const SNAPSHOT_DIRECTORY = `${getPatternDirectory(pattern.id)}/build-snapshots`;
const initialState = restoreBuildState(pattern, createBuildSession(pattern, randomUUID()));

function createSession(events: BuildEvent[]) {
  const state = applyEvents(initialState, { type: "startManual" }, ...events);
  return exportBuildSession(state, pattern.updatedAt);
}

function createSessionAtStep(stepCount: number) {
  return createSession(Array(stepCount).fill(NEXT));
}

async function createHarness(stepCount?: number) {
  const services = createTestServices();
  const repositories = createRepositories(services);
  await repositories.patterns.put(pattern);
  if (stepCount !== undefined) await repositories.buildSessions.put(createSessionAtStep(stepCount));
  const readAfterRestart = () => createRepositories(services).buildSessions.read(pattern.id);
  return { ...repositories, services, fileStore: services.fileStore, readAfterRestart };
}

test("a pattern has no session at first", async () => {
  const { readAfterRestart } = await createHarness();
  expect(await readAfterRestart()).toBeNull();
});

test("a session reads back whole after any steps", async () => {
  const toggleMirror = (isMirrored: boolean) => ({ type: "setMirrored", isMirrored }) as const;
  const eventArbitrary = fc.constantFrom<BuildEvent>(
    NEXT,
    NEXT,
    BACK,
    toggleMirror(true),
    toggleMirror(false),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 30, size: "max" }), async (events) => {
      const { buildSessions, readAfterRestart } = await createHarness();
      const writeStep = buildSessions.createStepWriter();
      for (let count = 0; count <= events.length; count++) {
        await writeStep(createSession(events.slice(0, count)));
      }
      expect(await readAfterRestart()).toEqual(createSession(events));
    }),
    { numRuns: 25 },
  );
});

test.each([1, 2, 3, 5])(
  "a kill while saving after step %i leaves that step or the next",
  async (stepCount) => {
    for (let operationCount = 0; operationCount <= 10; operationCount++) {
      const { services, readAfterRestart } = await createHarness();
      const fileStore = { ...services.fileStore };
      const writeStep = createRepositories({
        ...services,
        fileStore,
      }).buildSessions.createStepWriter();
      for (let count = 1; count <= stepCount; count++) await writeStep(createSessionAtStep(count));
      Object.assign(fileStore, createInterruptedFileStore(services.fileStore, operationCount));

      await writeStep(createSessionAtStep(stepCount + 1)).catch(() => undefined);

      const expectedSessions = [stepCount, stepCount + 1].map(createSessionAtStep);
      expect(expectedSessions).toContainEqual(await readAfterRestart());
    }
  },
);

test("a step late in a session writes only a small file", async () => {
  const { fileStore, buildSessions } = await createHarness();
  const writeStep = buildSessions.createStepWriter();
  await writeStep(createSessionAtStep(28));
  const writeFile = jest.spyOn(fileStore, "writeFile");
  await writeStep(createSessionAtStep(29));
  expect(writeFile).toHaveBeenCalledTimes(1);
  expect(writeFile.mock.calls[0][1].length).toBeLessThan(2000);
});

test("only the latest snapshot is kept", async () => {
  const { fileStore, buildSessions } = await createHarness(3);
  await buildSessions.put(createSessionAtStep(9));
  expect(await fileStore.listDirectory(SNAPSHOT_DIRECTORY)).toHaveLength(1);
});

test("a truncated snapshot is reported as corrupt", async () => {
  const { fileStore, readAfterRestart } = await createHarness(3);
  const [name] = await fileStore.listDirectory(SNAPSHOT_DIRECTORY);
  await fileStore.writeFile(`${SNAPSHOT_DIRECTORY}/${name}`, new Uint8Array(8));
  await expect(readAfterRestart()).rejects.toMatchObject({ reason: "corrupt" });
});

test("a missing snapshot is reported as corrupt, which a backup leaves out", async () => {
  const { fileStore, readAfterRestart } = await createHarness(3);
  await fileStore.deleteDirectory(SNAPSHOT_DIRECTORY);
  await expect(readAfterRestart()).rejects.toMatchObject({ reason: "corrupt" });
});

test("a session is deleted with its pattern", async () => {
  const { patterns, readAfterRestart } = await createHarness(3);
  await patterns.delete(pattern.id);
  expect(await readAfterRestart()).toBeNull();
});

test("a running session is stored whole after its files were deleted", async () => {
  const { buildSessions, readAfterRestart } = await createHarness();
  const writeStep = buildSessions.createStepWriter();
  await writeStep(createSessionAtStep(3));
  await buildSessions.delete(pattern.id);
  await writeStep(createSessionAtStep(4));
  expect(await readAfterRestart()).toEqual(createSessionAtStep(4));
});

test.each([
  [0, false],
  [1, true],
  [3, true],
])("hasPlacements after %i steps is %s", async (stepCount, expected) => {
  const { buildSessions } = await createHarness(stepCount);
  expect(await buildSessions.hasPlacements(pattern.id)).toBe(expected);
});

describe("readProgress", () => {
  const recoloredCells = pattern.cells.slice().fill(1, 0, 40);

  test("does not read the pattern file", async () => {
    const { fileStore, buildSessions } = await createHarness(3);
    await fileStore.deleteFile(getPatternFilePath(pattern.id));
    const progress = await buildSessions.readProgress(summarizePattern(pattern));
    expect(progress).toEqual({ placedCount: 300, totalCount: 3000 });
  });

  test("leaves out the cells that an edit changed", async () => {
    const { patterns, buildSessions } = await createHarness(3);
    const summary = summarizePattern(await patterns.update(pattern.id, { cells: recoloredCells }));
    expect(await buildSessions.readProgress(summary)).toMatchObject({ placedCount: 260 });
  });

  test("reads an edited pattern only once", async () => {
    const { fileStore, patterns, buildSessions } = await createHarness(3);
    const summary = summarizePattern(await patterns.update(pattern.id, { cells: recoloredCells }));
    await buildSessions.readProgress(summary);
    await fileStore.deleteFile(getPatternFilePath(pattern.id));
    expect(await buildSessions.readProgress(summary)).toMatchObject({ placedCount: 260 });
  });

  test("counts the cells again once the edit is undone", async () => {
    const { patterns, buildSessions } = await createHarness(3);
    const edited = await patterns.update(pattern.id, { cells: recoloredCells });
    await buildSessions.readProgress(summarizePattern(edited));
    const summary = summarizePattern(await patterns.update(pattern.id, { cells: pattern.cells }));
    expect(await buildSessions.readProgress(summary)).toMatchObject({ placedCount: 300 });
  });
});

describe("the backup format", () => {
  const session = createSessionAtStep(3);

  test("holds a whole session", () => {
    expect(parseBuildSession(serializeBuildSession(session))).toEqual(session);
  });

  test.each([
    ["a cell outside the pattern", [3000]],
    ["a cell that is placed twice", [5, 5]],
    ["a color outside the palette", [291 << 16]],
  ])("refuses %s", (_name, values) => {
    const text = serializeBuildSession({ ...session, placements: Uint32Array.from(values) });
    expect(() => parseBuildSession(text)).toThrow("corrupt");
  });
});
