import {
  PDFDocument,
  PrintScaling,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from "@cantoo/pdf-lib";

import type { Grid } from "@/lib/pattern/grid";

import { layOutPdf } from "./layOutPdf";
import { paintPdfPage } from "./pdfPainter";
import { PAGE_MARGINS, PAPER_SIZES, type PdfOptions } from "./planPdfPages";

/** In points. */
const TITLE_FONT_SIZE = 17;
const TITLE_BASELINE = 54;
const TITLE_LINE_HEIGHT = 22;
const TITLE_DESCENT = 5;
/** Pixels a point in a title that is drawn as an image: 288 dots an inch. */
const TITLE_IMAGE_SCALE = 4;

/** Draws one line of text in any script as a PNG of the given size. */
export type TitleRenderer = (text: string, size: { width: number; height: number }) => Uint8Array;

/** PDF's built-in fonts cover Western European letters only, so any other name becomes an image. */
async function prepareTitle(
  document: PDFDocument,
  font: PDFFont,
  name: string,
  width: number,
  renderTitle: TitleRenderer,
): Promise<(page: PDFPage) => void> {
  const x = PAGE_MARGINS.left;
  const supportedCodePoints = new Set(font.getCharacterSet());
  if (
    Array.from(name).every((character) => supportedCodePoints.has(character.codePointAt(0) ?? 0))
  ) {
    const size = Math.min(TITLE_FONT_SIZE, width / font.widthOfTextAtSize(name, 1));
    return (page) => page.drawText(name, { x, y: page.getHeight() - TITLE_BASELINE, size, font });
  }

  const height = TITLE_LINE_HEIGHT;
  const pixelSize = {
    width: Math.round(width * TITLE_IMAGE_SCALE),
    height: height * TITLE_IMAGE_SCALE,
  };
  const image = await document.embedPng(renderTitle(name, pixelSize));
  return (page) =>
    page.drawImage(image, {
      x,
      y: page.getHeight() - TITLE_BASELINE - TITLE_DESCENT,
      width,
      height,
    });
}

/** `grid` is drawn as given: `options.isMirrored` only labels the pages. */
export async function createChartPdf(
  name: string,
  grid: Grid,
  options: PdfOptions,
  renderTitle: TitleRenderer,
): Promise<Uint8Array> {
  const { width, height } = PAPER_SIZES[options.paper];
  const document = await PDFDocument.create();
  document.setTitle(name);
  document.setCreator("Peglight");
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const titleWidth = width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  const drawTitle = await prepareTitle(document, font, name, titleWidth, renderTitle);
  for (const drawPage of layOutPdf(grid, options)) {
    const page = document.addPage([width, height]);
    drawTitle(page);
    paintPdfPage(page, font, drawPage);
  }
  return document.save();
}
