"worklet";

/** sRGB channels in the range 0 to 255. */
export type Rgb = { red: number; green: number; blue: number };

/** Parses `#RRGGBB`. */
export function parseHexColor(hex: string): Rgb {
  const value = Number.parseInt(hex.slice(1), 16);
  return { red: value >> 16, green: (value >> 8) & 0xff, blue: value & 0xff };
}
