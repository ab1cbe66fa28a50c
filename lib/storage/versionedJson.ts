import { z } from "zod";

/** Stored content that cannot be used. Its bytes are left as they are. */
export class StoredDataError extends Error {
  constructor(
    readonly reason: "corrupt" | "newer_version",
    options?: ErrorOptions,
  ) {
    super(`stored data cannot be read: ${reason}`, options);
  }
}

export type JsonFormat<Data> = { version: number; schema: z.ZodType<Data> };

const envelopeSchema = z.object({ formatVersion: z.int().positive(), data: z.unknown() });

export function serializeVersionedJson<Data>(format: JsonFormat<Data>, data: Data): string {
  return JSON.stringify({ formatVersion: format.version, data });
}

/** Throws `StoredDataError` unless `text` is valid in `format`. */
export function parseVersionedJson<Data>(format: JsonFormat<Data>, text: string): Data {
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion <= format.version) return format.schema.parse(data);
  } catch (cause) {
    throw new StoredDataError("corrupt", { cause });
  }
  throw new StoredDataError("newer_version");
}

/** Resolves with null if the stored data is corrupt. Any other failure is passed on. */
export async function readUnlessCorrupt<Data>(read: Promise<Data>): Promise<Data | null> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof StoredDataError && error.reason === "corrupt") return null;
    throw error;
  }
}
