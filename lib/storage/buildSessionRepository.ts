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

export type BuildSessionWriter = (session: BuildSession) => Promise<void>;

export type BuildSessionRepository = {
  /** Resolves with null if the pattern has no session, and rejects if it cannot be read. */
  read(patternId: string): Promise<BuildSession | null>;
  /** Stores a session in place of any of the same pattern. */
  put(session: BuildSession): Promise<void>;
  /**
   * A cheaper `put` for a running session. It must get every state of that session, so that the
   * placements of two calls differ only by beads added or removed at the end.
   */
  createStepWriter(): BuildSessionWriter;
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

export function createBuildSessionRepository(
  { fileStore, createId }: Pick<Services, "fileStore" | "createId">,
  patterns: Pick<PatternRepository, "read">,
): BuildSessionRepository {
  const enqueue = createSerialQueue();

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
      const path = getSnapshotPath(fields.patternId, snapshot.id);
      if (!(await fileStore.hasFile(path))) throw new StoredDataError("corrupt");
      const bytes = await fileStore.readBytes(path);
      earlierPlacements = decodePlacements(bytes).subarray(0, snapshot.count);
      if (earlierPlacements.length < snapshot.count) throw new StoredDataError("corrupt");
    }
    const placements = new Uint32Array(earlierPlacements.length + latestPlacements.length);
    placements.set(earlierPlacements);
    placements.set(latestPlacements, earlierPlacements.length);
    return validatePlacements({ ...fields, placements });
  }

  async function deleteOtherSnapshots(patternId: string, keptId: string): Promise<void> {
    for (const id of await fileStore.listDirectory(getSnapshotDirectory(patternId))) {
      if (id !== keptId) await fileStore.deleteFile(getSnapshotPath(patternId, id));
    }
  }

  function createStepWriter(): BuildSessionWriter {
    let snapshot: Head["snapshot"] = null;

    async function writeSession({ placements, ...fields }: BuildSession): Promise<void> {
      const { patternId, patternUpdatedAt } = fields;
      const progress = { patternUpdatedAt, placedCount: placements.length };
      if (snapshot) {
        // Back shortens the part of the snapshot that still holds. A reset or restore deletes it.
        const count = Math.min(snapshot.count, placements.length);
        snapshot = count > 0 ? { id: snapshot.id, count } : null;
      }
      if (snapshot && !(await fileStore.hasFile(getSnapshotPath(patternId, snapshot.id)))) {
        snapshot = null;
      }
      const latest = placements.subarray(snapshot?.count ?? 0);
      if (latest.length <= MAX_HEAD_PLACEMENT_COUNT) {
        return writeHead({ fields, snapshot, latestPlacements: Array.from(latest), progress });
      }

      const id = createId();
      await fileStore.writeFile(getSnapshotPath(patternId, id), encodePlacements(placements));
      snapshot = { id, count: placements.length };
      await writeHead({ fields, snapshot, latestPlacements: [], progress });
      await deleteOtherSnapshots(patternId, id);
    }

    return (session) => enqueue(() => writeSession(session));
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
    put: (session) => createStepWriter()(session),
    createStepWriter,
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
