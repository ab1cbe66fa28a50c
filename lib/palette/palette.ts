import mardChart from "@/assets/palette/mard.json";
import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import { parseHexColor, type Rgb } from "@/lib/color/rgb";

export type PaletteColor = {
  code: string;
  name: string;
  hex: string;
  /** The index in `PALETTE`. Pattern cells store it, so the order is part of the stored format. */
  sortIndex: number;
  /** The letters of the code, such as "A" or "ZG". */
  series: string;
  /** The size of the smallest retail kit that holds this color. */
  minKitSize: number;
  rgb: Rgb;
  lab: Lab;
};

const STANDARD_COLOR_COUNT = 221;
const CLEAR_BEAD_CODES = ["H1", "T1"];

export const PALETTE: readonly PaletteColor[] = mardChart.map((entry, sortIndex) => {
  const rgb = parseHexColor(entry.hex);
  const lab = convertRgbToLab(rgb.red, rgb.green, rgb.blue);
  return { ...entry, sortIndex, series: entry.code.replace(/\d+$/, ""), rgb, lab };
});

/** A clear bead is see-through, so it cannot stand for the white that its hex value suggests. */
export function isClearBead({ code }: PaletteColor): boolean {
  return CLEAR_BEAD_CODES.includes(code);
}

/** The candidates for a match by color alone: no special finish and no clear bead. */
export const OPAQUE_STANDARD_COLORS: readonly PaletteColor[] = PALETTE.filter(
  (color) => color.minKitSize <= STANDARD_COLOR_COUNT && !isClearBead(color),
);

const COLORS_BY_CODE = new Map(PALETTE.map((color) => [color.code, color]));

/** Converts a typed code to the chart's spelling: " a01" and full-width "Ａ１" both give "A1". */
export function normalizeCode(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s-]/g, "")
    .replace(/^([A-Z]+)0+/, "$1");
}

export function findColorByCode(text: string): PaletteColor | undefined {
  return COLORS_BY_CODE.get(text) ?? COLORS_BY_CODE.get(normalizeCode(text));
}

/** For a code that has already been validated. Throws on any other. */
export function getColorByCode(code: string): PaletteColor {
  const color = findColorByCode(code);
  if (!color) throw new RangeError(`code ${JSON.stringify(code)} is not in the palette`);
  return color;
}
