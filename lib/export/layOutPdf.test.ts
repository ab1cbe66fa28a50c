import * as fc from "fast-check";

import { BOARD_SIDES } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";
import { createEmptyGrid, type Grid } from "@/lib/pattern/grid";
import { createRainbowGrid } from "@/test/createRainbowGrid";

import { layOutPdf } from "./layOutPdf";
import type { Rect } from "./painter";
import { PAPER_SIZES, planPdfPages, type PdfOptions } from "./planPdfPages";

const OPTIONS: PdfOptions = { paper: "a4", boardSide: 29, isMirrored: false };

const optionsArbitrary = fc.record({
  paper: fc.constantFrom("a4", "letter"),
  boardSide: fc.constantFrom(...BOARD_SIDES),
  pitchMm: fc.constantFrom(undefined, 5, 2.4, 2.75, 3.2),
  isMirrored: fc.boolean(),
});
const sideArbitrary = fc.integer({ min: 5, max: 200 });

function recordPages(grid: Grid, options: PdfOptions) {
  return layOutPdf(grid, options).map((drawPage) => {
    const rects: Rect[] = [];
    const texts: { text: string; x: number; y: number }[] = [];
    drawPage({
      fillRect: (rect) => rects.push(rect),
      drawText: (text, x, y) => texts.push({ text, x, y }),
    });
    return { rects, texts };
  });
}

test("every bead is on exactly one chart page", async () => {
  await fc.assert(
    fc.property(sideArbitrary, sideArbitrary, optionsArbitrary, (width, height, options) => {
      const pageCounts = new Uint8Array(width * height);
      const grid = { width, height, cells: new Uint16Array(width * height) };
      for (const { region } of planPdfPages(grid, options).chartPages) {
        for (let row = region.row; row < region.row + region.height; row++) {
          for (let column = region.column; column < region.column + region.width; column++)
            pageCounts[row * width + column]++;
        }
      }
      expect(new Set(pageCounts)).toEqual(new Set([1]));
    }),
  );
});

test("nothing is drawn within 10 mm of the paper's edge", async () => {
  const margin = 28;
  await fc.assert(
    fc.property(sideArbitrary, sideArbitrary, optionsArbitrary, (width, height, options) => {
      const paper = PAPER_SIZES[options.paper];
      const outsideRects = recordPages(createRainbowGrid(width, height), options)
        .flatMap((page) => page.rects)
        .filter(
          (rect) =>
            Math.min(
              rect.x,
              rect.y,
              paper.width - rect.x - rect.width,
              paper.height - rect.y - rect.height,
            ) < margin,
        );
      expect(outsideRects).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test.each([5, 2.65])("a true-size page puts cells %d mm apart", (pitchMm) => {
  const grid = { width: 5, height: 5, cells: new Uint16Array(25) };
  const codes = recordPages(grid, { ...OPTIONS, pitchMm })[1].texts.filter(
    ({ text }) => text === "A1",
  );
  const distancesMm = [codes[1].x - codes[0].x, codes[5].y - codes[0].y].map(
    (points) => (points / 72) * 25.4,
  );
  expect(distancesMm).toEqual([expect.closeTo(pitchMm, 6), expect.closeTo(pitchMm, 6)]);
});

test("a legend of all 291 colors continues on a second page", () => {
  const legendTexts = recordPages(createRainbowGrid(60), OPTIONS)
    .slice(0, 2)
    .flatMap((page) => page.texts.map(({ text }) => text));
  expect(legendTexts).toEqual(expect.arrayContaining(PALETTE.map(({ code }) => code)));
});

test("a board without beads gets no page", () => {
  const grid = createEmptyGrid({ width: 58, height: 58 });
  grid.cells[58 * 58 - 1] = 0;
  expect(planPdfPages(grid, OPTIONS).chartPages).toMatchObject([
    { region: { column: 29, row: 29 } },
  ]);
});
