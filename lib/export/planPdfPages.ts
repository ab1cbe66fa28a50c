import { BOARD_SIDES } from "@/constants/limits";
import { splitIntoSections } from "@/lib/build/sections";
import type { CellRect } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import { cropGrid } from "@/lib/pattern/transformGrid";

export const POINTS_PER_MILLIMETER = 72 / 25.4;

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
} as const;

export const STANDARD_PITCH_MM = 5;
/** Makers' mini pegboards differ, so the user measures theirs. */
export const MINI_PITCH_MM = { min: 2.4, max: 3.2, initial: 2.7 } as const;

/** Points around the cells: clear of any printer's margin, with room for the header and footer. */
export const PAGE_MARGINS = { left: 42, right: 30, top: 100, bottom: 76 } as const;

/** Cell sizes of a chart that is fitted to the page, in points. The minimum keeps codes legible. */
const MIN_FITTED_CELL_SIZE = 10;
const MAX_FITTED_CELL_SIZE = 24;

const NO_OFFSET = { column: 0, row: 0 };

export type PdfOptions = {
  paper: keyof typeof PAPER_SIZES;
  /** Pegs on a side of the user's pegboard. */
  boardSide: number;
  /** The distance between pegs for a true-size print. Without it, cells fit the page. */
  pitchMm?: number;
  isMirrored: boolean;
};

/** A board, or a part of one that is too large for the paper. Numbers start at 1. */
export type ChartPage = {
  region: CellRect;
  boardNumber: number;
  partNumber: number;
  partCount: number;
};

export type PdfPlan = { cellSize: number; boardCount: number; chartPages: ChartPage[] };

/** The length of the fewest equal parts, none longer than `maxLength`. */
function divideEvenly(length: number, maxLength: number): number {
  return Math.ceil(length / Math.ceil(length / maxLength));
}

/** Gives each board with beads its own pages. An area without beads gets none. */
export function planPdfPages(grid: Grid, { paper, boardSide, pitchMm }: PdfOptions): PdfPlan {
  const areaWidth = PAPER_SIZES[paper].width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  const areaHeight = PAPER_SIZES[paper].height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
  const trueCellSize = pitchMm === undefined ? undefined : pitchMm * POINTS_PER_MILLIMETER;
  const minCellSize = trueCellSize ?? MIN_FITTED_CELL_SIZE;
  const partWidth = divideEvenly(
    Math.min(boardSide, grid.width),
    Math.floor(areaWidth / minCellSize),
  );
  const partHeight = divideEvenly(
    Math.min(boardSide, grid.height),
    Math.floor(areaHeight / minCellSize),
  );

  const partSize = { width: partWidth, height: partHeight };
  const boards = splitIntoSections(grid, { width: boardSide, height: boardSide }, NO_OFFSET);
  const chartPages = boards.flatMap((board, boardIndex) =>
    splitIntoSections(cropGrid(grid, board), partSize, NO_OFFSET).map((part, partIndex, parts) => ({
      region: { ...part, column: board.column + part.column, row: board.row + part.row },
      boardNumber: boardIndex + 1,
      partNumber: partIndex + 1,
      partCount: parts.length,
    })),
  );
  const fittedCellSize = Math.min(
    MAX_FITTED_CELL_SIZE,
    areaWidth / partWidth,
    areaHeight / partHeight,
  );
  return { cellSize: trueCellSize ?? fittedCellSize, boardCount: boards.length, chartPages };
}

/** A4, and the smallest common board that holds the pattern, or else the smallest board. */
export function createDefaultPdfOptions({ width, height }: Grid): PdfOptions {
  const boardSide = BOARD_SIDES.find((side) => side >= Math.max(width, height)) ?? BOARD_SIDES[0];
  return { paper: "a4", boardSide, isMirrored: false };
}
