import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

export type PickedDocument = {
  name: string;
  /** In bytes. */
  size: number;
  /** Reads one range, so a large file stays out of memory. The result ends where the file does. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's file is untouched. */
  release(): void;
};

export type DocumentPicker = {
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
};

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Any type is offered, because storage providers disagree on the types of CSV and ZIP files.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return {
      name,
      size: file.size,
      async readBytes(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return await handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
