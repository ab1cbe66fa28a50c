import { randomUUID } from "node:crypto";

import type { Grid } from "@/lib/pattern/grid";
import type { CellMatches } from "@/lib/recognition/types";
import type { Scan, ScanDraft } from "@/lib/review/scanDraft";

import { parseLetterGrid } from "./letterGrid";

const DEFAULT_GRID = parseLetterGrid(["aabb.", "aabb.", "aacc.", "aacc.", "a...."]);

/** The cells of `grid`, all certain except those at `outlinedIndexes`. */
export function createMatches({ cells }: Grid, outlinedIndexes: number[] = []): CellMatches {
  const confidences = Float32Array.from(cells, (_, index) =>
    outlinedIndexes.includes(index) ? 0.2 : 1,
  );
  return { cells, confidences };
}

export function createScan(grid = DEFAULT_GRID, overrides: Partial<Scan> = {}): Scan {
  return {
    id: randomUUID(),
    width: grid.width,
    height: grid.height,
    method: "color",
    matches: { color: createMatches(grid) },
    sourceImage: Uint8Array.of(1, 2, 3),
    ...overrides,
  };
}

export function createScanDraft(overrides: Partial<ScanDraft> = {}): ScanDraft {
  return { scan: createScan(), name: "My scan", edits: [], ...overrides };
}
