import { z } from "zod";

import { encodeBase64 } from "@/lib/base64";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import { patternNameSchema, patternSideSchema } from "@/lib/pattern/pattern";
import type { CellMatches } from "@/lib/recognition/types";
import type { Scan, ScanDraft } from "@/lib/review/scanDraft";

import { decodeStoredBase64 } from "./decodeStoredBase64";
import { decodeCells, encodeCells } from "./patternFile";
import { parseVersionedJson, serializeVersionedJson, StoredDataError } from "./versionedJson";

const methodSchema = z.enum(["label", "color"]);
const matchesSchema = z.object({ cells: z.string(), confidences: z.string() });
const cellValueSchema = z.int().min(0).lt(PALETTE.length).or(z.literal(EMPTY_CELL));

const SCAN_FORMAT = {
  version: 1,
  schema: z.object({
    width: patternSideSchema,
    height: patternSideSchema,
    method: methodSchema,
    matches: z.object({ color: matchesSchema, label: matchesSchema.optional() }),
  }),
};

const editSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("cell"), cellIndex: z.int().min(0), value: cellValueSchema }),
  z.object({ type: z.literal("color"), previousValue: cellValueSchema, value: cellValueSchema }),
  z.object({ type: z.literal("method"), method: methodSchema }),
]);

const REVIEW_FORMAT = {
  version: 1,
  schema: z.object({ scanId: z.uuid(), name: patternNameSchema, edits: z.array(editSchema) }),
};

type StoredMatches = z.infer<typeof matchesSchema>;

/** A confidence takes one byte. It is rounded down, so an outlined cell stays outlined. */
const CONFIDENCE_SCALE = 255;

function encodeMatches({ cells, confidences }: CellMatches): StoredMatches {
  const cellCount = confidences.length;
  const bytes = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++)
    bytes[index] = confidences[index] * CONFIDENCE_SCALE;
  return { cells: encodeCells(cells), confidences: encodeBase64(bytes) };
}

function decodeMatches({ cells, confidences }: StoredMatches, cellCount: number): CellMatches {
  const bytes = decodeStoredBase64(confidences);
  if (bytes.length !== cellCount) throw new StoredDataError("corrupt");
  return {
    cells: decodeCells(cells, cellCount),
    confidences: Float32Array.from(bytes, (byte) => byte / CONFIDENCE_SCALE),
  };
}

export function serializeScan({ width, height, method, matches: { color, label } }: Scan): string {
  const matches = { color: encodeMatches(color), label: label && encodeMatches(label) };
  return serializeVersionedJson(SCAN_FORMAT, { width, height, method, matches });
}

export function parseScan(text: string): Omit<Scan, "id" | "sourceImage"> {
  const { matches, ...fields } = parseVersionedJson(SCAN_FORMAT, text);
  const cellCount = fields.width * fields.height;
  const color = decodeMatches(matches.color, cellCount);
  const label = matches.label && decodeMatches(matches.label, cellCount);
  return { ...fields, matches: { color, label } };
}

export function serializeReview({ scan, name, edits }: ScanDraft): string {
  return serializeVersionedJson(REVIEW_FORMAT, { scanId: scan.id, name, edits });
}

export function parseReview(text: string): z.infer<typeof REVIEW_FORMAT.schema> {
  return parseVersionedJson(REVIEW_FORMAT, text);
}
