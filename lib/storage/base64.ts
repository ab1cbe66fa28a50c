/** `btoa` and `atob` are native in Hermes, where a codec written in JavaScript is interpreted. */
import { StoredDataError } from "./versionedJson";

/** Keeps the argument count of one `String.fromCharCode` call far below the engine's limit. */
const CHUNK_LENGTH = 8192;

export function encodeBase64({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  let binaryText = "";
  for (let start = 0; start < byteLength; start += CHUNK_LENGTH) {
    const chunk = bytes.subarray(start, start + CHUNK_LENGTH);
    binaryText += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return btoa(binaryText);
}

/** The result has a buffer of its own. Throws `StoredDataError` unless `text` is Base64. */
export function decodeBase64(text: string): Uint8Array {
  let binaryText: string;
  try {
    binaryText = atob(text);
  } catch (cause) {
    throw new StoredDataError("corrupt", { cause });
  }
  const byteCount = binaryText.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
