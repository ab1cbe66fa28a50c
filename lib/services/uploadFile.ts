import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

export type UploadFile = {
  /** A value for `FormData`, which is valid until `release` is called. */
  part: Blob;
  release(): void;
};

export type CreateUploadFile = (bytes: Uint8Array) => Promise<UploadFile>;

export const createDeviceUploadFile: CreateUploadFile = async (bytes) => {
  // An upload outlives its screen, so several can run at once.
  const file = new File(Paths.cache, `upload-${randomUUID()}`);
  file.create();
  await file.write(bytes);
  // React Native's XMLHttpRequest sends a file part from its `uri`, and cannot send a Blob.
  const part = { uri: file.uri, name: "image", type: "application/octet-stream" };
  return {
    part: part as unknown as Blob,
    release() {
      // The system may clear the cache directory at any time.
      if (file.exists) file.delete();
    },
  };
};
