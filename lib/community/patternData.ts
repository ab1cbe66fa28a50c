import { ApiError } from "@/lib/api/apiError";
import type { PatternData } from "@/lib/api/generated/schemas";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";

const CELLS_BY_CODE = new Map<unknown, number>([
  [null, EMPTY_CELL],
  ...PALETTE.map(({ code, sortIndex }) => [code, sortIndex] as const),
]);

export function convertGridToPatternData({ width, height, cells }: Grid): PatternData {
  const codes = Array.from(cells, (cell) => (cell === EMPTY_CELL ? null : PALETTE[cell].code));
  return { width, height, codes };
}

/** Throws `malformed_response` unless `codes` holds a palette code or null for each cell. */
export function convertPatternDataToGrid({
  width,
  height,
  codes,
}: GridSize & { codes: unknown[] }): Grid {
  if (codes.length !== width * height) throw new ApiError("malformed_response");
  const cells = new Uint16Array(codes.length);
  for (let index = 0; index < codes.length; index++) {
    const cell = CELLS_BY_CODE.get(codes[index]);
    if (cell === undefined) throw new ApiError("malformed_response");
    cells[index] = cell;
  }
  return { width, height, cells };
}
