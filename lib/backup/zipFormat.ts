import CRC32 from "crc-32";

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

/** Unsigned, as a ZIP header holds it. */
export function computeCrc32(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}
