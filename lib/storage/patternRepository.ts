import type { Grid } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";
import {
  sortByLastEdit,
  summarizePattern,
  type PatternSummary,
} from "@/lib/pattern/patternSummary";
import type { Services } from "@/lib/services/types";

import { readAtomicText, writeAtomically } from "./atomicFile";
import { decodeCells, parsePattern, parsePatternFile, serializePattern } from "./patternFile";
import { markSummaryStale, readIndex, tryWriteIndex } from "./patternIndex";
import {
  getPatternDirectory,
  getPatternFilePath,
  getSourceImagePath,
  isPatternId,
  PATTERNS_DIRECTORY,
} from "./patternPaths";
import { createSerialQueue } from "./serialQueue";

/** `sourceImage` holds JPEG bytes. */
export type NewPattern = Grid &
  Pick<Pattern, "name" | "source" | "sourcePlacement" | "remotePostId"> & {
    sourceImage?: Uint8Array;
  };

export type PatternChanges = Partial<Omit<Pattern, "id" | "createdAt" | "updatedAt">>;

export type PatternListing = {
  /** Last edited first. */
  summaries: PatternSummary[];
  /** Patterns whose file cannot be read. The files are kept. */
  unreadableIds: string[];
};

export type PatternRepository = {
  list(): Promise<PatternListing>;
  /** Resolves with null if there is no such pattern, and rejects if its file cannot be read. */
  read(id: string): Promise<Pattern | null>;
  create(newPattern: NewPattern): Promise<Pattern>;
  update(id: string, changes: PatternChanges): Promise<Pattern>;
  /** Stores a pattern with its own id and dates, in place of any with that id. */
  put(pattern: Pattern, sourceImage?: Uint8Array): Promise<Pattern>;
  delete(id: string): Promise<void>;
};

export function createPatternRepository({
  fileStore,
  createId,
}: Pick<Services, "fileStore" | "createId">): PatternRepository {
  const enqueue = createSerialQueue();
  let cachedSummaries: Map<string, PatternSummary> | undefined;
  let isIndexStale = false;

  async function getSummaries(): Promise<Map<string, PatternSummary>> {
    return (cachedSummaries ??= await readIndex(fileStore));
  }

  async function invalidateSummary(id: string): Promise<void> {
    (await getSummaries()).delete(id);
    isIndexStale = true;
  }

  async function readPattern(id: string): Promise<Pattern | null> {
    if (!isPatternId(id)) return null;
    const text = await readAtomicText(fileStore, getPatternFilePath(id));
    return text === null ? null : parsePattern(text);
  }

  async function writePattern(input: Pattern, sourceImage?: Uint8Array): Promise<Pattern> {
    const imagePath = getSourceImagePath(input.id);
    const pattern = sourceImage ? { ...input, sourceImagePath: imagePath } : input;
    const text = serializePattern(pattern);
    await markSummaryStale(fileStore, pattern.id);
    await invalidateSummary(pattern.id);
    if (sourceImage) await writeAtomically(fileStore, imagePath, sourceImage);
    await writeAtomically(fileStore, getPatternFilePath(pattern.id), text);
    (await getSummaries()).set(pattern.id, summarizePattern(pattern));
    return pattern;
  }

  async function rebuildSummary(id: string): Promise<void> {
    const pattern = await readPattern(id);
    // A directory without a pattern file is left by an interrupted create or delete.
    if (!pattern) return fileStore.deleteDirectory(getPatternDirectory(id));
    (await getSummaries()).set(id, summarizePattern(pattern));
    isIndexStale = true;
  }

  async function listPatterns(): Promise<PatternListing> {
    const summariesById = await getSummaries();
    const ids = await fileStore.listDirectory(PATTERNS_DIRECTORY);
    const unreadableIds: string[] = [];
    for (const id of ids.filter((name) => !summariesById.has(name) && isPatternId(name))) {
      await rebuildSummary(id).catch(() => unreadableIds.push(id));
    }
    const summaries = sortByLastEdit(ids.flatMap((id) => summariesById.get(id) ?? []));
    if (isIndexStale) isIndexStale = !(await tryWriteIndex(fileStore, summaries));
    return { summaries, unreadableIds };
  }

  return {
    list: () => enqueue(listPatterns),
    read: (id) =>
      enqueue(() =>
        readPattern(id).catch(async (error: unknown) => {
          // The file changed behind the index, so the next listing reports it.
          await invalidateSummary(id);
          throw error;
        }),
      ),
    put: (pattern, sourceImage) => enqueue(() => writePattern(pattern, sourceImage)),
    create: ({ sourceImage, ...fields }) =>
      enqueue(() => {
        const now = new Date().toISOString();
        const pattern = { ...fields, id: createId(), createdAt: now, updatedAt: now };
        return writePattern(pattern, sourceImage);
      }),
    update: (id, changes) =>
      enqueue(async () => {
        const text = await readAtomicText(fileStore, getPatternFilePath(id));
        if (text === null) throw new Error(`no pattern with id "${id}"`);
        const current = parsePatternFile(text);
        // Thumbnails and restore compare `updatedAt`, so it advances even if the clock does not.
        const updateTime = Math.max(Date.now(), Date.parse(current.updatedAt) + 1);
        return writePattern({
          ...current,
          ...changes,
          cells: changes.cells ?? decodeCells(current.cells, current.width * current.height),
          updatedAt: new Date(updateTime).toISOString(),
        });
      }),
    delete: (id) =>
      enqueue(async () => {
        const directory = getPatternDirectory(id);
        // Deleting must work on a full disk, where the marker cannot be written.
        await markSummaryStale(fileStore, id).catch(() => undefined);
        await invalidateSummary(id);
        await fileStore.deleteDirectory(directory);
      }),
  };
}
