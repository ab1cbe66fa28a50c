import { deflateSync, strToU8, Zip, type ZipInputFile } from "fflate";

import { computeCrc32, DEFLATE_METHOD, STORE_METHOD } from "./zipFormat";

/** Text is compressed. Bytes are stored as they are, because they hold a JPEG. */
export type ZipEntry = { path: string; content: string | Uint8Array };

/**
 * `Zip` keeps each file object until the end. A `ZipDeflate` includes its compressor's buffers, so
 * memory would grow with the number of entries, and a plain `ZipInputFile` is used instead.
 */
function addEntry(zip: Zip, { path, content }: ZipEntry): void {
  const isText = typeof content === "string";
  const bytes = isText ? strToU8(content) : (content as Uint8Array<ArrayBuffer>);
  const file: ZipInputFile = {
    filename: path,
    size: bytes.length,
    crc: computeCrc32(bytes),
    compression: isText ? DEFLATE_METHOD : STORE_METHOD,
  };
  // `add` assigns `ondata`, which takes the entry's stored bytes.
  zip.add(file);
  file.ondata?.(null, isText ? deflateSync(bytes, { level: 1 }) : bytes, true);
}

/** Yields a ZIP archive in chunks, with one entry's content in memory at a time. */
export async function* writeZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  for await (const entry of entries) {
    addEntry(zip, entry);
    yield* pendingChunks.splice(0);
  }
  zip.end();
  yield* pendingChunks;
}
