import { deflateSync, strToU8, Zip, ZipPassThrough } from "fflate";

export const DEFLATE_METHOD = 8;

/** Text is compressed. Bytes are stored as they are, because they hold a JPEG. */
export type ZipEntry = { path: string; content: string | Uint8Array };

/**
 * Takes its content in one push. `Zip` holds on to each entry until the end, and with `ZipDeflate`
 * that includes a compressor's buffers, so memory would grow with the number of entries.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(chunk, { level: 1 }), isFinal);
  }
}

/** Yields a ZIP archive in chunks, with one entry's content in memory at a time. */
export async function* writeZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  for await (const { path, content } of entries) {
    const isText = typeof content === "string";
    const file = isText ? new DeflatedEntry(path) : new ZipPassThrough(path);
    zip.add(file);
    file.push(isText ? strToU8(content) : content, true);
    yield* pendingChunks.splice(0);
  }
  zip.end();
  yield* pendingChunks;
}
