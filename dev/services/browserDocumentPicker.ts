import type { DocumentPicker, PickedDocument } from "@/lib/services/documentPicker";

function createBlobDocument(name: string, blob: Blob): PickedDocument {
  return {
    name,
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    release: () => undefined,
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? createBlobDocument(file.name, file) : null);
      };
      input.click();
    }),
};
