import { normalizeCode, type PaletteColor } from "./palette";

/** Filters by code prefix or, when no code matches, by name. Keeps the order of `colors`. */
export function searchColors(colors: readonly PaletteColor[], query: string): PaletteColor[] {
  const codePrefix = normalizeCode(query);
  const codeMatches = colors.filter((color) => color.code.startsWith(codePrefix));
  if (codeMatches.length > 0) return codeMatches;
  const nameFragment = query.trim().toLowerCase();
  return colors.filter((color) => color.name.toLowerCase().includes(nameFragment));
}
