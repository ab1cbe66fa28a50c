import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type SharedFile = {
  /** From `createFileName`. */
  fileName: string;
  mimeType: string;
  /** The content in order. A generator keeps a large file out of memory. */
  chunks: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
};

export type ShareSheet = { shareFile(file: SharedFile): Promise<void> };

/**
 * Writes the file to the cache, in place of the previous one. The receiving app may read it after
 * the sheet closes, so it is not deleted sooner.
 */
export async function writeOutgoingFile({ fileName, chunks }: SharedFile): Promise<string> {
  const directory = new Directory(Paths.cache, "outgoing");
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  try {
    for await (const chunk of chunks) await file.write(chunk, { append: true });
  } catch (error) {
    // An incomplete backup that filled the disk would make every later write fail.
    file.delete();
    throw error;
  }
  return file.uri;
}

export const deviceShareSheet: ShareSheet = {
  async shareFile(file) {
    await shareAsync(await writeOutgoingFile(file), { mimeType: file.mimeType });
  },
};
