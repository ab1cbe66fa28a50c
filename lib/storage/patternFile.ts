import { z } from "zod";

import { encodeBase64 } from "@/lib/base64";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import {
  PATTERN_SOURCES,
  patternNameSchema,
  patternSideSchema,
  type Pattern,
} from "@/lib/pattern/pattern";
import { sourcePlacementSchema } from "@/lib/pattern/sourcePlacement";

import { decodeStoredBase64 } from "./decodeStoredBase64";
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

/** A pattern whose `cells` are still encoded. */
type PatternFile = z.infer<typeof PATTERN_FORMAT.schema>;

function hasInvalidCell(cells: Uint16Array): boolean {
  const colorCount = PALETTE.length;
  return cells.some((cell) => cell >= colorCount && cell !== EMPTY_CELL);
}

/** Base64 of little-endian 16-bit values, the byte order of every iOS and Android device. */
export function encodeCells(cells: Uint16Array): string {
  return encodeBase64(cells);
}

/** Throws `StoredDataError` unless `text` holds exactly `cellCount` valid cells. */
export function decodeCells(text: string, cellCount: number): Uint16Array {
  const bytes = decodeStoredBase64(text);
  if (bytes.length !== cellCount * Uint16Array.BYTES_PER_ELEMENT) {
    throw new StoredDataError("corrupt");
  }
  const cells = new Uint16Array(bytes.buffer);
  if (hasInvalidCell(cells)) throw new StoredDataError("corrupt");
  return cells;
}

/** Throws if the pattern is invalid, so that nothing unreadable is ever written. */
export function serializePattern(pattern: Pattern): string {
  const { width, height, cells } = pattern;
  if (cells.length !== width * height) {
    throw new RangeError(`cells.length is ${cells.length}; expected ${width} × ${height}`);
  }
  if (hasInvalidCell(cells)) throw new RangeError("cells holds a value outside the palette");
  const data = PATTERN_FORMAT.schema.parse({ ...pattern, cells: encodeCells(cells) });
  return serializeVersionedJson(PATTERN_FORMAT, data);
}

/** Validates every field but `cells`, whose decoding takes most of the time of `parsePattern`. */
export function parsePatternFile(text: string): PatternFile {
  return parseVersionedJson(PATTERN_FORMAT, text);
}

export function parsePattern(text: string): Pattern {
  const file = parsePatternFile(text);
  return { ...file, cells: decodeCells(file.cells, file.width * file.height) };
}
