import { randomUUID } from "node:crypto";

import { getColorByCode } from "@/lib/palette/palette";
import { createEmptyGrid, EMPTY_CELL, type Grid } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";

/** A valid pattern: an empty 5 × 5 canvas, unless `fields` say otherwise. */
export function createPattern(fields: Partial<Pattern> = {}): Pattern {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    name: "Test pattern",
    source: "canvas",
    createdAt: now,
    updatedAt: now,
    ...createEmptyGrid({ width: fields.width ?? 5, height: fields.height ?? 5 }),
    ...fields,
  };
}

/** Builds a grid from rows of letters, with a code for each letter. "." is empty. */
export function createArtGrid(rows: string[], codes: Record<string, string>): Grid {
  const cells = Uint16Array.from(rows.join(""), (letter) =>
    letter === "." ? EMPTY_CELL : getColorByCode(codes[letter]).sortIndex,
  );
  return { width: rows[0].length, height: rows.length, cells };
}
