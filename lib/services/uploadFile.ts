import { File, Paths } from "expo-file-system";

/** Wraps image bytes as a value for `FormData`. It is valid until the next call. */
export type CreateUploadFile = (bytes: Uint8Array) => Promise<Blob>;

export const createDeviceUploadFile: CreateUploadFile = async (bytes) => {
  const file = new File(Paths.cache, "upload");
  file.create({ overwrite: true });
  await file.write(bytes);
  // React Native's XMLHttpRequest sends a file part from its `uri`, and cannot send a Blob.
  const part = { uri: file.uri, name: "image", type: "application/octet-stream" };
  return part as unknown as Blob;
};
