import { File, Paths } from "expo-file-system";

import { writeOutgoingFile } from "./shareSheet";

test("a write that fails partway leaves no file", async () => {
  function* listChunks() {
    yield Uint8Array.of(1);
    throw new Error("the disk is full");
  }
  const file = { fileName: "backup.zip", mimeType: "application/zip", chunks: listChunks() };

  await expect(writeOutgoingFile(file)).rejects.toThrow("the disk is full");

  expect(new File(Paths.cache, "outgoing", "backup.zip").exists).toBe(false);
});
