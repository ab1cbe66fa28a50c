import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { deviceDocumentPicker } from "./documentPicker";

jest.mock("expo-document-picker");

async function pickCopy(content: string) {
  const file = new File(Paths.cache, "picked-copy");
  file.create({ overwrite: true });
  await file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "stock.csv", uri: file.uri, lastModified: 0 }],
  });
  return { file, document: (await deviceDocumentPicker.pickDocument())! };
}

test("reads one range of the picked file", async () => {
  const { document } = await pickCopy("0123456789");

  expect(document).toMatchObject({ name: "stock.csv", size: 10 });
  expect(String.fromCharCode(...(await document.readBytes(3, 4)))).toBe("3456");
});

test("releasing deletes the copy", async () => {
  const { file, document } = await pickCopy("A1,100");

  document.release();

  expect(file.exists).toBe(false);
});

test("a cancel gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});
