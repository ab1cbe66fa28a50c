/**
 * Reads single entries of a ZIP archive through its central directory (PKWARE APPNOTE, 4.3).
 *
 * fflate cannot do this job. `unzipSync` needs the whole archive in memory, the streaming `Unzip`
 * ends an entry at any signature in a photo's bytes, and neither verifies a checksum.
 */
import { inflateSync, strFromU8 } from "fflate";

import type { PickedDocument } from "@/lib/services/documentPicker";

import { BackupError } from "./backupError";
import { computeCrc32, DEFLATE_METHOD } from "./zipFormat";

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32_000_000;

export type ByteSource = Pick<PickedDocument, "size" | "readBytes">;

type ZipReader = {
  paths: string[];
  /** Rejects with `BackupError` if the entry is missing, over `maxBytes` or fails its checksum. */
  readEntry(path: string, maxBytes: number): Promise<Uint8Array>;
};

type EntryLocation = {
  isEncrypted: boolean;
  method: number;
  crc: number;
  storedSize: number;
  size: number;
  offset: number;
};

async function readRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.size) throw new BackupError("corrupt");
  return source.readBytes(offset, length);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The end record is the last thing in the file, except for an optional comment. */
async function findEndRecord(source: ByteSource): Promise<DataView | null> {
  const tailLength = Math.min(source.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readRange(source, source.size - tailLength, tailLength);
  const view = createView(tail);
  for (let start = tailLength - END_RECORD.length; start >= 0; start--) {
    if (view.getUint32(start, true) === END_RECORD.signature) {
      return createView(tail.subarray(start));
    }
  }
  return null;
}

async function readDirectoryBytes(source: ByteSource): Promise<Uint8Array> {
  if (source.size < END_RECORD.length) throw new BackupError("foreign");
  const endRecord = await findEndRecord(source);
  if (!endRecord) {
    const start = createView(await readRange(source, 0, 4));
    throw new BackupError(
      start.getUint32(0, true) === LOCAL_HEADER.signature ? "truncated" : "foreign",
    );
  }
  const length = endRecord.getUint32(12, true);
  if (length > MAX_DIRECTORY_BYTES) throw new BackupError("oversized");
  return readRange(source, endRecord.getUint32(16, true), length);
}

function parseDirectory(bytes: Uint8Array): Map<string, EntryLocation> {
  const view = createView(bytes);
  const locations = new Map<string, EntryLocation>();
  for (let start = 0; start < bytes.length;) {
    const pathStart = start + DIRECTORY_HEADER.length;
    if (pathStart > bytes.length || view.getUint32(start, true) !== DIRECTORY_HEADER.signature) {
      throw new BackupError("corrupt");
    }
    const pathEnd = pathStart + view.getUint16(start + 28, true);
    // Windows PowerShell 5 writes backslashes.
    const path = strFromU8(bytes.subarray(pathStart, pathEnd)).replaceAll("\\", "/");
    locations.set(path, {
      isEncrypted: (view.getUint16(start + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(start + 10, true),
      crc: view.getUint32(start + 16, true),
      storedSize: view.getUint32(start + 20, true),
      size: view.getUint32(start + 24, true),
      offset: view.getUint32(start + 42, true),
    });
    const extraLength = view.getUint16(start + 30, true);
    const commentLength = view.getUint16(start + 32, true);
    start = pathEnd + extraLength + commentLength;
  }
  return locations;
}

function decompress(bytes: Uint8Array, { method, size }: EntryLocation): Uint8Array {
  try {
    return method === DEFLATE_METHOD ? inflateSync(bytes, { out: new Uint8Array(size) }) : bytes;
  } catch (cause) {
    throw new BackupError("corrupt", { cause });
  }
}

export async function openZip(source: ByteSource): Promise<ZipReader> {
  const locations = parseDirectory(await readDirectoryBytes(source));
  // A restore reads each entry twice, and the checksum is the slowest part of a read.
  const verifiedPaths = new Set<string>();
  return {
    paths: [...locations.keys()],
    async readEntry(path, maxBytes) {
      const location = locations.get(path);
      if (!location) throw new BackupError("corrupt");
      if (location.isEncrypted) throw new BackupError("encrypted");
      if (Math.max(location.size, location.storedSize) > maxBytes)
        throw new BackupError("oversized");

      const header = createView(await readRange(source, location.offset, LOCAL_HEADER.length));
      const pathAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
      const contentOffset = location.offset + LOCAL_HEADER.length + pathAndExtraLength;
      const content = decompress(
        await readRange(source, contentOffset, location.storedSize),
        location,
      );
      if (!verifiedPaths.has(path) && computeCrc32(content) !== location.crc) {
        throw new BackupError("corrupt");
      }
      verifiedPaths.add(path);
      return content;
    },
  };
}
