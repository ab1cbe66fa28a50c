import { decodeBase64 } from "@/lib/base64";

import { StoredDataError } from "./versionedJson";

/** Throws `StoredDataError` unless `text` is Base64. */
export function decodeStoredBase64(text: string): Uint8Array {
  try {
    return decodeBase64(text);
  } catch (cause) {
    throw new StoredDataError("corrupt", { cause });
  }
}
