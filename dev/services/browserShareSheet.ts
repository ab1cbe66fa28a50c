import type { ShareSheet } from "@/lib/services/shareSheet";

/** Downloads the file in place of opening a share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, chunks }) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk as BlobPart);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
