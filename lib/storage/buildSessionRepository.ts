/**
 * One build session for each pattern, in the pattern's directory.
 *
 * A step rewrites only the small head file, which holds the latest placements and names an
 * immutable snapshot file with the earlier ones. A new snapshot is complete before a head names it,
 * so a kill leaves the previous step or the new one.
 */
import { z } from "zod";

import {
  buildSessionFieldsSchema,
  type BuildProgress,
  type BuildSession,
} from "@/lib/build/buildSession";
import { keepUnchangedPlacements, type Placements } from "@/lib/build/placements";
import { sumBeadCounts } from "@/lib/pattern/countBeads";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import type { Services } from "@/lib/services/types";

import { readAtomicText, writeAtomically } from "./atomicFile";
import { decodePlacements, encodePlacements, validatePlacements } from "./buildSessionFile";
import { getPatternDirectory } from "./patternPaths";
import type { PatternRepository } from "./patternRepository";
import { createSerialQueue } from "./serialQueue";
import { parseVersionedJson, serializeVersionedJson, StoredDataError } from "./versionedJson";

const MAX_HEAD_PLACEMENT_COUNT = 256;

const HEAD_FORMAT = {
  version: 1,
  schema: z.object({
    fields: buildSessionFieldsSchema,
    /** The session's placements are the first `count` of the snapshot, then `latestPlacements`. */
    snapshot: z.object({ id: z.uuid(), count: z.int().positive() }).nullable(),
    latestPlacements: z.array(z.uint32()),
    /** A cache: the placements that match this revision of the pattern. */
    progress: z.object({ patternUpdatedAt: z.string(), placedCount: z.int().min(0) }),
  }),
};

type Head = z.infer<typeof HEAD_FORMAT.schema>;

export type BuildSessionRepository = {
  /** Resolves with null if the pattern has no session, and rejects if it cannot be read. */
  read(patternId: string): Promise<BuildSession | null>;
  /** Stores a session in place of any of the same pattern. */
  put(session: BuildSession): Promise<void>;
  delete(patternId: string): Promise<void>;
  /** Whether any bead is marked as placed. */
  hasPlacements(patternId: string): Promise<boolean>;
  /** Null if no bead is placed. Reads the pattern file only on the first call after an edit. */
  readProgress(summary: PatternSummary): Promise<BuildProgress | null>;
};

function getHeadDirectory(patternId: string): string {
  return `${getPatternDirectory(patternId)}/build`;
}

function getHeadPath(patternId: string): string {
  return `${getHeadDirectory(patternId)}/session.json`;
}

function getSnapshotDirectory(patternId: string): string {
  return `${getPatternDirectory(patternId)}/build-snapshots`;
}

function getSnapshotPath(patternId: string, snapshotId: string): string {
  return `${getSnapshotDirectory(patternId)}/${snapshotId}`;
}

function countCommonPrefix(first: Placements, second: Placements): number {
  const maxCount = Math.min(first.length, second.length);
  let count = 0;
  while (count < maxCount && first[count] === second[count]) count++;
  return count;
}

export function createBuildSessionRepository(
  { fileStore, createId }: Pick<Services, "fileStore" | "createId">,
  patterns: Pick<PatternRepository, "read">,
): BuildSessionRepository {
  const enqueue = createSerialQueue();
  let lastSnapshot: { id: string; placements: Placements } | undefined;

  async function readHead(patternId: string): Promise<Head | null> {
    const text = await readAtomicText(fileStore, getHeadPath(patternId));
    return text === null ? null : parseVersionedJson(HEAD_FORMAT, text);
  }

  function writeHead(head: Head): Promise<void> {
    const text = serializeVersionedJson(HEAD_FORMAT, head);
    return writeAtomically(fileStore, getHeadPath(head.fields.patternId), text);
  }

  async function loadSession({ fields, snapshot, latestPlacements }: Head): Promise<BuildSession> {
    let earlierPlacements: Placements = new Uint32Array();
    if (snapshot) {
      const bytes = await fileStore.readBytes(getSnapshotPath(fields.patternId, snapshot.id));
      lastSnapshot = { id: snapshot.id, placements: decodePlacements(bytes) };
      if (lastSnapshot.placements.length < snapshot.count) throw new StoredDataError("corrupt");
      earlierPlacements = lastSnapshot.placements.subarray(0, snapshot.count);
    }
    const placements = new Uint32Array(earlierPlacements.length + latestPlacements.length);
    placements.set(earlierPlacements);
    placements.set(latestPlacements, earlierPlacements.length);
    return validatePlacements({ ...fields, placements });
  }

  async function findReusableSnapshot(session: BuildSession): Promise<Head["snapshot"]> {
    if (!lastSnapshot) return null;
    const { id, placements } = lastSnapshot;
    // The file is missing if it belongs to another pattern, or was deleted with its pattern.
    if (!(await fileStore.hasFile(getSnapshotPath(session.patternId, id)))) return null;
    const count = countCommonPrefix(placements, session.placements);
    return count > 0 ? { id, count } : null;
  }

  async function writeSession(session: BuildSession): Promise<void> {
    const { placements, ...fields } = session;
    const { patternId, patternUpdatedAt } = fields;
    const progress = { patternUpdatedAt, placedCount: placements.length };
    const snapshot = await findReusableSnapshot(session);
    const latest = placements.subarray(snapshot?.count ?? 0);
    if (latest.length <= MAX_HEAD_PLACEMENT_COUNT) {
      return writeHead({ fields, snapshot, latestPlacements: Array.from(latest), progress });
    }

    const id = createId();
    await fileStore.writeFile(getSnapshotPath(patternId, id), encodePlacements(placements));
    const newSnapshot = { id, count: placements.length };
    await writeHead({ fields, snapshot: newSnapshot, latestPlacements: [], progress });
    lastSnapshot = { id, placements };
    for (const name of await fileStore.listDirectory(getSnapshotDirectory(patternId))) {
      if (name !== id) await fileStore.deleteFile(getSnapshotPath(patternId, name));
    }
  }

  /** The placements stay as they are, so undoing the edit brings their progress back. */
  async function recountPlacements(head: Head): Promise<number> {
    const pattern = await patterns.read(head.fields.patternId);
    if (!pattern) return 0;
    const { placements, patternSize } = await loadSession(head);
    const placedCount = keepUnchangedPlacements(placements, patternSize, pattern).length;
    const progress = { patternUpdatedAt: pattern.updatedAt, placedCount };
    // If the cache cannot be written, the next call counts again.
    await writeHead({ ...head, progress }).catch(() => undefined);
    return placedCount;
  }

  return {
    read: (patternId) =>
      enqueue(async () => {
        const head = await readHead(patternId);
        return head && loadSession(head);
      }),
    put: (session) => enqueue(() => writeSession(session)),
    delete: (patternId) =>
      enqueue(async () => {
        await fileStore.deleteDirectory(getHeadDirectory(patternId));
        await fileStore.deleteDirectory(getSnapshotDirectory(patternId));
      }),
    hasPlacements: (patternId) =>
      enqueue(async () => {
        const head = await readHead(patternId);
        return head !== null && (head.snapshot !== null || head.latestPlacements.length > 0);
      }),
    readProgress: ({ id, updatedAt, beadCounts }) =>
      enqueue(async () => {
        const head = await readHead(id);
        if (!head) return null;
        const isCurrent = head.progress.patternUpdatedAt === updatedAt;
        const placedCount = isCurrent ? head.progress.placedCount : await recountPlacements(head);
        return placedCount > 0 ? { placedCount, totalCount: sumBeadCounts(beadCounts) } : null;
      }),
  };
}
