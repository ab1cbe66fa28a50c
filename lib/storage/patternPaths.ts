import { z } from "zod";

export const PATTERNS_DIRECTORY = "patterns";

const idSchema = z.uuid();

export function isPatternId(text: string): boolean {
  return idSchema.safeParse(text).success;
}

/** Holds every file of one pattern, and is deleted with it. */
export function getPatternDirectory(id: string): string {
  // An id can come from a link or a backup, and must not name another directory.
  if (!isPatternId(id)) throw new RangeError(`pattern id ${JSON.stringify(id)} is not a UUID`);
  return `${PATTERNS_DIRECTORY}/${id}`;
}

export function getPatternFilePath(id: string): string {
  return `${getPatternDirectory(id)}/pattern.json`;
}

export function getSourceImagePath(id: string): string {
  return `${getPatternDirectory(id)}/source.jpg`;
}

export function getThumbnailDirectory(id: string): string {
  return `${getPatternDirectory(id)}/thumbnails`;
}
