/** Design tokens. `tailwind.config.ts` exposes each one as a class, such as `bg-surface`. */
export const colors = {
  background: "#0a0e1a",
  /** The backdrop of photos and of the LED board. */
  stage: "#05070f",
  surface: "#141927",
  raised: "#1e2535",
  selected: "#2b3448",
  border: "#232e42",
  foreground: "#f5f0e8",
  muted: "#8b9bb0",
  accent: "#c9a84c",
  danger: "#e05252",
  dangerText: "#ff8a8a",
  success: "#4ade80",
  /** The outline of a cell that needs the user's attention. */
  highlight: "#22d3ee",
  pegboard: "#f5f0e8",
  peg: "#d9d1c0",
} as const;

export type ColorToken = keyof typeof colors;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  display: "Nunito_800ExtraBold",
} as const;

export const radii = { tile: 10, card: 14, sheet: 28 } as const;

export const SCREEN_PADDING = 16;
export const TAB_BAR_HEIGHT = 56;
