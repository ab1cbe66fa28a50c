import { Directory, File, Paths } from "expo-file-system";

/**
 * Files under the app's document directory, by relative path. No operation is atomic: use
 * `lib/storage/atomicFile` for data that must survive a kill.
 */
export type FileStore = {
  hasFile(path: string): Promise<boolean>;
  /** Rejects if the file is missing. */
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates missing parent directories. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Within one directory. Deletes an existing destination first. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** A missing file or directory is not an error. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** The names of the entries; none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** An address that image components can load. Never store it. */
  getUri(path: string): Promise<string>;
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export const deviceFileStore: FileStore = {
  hasFile: async (path) => getFile(path).exists,
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),
  getUri: async (path) => getFile(path).uri,
  async writeFile(path, content) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
  },
  async moveFile(sourcePath, destinationPath) {
    await getFile(sourcePath).move(getFile(destinationPath), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
