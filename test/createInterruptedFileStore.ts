import type { FileStore } from "@/lib/services/fileStore";

/**
 * Simulates a kill: after `stepCount` steps every change fails. As on a phone, a write takes two
 * steps (half, then all of the content) and so does a move (delete the destination, then rename).
 */
export function createInterruptedFileStore(fileStore: FileStore, stepCount: number): FileStore {
  let remainingSteps = stepCount;

  async function runSteps(...steps: (() => Promise<void>)[]) {
    for (const step of steps) {
      if (remainingSteps-- <= 0) throw new Error(`interrupted after stepCount ${stepCount}`);
      await step();
    }
  }

  return {
    ...fileStore,
    writeFile: (path, content) =>
      runSteps(
        () => fileStore.writeFile(path, content.slice(0, content.length / 2)),
        () => fileStore.writeFile(path, content),
      ),
    moveFile: (sourcePath, destinationPath) =>
      runSteps(
        () => fileStore.deleteFile(destinationPath),
        () => fileStore.moveFile(sourcePath, destinationPath),
      ),
    deleteFile: (path) => runSteps(() => fileStore.deleteFile(path)),
    deleteDirectory: (path) => runSteps(() => fileStore.deleteDirectory(path)),
  };
}
