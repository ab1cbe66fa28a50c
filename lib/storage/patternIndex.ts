/**
 * The summaries of all patterns, so that a list reads no pattern file.
 *
 * The index is a cache. A marker file is written before a pattern changes and removed once the
 * index holds the change, so after a kill only the marked patterns are read again.
 */
import { z } from "zod";

import type { BeadCount } from "@/lib/pattern/countBeads";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import type { FileStore } from "@/lib/services/fileStore";

import { readAtomicText, writeAtomically } from "./atomicFile";
import { parseVersionedJson, serializeVersionedJson } from "./versionedJson";

const INDEX_PATH = "pattern-index/summaries.json";
const MARKER_DIRECTORY = "pattern-index/stale";

const INDEX_FORMAT = {
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      width: z.number(),
      height: z.number(),
      updatedAt: z.string(),
      // Validating each count would take most of the load time.
      beadCounts: z.custom<BeadCount[]>(Array.isArray),
    }),
  ),
};

export async function markSummaryStale(fileStore: FileStore, id: string): Promise<void> {
  await fileStore.writeFile(`${MARKER_DIRECTORY}/${id}`, "");
}

/** The summaries that are still current, by id. A missing or invalid index has none. */
export async function readIndex(fileStore: FileStore): Promise<Map<string, PatternSummary>> {
  try {
    const text = await readAtomicText(fileStore, INDEX_PATH);
    const summaries = text === null ? [] : parseVersionedJson(INDEX_FORMAT, text);
    const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
    for (const id of await fileStore.listDirectory(MARKER_DIRECTORY)) summariesById.delete(id);
    return summariesById;
  } catch {
    return new Map();
  }
}

/** Resolves with false on failure: the markers remain, so a full disk never hides the list. */
export async function tryWriteIndex(
  fileStore: FileStore,
  summaries: PatternSummary[],
): Promise<boolean> {
  try {
    await writeAtomically(fileStore, INDEX_PATH, serializeVersionedJson(INDEX_FORMAT, summaries));
    await fileStore.deleteDirectory(MARKER_DIRECTORY);
    return true;
  } catch {
    return false;
  }
}
