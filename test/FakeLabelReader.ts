import { getColorByCode, PALETTE } from "@/lib/palette/palette";
import type { LabelReader } from "@/lib/recognition/labels/labelReader";

/** Reads every label as `code`. Without a code, it finds every cell blank. */
export function createFakeLabelReader(code?: string): LabelReader {
  const codes = new Float32Array(PALETTE.length);
  if (code === undefined) return () => ({ blank: 1, text: 0, codes });
  codes[getColorByCode(code).sortIndex] = 1;
  return () => ({ blank: 0, text: 1, codes });
}
