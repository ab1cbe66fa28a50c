import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";

import { devicePhotoLibrary } from "./photoLibrary";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const FILE = {
  fileName: "Fox.png",
  mimeType: "image/png",
  chunks: [Uint8Array.of(1), Uint8Array.of(2)],
};

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test("adds the whole file to the library", async () => {
  await devicePhotoLibrary.saveImage(FILE);
  expect([...(await new File(Asset.create.mock.calls[0][0]).bytes())]).toEqual([1, 2]);
});

test("asks only for permission to add", async () => {
  await devicePhotoLibrary.saveImage(FILE);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test("reports a denied permission", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devicePhotoLibrary.saveImage(FILE)).toBe("denied");
});
