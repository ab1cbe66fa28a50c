import * as fc from "fast-check";

import { createMapFileStore } from "@/dev/services/createMapFileStore";
import { createReviewState } from "@/lib/review/reviewState";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";
import { createMatches, createScan, createScanDraft } from "@/test/createScanDraft";
import { parseLetterGrid } from "@/test/letterGrid";

import { parseScan, serializeScan } from "./scanDraftFile";
import { createScanDraftRepository } from "./scanDraftRepository";

const REVIEW_PATH = "scan-draft/review/review.json";

function setUp() {
  const files = new Map<string, Uint8Array>();
  const fileStore = createMapFileStore(files);
  const restart = (store = fileStore) => createScanDraftRepository({ fileStore: store });
  return { files, fileStore, restart };
}

test("a draft reads back with both methods and its edits after a restart", async () => {
  const { restart } = setUp();
  const scan = createScan();
  const label = createMatches(parseLetterGrid(Array(5).fill("dd.ee")));
  const draft = createScanDraft({
    scan: { ...scan, method: "label", matches: { ...scan.matches, label } },
    edits: [
      { type: "cell", cellIndex: 3, value: 7 },
      { type: "color", previousValue: 0, value: 0xffff },
      { type: "method", method: "color" },
    ],
  });

  await restart().write(draft);

  expect(await restart().read()).toEqual(draft);
});

test("storing keeps exactly the same cells outlined", async () => {
  const confidence = fc.oneof(
    fc.float({ min: 0, max: 1, noNaN: true }),
    fc.constantFrom(0.599, 0.6, 0.601),
  );
  await fc.assert(
    fc.property(fc.array(confidence, { minLength: 25, maxLength: 25 }), (values) => {
      const scan = createScan();
      scan.matches.color.confidences = Float32Array.from(values);
      const stored = parseScan(serializeScan(scan));
      expect(createReviewState({ ...scan, ...stored }, "color").outlinedCells).toEqual(
        createReviewState(scan, "color").outlinedCells,
      );
    }),
  );
});

test("a kill at any step of a replacement leaves the old or the new draft", async () => {
  const [oldDraft, newDraft] = [createScanDraft(), createScanDraft({ name: "New" })];
  for (let stepCount = 0; stepCount < 14; stepCount++) {
    const { fileStore, restart } = setUp();
    await restart().write(oldDraft);

    const interrupted = restart(createInterruptedFileStore(fileStore, stepCount));
    await Promise.allSettled([interrupted.write(newDraft)]);

    expect([oldDraft, newDraft]).toContainEqual(await restart().read());
  }
});

test("the next edit stores a scan whose first write failed", async () => {
  const { fileStore, restart } = setUp();
  const writeFile = jest.fn(fileStore.writeFile).mockRejectedValueOnce(new Error("disk full"));
  const repository = restart({ ...fileStore, writeFile });
  const draft = createScanDraft();
  await expect(repository.write(draft)).rejects.toThrow("disk full");

  await repository.write({ ...draft, name: "Renamed" });

  expect(await restart().read()).toEqual({ ...draft, name: "Renamed" });
});

test("a new draft deletes the files of the previous scan", async () => {
  const { fileStore, restart } = setUp();
  const draft = createScanDraft();
  await restart().write(createScanDraft());

  await restart().write(draft);

  expect(await fileStore.listDirectory("scan-draft/scans")).toEqual([draft.scan.id]);
});

test("deleting leaves no file", async () => {
  const { files, restart } = setUp();
  const repository = restart();
  await repository.write(createScanDraft());

  await repository.delete();

  expect(files.size).toBe(0);
});

test("a corrupt draft is reported and kept", async () => {
  const { fileStore, restart } = setUp();
  await fileStore.writeFile(REVIEW_PATH, "{");

  await expect(restart().read()).rejects.toMatchObject({ reason: "corrupt" });
  expect(await fileStore.hasFile(REVIEW_PATH)).toBe(true);
});
