import type { PDFFont, PDFPage } from "@cantoo/pdf-lib";

import { parseHexColor } from "@/lib/color/rgb";

import { ALIGN_SHARES, type Painter } from "./painter";

/** Helvetica's capital height, as a share of the font size. */
const CAP_HEIGHT_RATIO = 0.718;

function roundCoordinate(points: number): number {
  return Math.round(points * 1000) / 1000;
}

/**
 * Runs `draw` on the page. It writes the content stream as text, because pdf-lib's own drawing
 * methods build a dozen objects a call, which is too slow for 40,000 cells.
 */
export function paintPdfPage(page: PDFPage, font: PDFFont, draw: (painter: Painter) => void): void {
  const pageHeight = page.getHeight();
  const fontName = page.node.newFontDictionary(font.name, font.ref).toString();
  const operators: string[] = [];
  const encodedTexts = new Map<string, { operand: string; unitWidth: number }>();
  let currentHex = "";

  function setFillColor(hex: string): void {
    if (hex === currentHex) return;
    currentHex = hex;
    const { red, green, blue } = parseHexColor(hex);
    operators.push(
      `${[red, green, blue].map((channel) => roundCoordinate(channel / 255)).join(" ")} rg`,
    );
  }

  draw({
    fillRect({ x, y, width, height }, hex) {
      setFillColor(hex);
      operators.push(
        `${[x, pageHeight - y - height, width, height].map(roundCoordinate).join(" ")} re f`,
      );
    },
    drawText(text, x, y, { fontSize, hex, align }) {
      const encoded = encodedTexts.get(text) ?? {
        operand: font.encodeText(text).toString(),
        unitWidth: font.widthOfTextAtSize(text, 1),
      };
      encodedTexts.set(text, encoded);
      const left = roundCoordinate(x - encoded.unitWidth * fontSize * ALIGN_SHARES[align]);
      const baseline = roundCoordinate(pageHeight - y - (fontSize * CAP_HEIGHT_RATIO) / 2);
      setFillColor(hex);
      operators.push(
        `BT ${fontName} ${roundCoordinate(fontSize)} Tf ${left} ${baseline} Td ${encoded.operand} Tj ET`,
      );
    },
  });

  const { context } = page.doc;
  const content = new TextEncoder().encode(`q\n${operators.join("\n")}\nQ`);
  page.node.addContentStream(context.register(context.stream(content)));
}
