import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkSize,
  type SkTypeface,
} from "@shopify/react-native-skia";

import { layOutChartImage } from "@/lib/export/chartImageLayout";
import { ALIGN_SHARES, PRINT_COLORS, type Painter, type Rect } from "@/lib/export/painter";
import type { Grid } from "@/lib/pattern/grid";

import { renderPng } from "./drawOffscreen";
import { getCenteredBaseline } from "./getCenteredBaseline";

const TITLE_FAMILY = "Title";
/** A title's font size as a share of its line's height. */
const TITLE_FONT_SHARE = 0.78;
/** Wider than any name, in pixels. */
const UNWRAPPED_WIDTH = 100_000;

function createPainter(canvas: SkCanvas, typeface: SkTypeface): Painter {
  const paint = Skia.Paint();
  // Without smoothing, a one-pixel line on a cell's edge stays one sharp pixel wide.
  paint.setAntiAlias(false);
  const font = Skia.Font(typeface);
  font.setSubpixel(true);
  const textWidths = new Map<string, number>();
  let [currentHex, currentFontSize] = ["", 0];

  function setColor(hex: string): void {
    if (hex !== currentHex) paint.setColor(Skia.Color(hex));
    currentHex = hex;
  }

  function setFontSize(fontSize: number): void {
    if (fontSize === currentFontSize) return;
    currentFontSize = fontSize;
    font.setSize(fontSize);
    textWidths.clear();
  }

  function measureWidth(text: string): number {
    const width =
      textWidths.get(text) ??
      font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, advance) => total + advance, 0);
    textWidths.set(text, width);
    return width;
  }

  return {
    fillRect(rect, hex) {
      setColor(hex);
      canvas.drawRect(rect, paint);
    },
    drawText(text, x, y, { fontSize, hex, align }) {
      setColor(hex);
      setFontSize(fontSize);
      canvas.drawText(
        text,
        x - measureWidth(text) * ALIGN_SHARES[align],
        getCenteredBaseline(y, fontSize),
        paint,
        font,
      );
    },
  };
}

/** A paragraph falls back to the system's fonts, so a name in any script is drawn. */
function drawTitle(canvas: SkCanvas, typeface: SkTypeface, text: string, rect: Rect): void {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, TITLE_FAMILY);
  const layOutLine = (fontSize: number): SkParagraph => {
    const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fontProvider)
      .pushStyle({ fontFamilies: [TITLE_FAMILY], fontSize, color: Skia.Color(PRINT_COLORS.ink) })
      .addText(text)
      .build();
    paragraph.layout(UNWRAPPED_WIDTH);
    return paragraph;
  };
  const fullSize = rect.height * TITLE_FONT_SHARE;
  const title = layOutLine(
    fullSize * Math.min(1, rect.width / layOutLine(fullSize).getLongestLine()),
  );
  title.paint(canvas, rect.x, rect.y + (rect.height - title.getHeight()) / 2);
}

/** The chart with codes, rulers and a legend, as a PNG. `isMirrored` only labels it. */
export function renderChartImage(
  typeface: SkTypeface,
  name: string,
  grid: Grid,
  isMirrored: boolean,
): Uint8Array {
  const layout = layOutChartImage(grid, isMirrored);
  return renderPng(layout, (canvas) => {
    layout.draw(createPainter(canvas, typeface));
    drawTitle(canvas, typeface, name, layout.titleRect);
  });
}

export function renderTitleImage(typeface: SkTypeface, text: string, size: SkSize): Uint8Array {
  return renderPng(size, (canvas) => drawTitle(canvas, typeface, text, { x: 0, y: 0, ...size }));
}
