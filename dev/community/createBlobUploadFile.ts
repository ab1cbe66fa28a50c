import type { CreateUploadFile } from "@/lib/services/uploadFile";

export const createBlobUploadFile: CreateUploadFile = async (bytes) => ({
  part: new Blob([bytes as BlobPart]),
  release: () => undefined,
});
