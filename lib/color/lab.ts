"worklet";

/** CIELAB under D65. */
export type Lab = { l: number; a: number; b: number };

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function compressTristimulus(value: number): number {
  return value > 216 / 24389 ? Math.cbrt(value) : ((24389 / 27) * value + 16) / 116;
}

/** Converts sRGB channels in the range 0 to 255. */
export function convertRgbToLab(red: number, green: number, blue: number): Lab {
  const r = linearizeChannel(red);
  const g = linearizeChannel(green);
  const b = linearizeChannel(blue);
  const x = compressTristimulus((0.4124564 * r + 0.3575761 * g + 0.1804375 * b) / 0.95047);
  const y = compressTristimulus(0.2126729 * r + 0.7151522 * g + 0.072175 * b);
  const z = compressTristimulus((0.0193339 * r + 0.119192 * g + 0.9503041 * b) / 1.08883);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}
