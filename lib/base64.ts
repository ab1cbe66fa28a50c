/** `btoa` and `atob` are native in Hermes, where a codec written in JavaScript is interpreted. */
import { strFromU8, strToU8 } from "fflate";

const IS_LATIN1 = true;

export function encodeBase64({ buffer, byteOffset, byteLength }: ArrayBufferView): string {
  return btoa(strFromU8(new Uint8Array(buffer, byteOffset, byteLength), IS_LATIN1));
}

/** The result has a buffer of its own. Throws unless `text` is Base64. */
export function decodeBase64(text: string): Uint8Array {
  return strToU8(atob(text), IS_LATIN1);
}
