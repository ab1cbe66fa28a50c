import { ApiError } from "@/lib/api/apiError";
import type { PatternData } from "@/lib/api/generated/schemas";
import { findColorByCode, PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

export function convertGridToPatternData({ width, height, cells }: Grid): PatternData {
  const codes = Array.from(cells, (cell) => (cell === EMPTY_CELL ? null : PALETTE[cell].code));
  return { width, height, codes };
}

/** Throws `malformed_response` if `codes` has the wrong length or a code outside the palette. */
export function convertPatternDataToGrid({ width, height, codes }: PatternData): Grid {
  if (codes.length !== width * height) throw new ApiError("malformed_response");
  const cells = new Uint16Array(codes.length);
  codes.forEach((code, index) => {
    const cell = code === null ? EMPTY_CELL : findColorByCode(code)?.sortIndex;
    if (cell === undefined) throw new ApiError("malformed_response");
    cells[index] = cell;
  });
  return { width, height, cells };
}
