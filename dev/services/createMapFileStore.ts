import type { FileStore } from "@/lib/services/fileStore";

type MaybePromise<Value> = Value | Promise<Value>;

/** File contents by path, such as a `Map` or an IndexedDB store. */
export type FileMap = {
  get(path: string): MaybePromise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): MaybePromise<Iterable<string>>;
};

export function createMapFileStore(files: FileMap = new Map()): FileStore {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await files.get(path);
    if (!bytes) throw new Error(`no file at path "${path}"`);
    return bytes;
  }

  async function listDescendants(directory: string): Promise<string[]> {
    return [...(await files.keys())].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    hasFile: async (path) => (await files.get(path)) !== undefined,
    getUri: async (path) => `memory:///${path}`,
    async writeFile(path, content) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      await files.set(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      await files.set(destinationPath, await readBytes(sourcePath));
      await files.delete(sourcePath);
    },
    async deleteFile(path) {
      await files.delete(path);
    },
    async listDirectory(directory) {
      const paths = await listDescendants(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split("/")[0]))];
    },
    async deleteDirectory(directory) {
      for (const path of await listDescendants(directory)) await files.delete(path);
    },
  };
}
