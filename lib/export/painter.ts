export type Rect = { x: number; y: number; width: number; height: number };

export type TextStyle = { fontSize: number; hex: string; align: "left" | "center" | "right" };

/** What a chart is drawn with, for a PNG or a PDF page. The origin is the top left. */
export type Painter = {
  fillRect(rect: Rect, hex: string): void;
  /** Draws the app's own Latin text, with its capitals centered on `y`. */
  drawText(text: string, x: number, y: number, style: TextStyle): void;
};

export const PRINT_COLORS = {
  paper: "#ffffff",
  ink: "#111111",
  mutedInk: "#5b6472",
  emptyTint: "#f3f0ea",
  thinLine: "#b4b4b4",
  heavyLine: "#4a4a4a",
} as const;

/** The share of a text's width that lies left of its `x`. */
export const ALIGN_SHARES = { left: 0, center: 0.5, right: 1 } as const;
