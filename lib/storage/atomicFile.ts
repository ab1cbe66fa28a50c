/**
 * Files that a kill at any moment leaves whole, old or new.
 *
 * expo-file-system replaces a file by deleting it and then moving the new one, which leaves a
 * moment with neither. So content is written to `.partial`, renamed to `.ready` once complete, and
 * only then moved over the file. Readers prefer a leftover `.ready` file. Callers serialize their
 * access to one path.
 */
import type { FileStore } from "@/lib/services/fileStore";

function getReadyPath(path: string): string {
  return `${path}.ready`;
}

/** Rejects only if readers still get the previous content. */
export async function writeAtomically(
  fileStore: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  const partialPath = `${path}.partial`;
  const readyPath = getReadyPath(path);
  if (await fileStore.hasFile(readyPath)) await fileStore.moveFile(readyPath, path);
  await fileStore.writeFile(partialPath, content);
  await fileStore.moveFile(partialPath, readyPath);
  // The content is committed. If this move fails, the next write repeats it.
  await fileStore.moveFile(readyPath, path).catch(() => undefined);
}

/** The path that holds the latest complete content written to `path`, or null if there is none. */
export async function findAtomicFile(fileStore: FileStore, path: string): Promise<string | null> {
  if (await fileStore.hasFile(getReadyPath(path))) return getReadyPath(path);
  return (await fileStore.hasFile(path)) ? path : null;
}

export async function readAtomicText(fileStore: FileStore, path: string): Promise<string | null> {
  const currentPath = await findAtomicFile(fileStore, path);
  return currentPath === null ? null : fileStore.readText(currentPath);
}

export async function readAtomicBytes(
  fileStore: FileStore,
  path: string,
): Promise<Uint8Array | null> {
  const currentPath = await findAtomicFile(fileStore, path);
  return currentPath === null ? null : fileStore.readBytes(currentPath);
}
