import { MAX_STOCK_LIST_SIZE } from "@/constants/limits";
import { createByteSource } from "@/test/backups";

import { readListFile } from "./readListFile";

test("reads UTF-8 without its byte order mark", async () => {
  expect(await readListFile(createByteSource(Buffer.from("\uFEFF色号 A1")))).toBe("色号 A1");
});

test.each([
  ["UTF-16", Buffer.from("A1,100", "utf16le"), /CSV UTF-8/],
  ["empty", Buffer.from(" \n"), /empty/],
  ["oversized", Buffer.alloc(MAX_STOCK_LIST_SIZE + 1, "A"), /200 KB/],
])("refuses a file that is %s, and names the cause", async (_description, bytes, message) => {
  await expect(readListFile(createByteSource(bytes))).rejects.toThrow(message);
});
