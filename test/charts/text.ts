import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { create, type Font } from "fontkit";

/** All under the SIL Open Font License. */
const FONT_FILES = {
  inter: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  interSemiBold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  nunitoBold: "@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf",
  arimo: "@fontsource/arimo/files/arimo-latin-400-normal.woff2",
  arimoBold: "@fontsource/arimo/files/arimo-latin-700-normal.woff2",
  jetBrainsMono: "@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2",
  jetBrainsMonoBold: "@fontsource/jetbrains-mono/files/jetbrains-mono-latin-700-normal.woff2",
  lexend: "@fontsource/lexend/files/lexend-latin-400-normal.woff2",
  robotoCondensed: "@fontsource/roboto-condensed/files/roboto-condensed-latin-400-normal.woff2",
  tinosBold: "@fontsource/tinos/files/tinos-latin-700-normal.woff2",
};

/** The share of the text's width that lies left of its `x`. */
const ANCHOR_SHARES = { left: 0, center: 0.5, right: 1 };

export type FontName = keyof typeof FONT_FILES;
export const FONT_NAMES = Object.keys(FONT_FILES) as FontName[];

export type TextOptions = {
  font: FontName;
  /** The height of a capital letter, in pixels. */
  height: number;
  color: string;
  /** Wider text shrinks to this many pixels. */
  maxWidth?: number;
  align?: keyof typeof ANCHOR_SHARES;
  /** Degrees by which the text leans to the right. */
  slant?: number;
};

const resolveModule = createRequire(path.resolve("package.json")).resolve;
const fonts = new Map<FontName, Font>();

function loadFont(name: FontName): Font {
  if (!fonts.has(name))
    fonts.set(name, create(readFileSync(resolveModule(FONT_FILES[name]))) as Font);
  return fonts.get(name)!;
}

/** SVG outlines of `text`, centered vertically on `y`. Outlines need no font on the machine. */
export function drawText(text: string, x: number, y: number, options: TextOptions): string {
  const font = loadFont(options.font);
  let width = 0;
  let outline = "";
  for (const glyph of font.glyphsForString(text)) {
    outline += glyph.path.translate(width, 0).toSVG();
    width += glyph.advanceWidth;
  }
  const scale = Math.min(options.height / font.capHeight, (options.maxWidth ?? Infinity) / width);
  const left = x - width * scale * ANCHOR_SHARES[options.align ?? "center"];
  const shear = scale * Math.tan(((options.slant ?? 0) * Math.PI) / 180);
  const baseline = y + (font.capHeight * scale) / 2;
  const transform = `matrix(${scale} 0 ${shear} ${-scale} ${left} ${baseline})`;
  return `<path fill="${options.color}" transform="${transform}" d="${outline}"/>`;
}
