import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { devicePhotoSource } from "./photoSource";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const query = { eq: jest.fn(), orderBy: jest.fn(), limit: jest.fn(), exeForMetadata: jest.fn() };
  const modules = {
    ExponentImagePicker: {
      requestCameraPermissionsAsync: jest.fn(),
      requestMediaLibraryPermissionsAsync: jest.fn(),
      getPendingResultAsync: jest.fn(),
      launchCameraAsync: jest.fn(),
      launchImageLibraryAsync: jest.fn(),
    },
    ExpoMediaLibraryNext: {
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
      Query: jest.fn(() => query),
    },
  };
  return {
    ...expo,
    requireNativeModule: (name) => modules[name] ?? expo.requireNativeModule(name),
  };
});

const { requireNativeModule } = jest.requireMock("expo");
const picker = requireNativeModule("ExponentImagePicker");
const library = requireNativeModule("ExpoMediaLibraryNext");

const PICKED = { canceled: false, assets: [{ uri: "file:///cache/photo.heic" }] };

beforeEach(() => jest.clearAllMocks());

test("the camera opens once its permission is granted", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PICKED);

  expect(await devicePhotoSource.takePhoto()).toEqual({
    status: "picked",
    uri: "file:///cache/photo.heic",
  });
});

test("a refused permission is reported without opening the camera", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoSource.takePhoto()).toEqual({ status: "denied" });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("the library asks for the original image, and for no permission", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  await devicePhotoSource.choosePhoto();

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], quality: 1 }),
  );
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("closing the picker is a cancellation", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoSource.choosePhoto()).toEqual({ status: "canceled" });
});

test.each([
  [PICKED, "file:///cache/photo.heic"],
  [null, null],
  [{ code: "ERR_FAILED", message: "failed" }, null],
])("the pending result %j is recovered as %j", async (pendingResult, expectedUri) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoSource.recoverPickedPhoto()).toBe(expectedUri);
});

test("a temporary file is deleted", () => {
  const file = new File(Paths.cache, "region.jpg");
  file.create();

  devicePhotoSource.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test.each([
  [true, "requestable"],
  [false, "denied"],
])("listing never prompts: canAskAgain %s gives %s", async (canAskAgain, access) => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await devicePhotoSource.listRecentPhotos()).toEqual({ access, uris: [] });
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("recent photos are the newest images", async () => {
  const query = new library.Query();
  library.getPermissionsAsync.mockResolvedValue({ granted: true });
  query.exeForMetadata.mockResolvedValue([{ id: "ph://2" }, { id: "ph://1" }]);

  expect((await devicePhotoSource.listRecentPhotos()).uris).toEqual(["ph://2", "ph://1"]);
  expect(query.eq).toHaveBeenCalledWith("mediaType", "image");
  expect(query.orderBy).toHaveBeenCalledWith({ key: "creationTime", ascending: false });
});

test("the access request names photos alone where the system tells media apart", async () => {
  await devicePhotoSource.requestRecentPhotosAccess();

  const expectedArguments = Platform.OS === "android" ? [false, ["photo"]] : [false];
  expect(library.requestPermissionsAsync).toHaveBeenCalledWith(...expectedArguments);
});
