import { areGridsEqual, type EditorDocument } from "./document";

/** Stores a document. Resolves with the `updatedAt` that the stored pattern got. */
export type WriteDocument = (document: EditorDocument) => Promise<{ updatedAt: string }>;

export type Autosaver = {
  /** Stores `document`. Resolves with whether the newest document is stored, and never rejects. */
  save(document: EditorDocument): Promise<boolean>;
  /** Records a stored version, and returns whether its cells came from another writer. */
  observeStored(document: EditorDocument, updatedAt: string): boolean;
};

/**
 * Writes one document at a time. Of the edits made during a write only the newest is written, so
 * a slow write never overwrites a newer one and writes never pile up.
 */
export function createAutosaver(
  initialDocument: EditorDocument,
  initialUpdatedAt: string,
  writeDocument: WriteDocument,
): Autosaver {
  let stored = { document: initialDocument, updatedAt: initialUpdatedAt };
  let newestDocument = initialDocument;
  let writingDocument: EditorDocument | undefined;
  let activeSave = Promise.resolve(true);

  async function writeUntilCurrent(): Promise<boolean> {
    try {
      while (newestDocument !== stored.document) {
        writingDocument = newestDocument;
        const { updatedAt } = await writeDocument(writingDocument);
        stored = { document: writingDocument, updatedAt };
      }
      return true;
    } catch {
      return false;
    } finally {
      writingDocument = undefined;
    }
  }

  return {
    save(document) {
      newestDocument = document;
      if (!writingDocument) activeSave = writeUntilCurrent();
      return activeSave;
    },
    observeStored(document, updatedAt) {
      const isOwnWrite =
        updatedAt <= stored.updatedAt ||
        areGridsEqual(document, stored.document) ||
        (writingDocument !== undefined && areGridsEqual(document, writingDocument));
      if (!isOwnWrite) stored = { document, updatedAt };
      return !isOwnWrite;
    },
  };
}
