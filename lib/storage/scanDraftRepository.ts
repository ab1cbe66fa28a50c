import type { Scan, ScanDraft } from "@/lib/review/scanDraft";
import type { Services } from "@/lib/services/types";

import { readAtomicText, writeAtomically } from "./atomicFile";
import { parseReview, parseScan, serializeReview, serializeScan } from "./scanDraftFile";
import { createSerialQueue } from "./serialQueue";

export type ScanDraftRepository = {
  /** Resolves with null if there is no draft, and rejects if it cannot be read. */
  read(): Promise<ScanDraft | null>;
  /** Replaces the one draft. A kill at any moment leaves the old or the new one whole. */
  write(draft: ScanDraft): Promise<void>;
  delete(): Promise<void>;
};

/** `review.json` names the scan that it edits, so it is written last and deleted first. */
const REVIEW_DIRECTORY = "scan-draft/review";
const REVIEW_PATH = `${REVIEW_DIRECTORY}/review.json`;
const SCANS_DIRECTORY = "scan-draft/scans";

function getScanPaths(scanId: string): { scanPath: string; imagePath: string } {
  const directory = `${SCANS_DIRECTORY}/${scanId}`;
  return { scanPath: `${directory}/scan.json`, imagePath: `${directory}/source.jpg` };
}

export function createScanDraftRepository({
  fileStore,
}: Pick<Services, "fileStore">): ScanDraftRepository {
  const enqueue = createSerialQueue();
  /** A scan's large files are written once, and each later edit rewrites only `review.json`. */
  let storedScanId: string | undefined;

  async function readDraft(): Promise<ScanDraft | null> {
    const reviewText = await readAtomicText(fileStore, REVIEW_PATH);
    if (reviewText === null) return null;
    const { scanId, name, edits } = parseReview(reviewText);
    const { scanPath, imagePath } = getScanPaths(scanId);
    const scanFields = parseScan(await fileStore.readText(scanPath));
    const sourceImage = await fileStore.readBytes(imagePath);
    storedScanId = scanId;
    return { scan: { ...scanFields, id: scanId, sourceImage }, name, edits };
  }

  async function writeScan(scan: Scan): Promise<void> {
    const { scanPath, imagePath } = getScanPaths(scan.id);
    await fileStore.writeFile(imagePath, scan.sourceImage);
    await fileStore.writeFile(scanPath, serializeScan(scan));
    storedScanId = scan.id;
  }

  async function deleteReplacedScans(): Promise<void> {
    for (const scanId of await fileStore.listDirectory(SCANS_DIRECTORY)) {
      if (scanId !== storedScanId) await fileStore.deleteDirectory(`${SCANS_DIRECTORY}/${scanId}`);
    }
  }

  return {
    read: () => enqueue(readDraft),
    write: (draft) =>
      enqueue(async () => {
        if (draft.scan.id !== storedScanId) await writeScan(draft.scan);
        await writeAtomically(fileStore, REVIEW_PATH, serializeReview(draft));
        await deleteReplacedScans();
      }),
    delete: () =>
      enqueue(async () => {
        await fileStore.deleteDirectory(REVIEW_DIRECTORY);
        storedScanId = undefined;
        await deleteReplacedScans();
      }),
  };
}
