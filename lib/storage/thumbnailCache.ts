import type { PatternSummary } from "@/lib/pattern/patternSummary";
import type { FileStore } from "@/lib/services/fileStore";

import { findAtomicFile, writeAtomically } from "./atomicFile";
import { getThumbnailDirectory } from "./patternPaths";

/** Returns the address of the pattern's thumbnail, calling `renderPng` only once for each edit. */
export async function loadThumbnailUri(
  fileStore: FileStore,
  { id, updatedAt }: Pick<PatternSummary, "id" | "updatedAt">,
  renderPng: () => Promise<Uint8Array>,
): Promise<string> {
  const directory = getThumbnailDirectory(id);
  // Image components cache by address, so each edit gets its own file name.
  const path = `${directory}/${Date.parse(updatedAt)}.png`;
  const cachedPath = await findAtomicFile(fileStore, path);
  if (cachedPath !== null) return fileStore.getUri(cachedPath);

  const png = await renderPng();
  await fileStore.deleteDirectory(directory);
  await writeAtomically(fileStore, path, png);
  return fileStore.getUri((await findAtomicFile(fileStore, path)) ?? path);
}
