import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";
import { findColorByCode } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { parseWholeNumber } from "../parseWholeNumber";
import { quantitySchema } from "../stock";
import { findLayout, type Layout } from "./findLayout";
import { describeBrandConflict, findOtherBrand, type BrandHeading } from "./otherBrands";
import { readColumnPair, readFreeFormPairs, type Pair } from "./readPairs";
import { splitRows, type Row } from "./splitRows";

export type UnreadLine = { lineNumber: number; text: string; reason: string };

export type StockList = {
  /** In palette order. The quantities of a repeated code are added up. */
  beadCounts: BeadCount[];
  unreadLines: UnreadLine[];
};

const MAX_QUANTITY_TEXT = formatNumber(MAX_STOCK_QUANTITY);
const OTHER_UNIT =
  "(?:(?:(?:bag|pack|packet|package|pk|pkg|tube|jar|bottle|tub|gram|gr|g|kg|ounce|oz|pound|lb)s?|box(?:es)?|thousand|k)\\b|[包袋盒瓶克])";
const UNIT_CELL = new RegExp(`^${OTHER_UNIT}$`, "i");
const UNIT_HEADING = new RegExp(`(?<![a-z])${OTHER_UNIT}`, "i");
/** A digit after the unit makes it the start of a code, as in "A1 100 G-5 20". */
const NUMBER_WITH_UNIT = new RegExp(`\\d ?${OTHER_UNIT}(?![ -]?\\d)`, "i");
/** Such as "2 x 500". Its first number is not the end of a code, as it is in "A-1 x500". */
const PRODUCT = /(?<!\b[a-z]{1,2}[- ])\b\d+ ?[x×*] ?\d/i;

function readPairs({ cells }: Row, { columns }: Layout): Pair[] {
  return columns && cells.length > 1 ? [readColumnPair(cells, columns)] : readFreeFormPairs(cells);
}

function hasOtherUnit({ cells, text }: Row, { header, columns }: Layout): boolean {
  if (columns && cells.length > 1) {
    return UNIT_CELL.test(cells[columns.quantityIndex + 1] ?? "");
  }
  const headings = header?.cells.slice(1) ?? [];
  return (
    NUMBER_WITH_UNIT.test(text) ||
    PRODUCT.test(text) ||
    cells.some((cell) => UNIT_CELL.test(cell)) ||
    headings.some((heading) => UNIT_HEADING.test(heading))
  );
}

function findRowProblem(row: Row, pairs: Pair[], layout: Layout): string | undefined {
  if (row.hasOpenQuote) return "A quotation mark is out of place. Later lines may be missing too.";
  if (findOtherBrand(row.text)) return "This is another brand's code. Use MARD codes.";
  if (hasOtherUnit(row, layout)) return "Give the quantity as a number of beads.";
  return pairs.length === 0 ? "No color code." : undefined;
}

/**
 * Returns the reason if the pair cannot be read. "A1,1,500" is 1,500 beads if `hasOneNumberColumn`,
 * and ambiguous otherwise.
 */
function readBeadCount(
  { codeText, numberTexts }: Pair,
  hasOneNumberColumn: boolean,
  brandHeading: BrandHeading | undefined,
): BeadCount | string {
  const color = findColorByCode(codeText);
  if (!color) return codeText ? `“${codeText}” isn't in the color chart.` : "No color code.";
  const brandConflict = brandHeading && describeBrandConflict(color, brandHeading);
  if (brandConflict) return brandConflict;
  if (numberTexts.length === 0) return `No quantity for ${color.code}.`;

  const quantityText = numberTexts.join(",");
  const count = parseWholeNumber(quantityText);
  const isGrouped = /,\d{3}$/.test(quantityText) && !Number.isNaN(count);
  if (numberTexts.length > 1 && !(isGrouped && (hasOneNumberColumn || /,0/.test(quantityText)))) {
    return `More than one number for ${color.code}. Keep one, or head its column “Quantity”.`;
  }
  if (!quantitySchema.safeParse(count).success) {
    return `“${quantityText}” isn't a whole number from 0 to ${MAX_QUANTITY_TEXT}.`;
  }
  return { colorIndex: color.sortIndex, count };
}

/** Reads codes and quantities from a spreadsheet's CSV or from typed notes. */
export function parseStockList(text: string): StockList {
  const layout = findLayout(splitRows(text));
  const rows = layout.dataRows.map((row) => ({ row, pairs: readPairs(row, layout) }));
  const hasOneNumberColumn = rows.some(({ pairs }) =>
    pairs.some(({ numberTexts }) => numberTexts.length === 1),
  );
  const countsByColor = new Map<number, number>();

  /** Returns the reason if `pair` is not added. */
  function addPair(pair: Pair, brandHeading: BrandHeading | undefined): string | undefined {
    const beadCount = readBeadCount(pair, hasOneNumberColumn, brandHeading);
    if (typeof beadCount === "string") return beadCount;
    const total = (countsByColor.get(beadCount.colorIndex) ?? 0) + beadCount.count;
    if (total > MAX_STOCK_QUANTITY) return `This color adds up to more than ${MAX_QUANTITY_TEXT}.`;
    countsByColor.set(beadCount.colorIndex, total);
    return undefined;
  }

  const unreadLines = rows.flatMap(({ row, pairs }) => {
    const reason =
      findRowProblem(row, pairs, layout) ??
      pairs
        .map((pair) => addPair(pair, row.brandHeading))
        .filter(Boolean)
        .join(" ");
    return reason ? { lineNumber: row.lineNumber, text: row.text, reason } : [];
  });
  const beadCounts = Array.from(countsByColor, ([colorIndex, count]) => ({ colorIndex, count }));
  beadCounts.sort((first, second) => first.colorIndex - second.colorIndex);
  return { beadCounts, unreadLines };
}
