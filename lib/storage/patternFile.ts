import { fromByteArray, toByteArray } from "base64-js";
import { z } from "zod";

import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import {
  PATTERN_SOURCES,
  patternNameSchema,
  patternSideSchema,
  type Pattern,
} from "@/lib/pattern/pattern";
import { sourcePlacementSchema } from "@/lib/pattern/sourcePlacement";

import { parseVersionedJson, serializeVersionedJson, StoredDataError } from "./versionedJson";

const PATTERN_FORMAT = {
  version: 1,
  schema: z.object({
    id: z.uuid(),
    name: patternNameSchema,
    width: patternSideSchema,
    height: patternSideSchema,
    cells: z.string(),
    source: z.enum(PATTERN_SOURCES),
    sourceImagePath: z.string().optional(),
    sourcePlacement: sourcePlacementSchema.optional(),
    remotePostId: z.string().optional(),
    createdAt: z.iso.datetime({ precision: 3 }),
    updatedAt: z.iso.datetime({ precision: 3 }),
  }),
};

/** Base64 of little-endian 16-bit values, the byte order of every iOS and Android device. */
export function encodeCells(cells: Uint16Array): string {
  return fromByteArray(new Uint8Array(cells.buffer, cells.byteOffset, cells.byteLength));
}

/** Throws `StoredDataError` unless `text` holds exactly `cellCount` valid cells. */
export function decodeCells(text: string, cellCount: number): Uint16Array {
  const bytes = text.length % 4 === 0 ? toByteArray(text) : null;
  if (bytes?.length !== cellCount * Uint16Array.BYTES_PER_ELEMENT) {
    throw new StoredDataError("corrupt");
  }
  const cells = new Uint16Array(bytes.buffer);
  if (cells.some((cell) => cell >= PALETTE.length && cell !== EMPTY_CELL)) {
    throw new StoredDataError("corrupt");
  }
  return cells;
}

/** Throws if the pattern is invalid, so that nothing unreadable is ever written. */
export function serializePattern(pattern: Pattern): string {
  const { width, height, cells } = pattern;
  if (cells.length !== width * height) {
    throw new RangeError(`cells.length is ${cells.length}; expected ${width} × ${height}`);
  }
  const data = PATTERN_FORMAT.schema.parse({ ...pattern, cells: encodeCells(cells) });
  return serializeVersionedJson(PATTERN_FORMAT, data);
}

export function parsePattern(text: string): Pattern {
  const data = parseVersionedJson(PATTERN_FORMAT, text);
  return { ...data, cells: decodeCells(data.cells, data.width * data.height) };
}
