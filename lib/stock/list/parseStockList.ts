import { MAX_STOCK_QUANTITY } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";
import { findColorByCode } from "@/lib/palette/palette";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { parseWholeNumber } from "../parseWholeNumber";
import { quantitySchema } from "../stock";
import { findLayout, type Layout } from "./findLayout";
import { readColumnPair, readFreeFormPairs, type Pair } from "./readPairs";
import { splitRows, type Row } from "./splitRows";

export type UnreadLine = { lineNumber: number; text: string; reason: string };

export type StockList = {
  /** In palette order. The quantities of a repeated code are added up. */
  beadCounts: BeadCount[];
  unreadLines: UnreadLine[];
};

const MAX_QUANTITY_TEXT = formatNumber(MAX_STOCK_QUANTITY);
/** Hama's H01 and MARD's H1 are different beads. */
const OTHER_BRAND = /\b(perler|hama|artkal)\b/i;
const OTHER_UNIT = /\b(bags?|packs?|box(es)?|grams?|g|kg|oz)\b|[包袋克]/i;
const NUMBER_WITH_OTHER_UNIT =
  /\d ?((bags?|packs?|box(es)?|grams?|g|kg|oz|k)\b(?![ -]?\d)|[包袋克])/i;

function readPairs({ cells }: Row, { columns }: Layout): Pair[] {
  return columns && cells.length > 1 ? [readColumnPair(cells, columns)] : readFreeFormPairs(cells);
}

function findRowProblem(row: Row, pairs: Pair[], { header, columns }: Layout): string | undefined {
  if (row.hasOpenQuote) return "A quotation mark is out of place. Later lines may be missing too.";
  if (row.cells.some((cell) => OTHER_BRAND.test(cell) && (!columns || !cell.includes(" ")))) {
    return "This is another brand's code. Use MARD codes.";
  }
  const hasUnitHeading = header?.cells.slice(1).some((cell) => OTHER_UNIT.test(cell));
  if (!columns && (hasUnitHeading || NUMBER_WITH_OTHER_UNIT.test(row.text))) {
    return "Give the quantity as a number of beads.";
  }
  return pairs.length === 0 ? "No color code." : undefined;
}

/**
 * Returns the reason if the pair cannot be read. "A1,1,500" is 1,500 beads if `hasOneNumberColumn`,
 * and ambiguous otherwise.
 */
function readBeadCount(
  { codeText, numberTexts }: Pair,
  hasOneNumberColumn: boolean,
): BeadCount | string {
  const color = findColorByCode(codeText);
  if (!color) return codeText ? `“${codeText}” isn't in the color chart.` : "No color code.";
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
  function addPair(pair: Pair): string | undefined {
    const beadCount = readBeadCount(pair, hasOneNumberColumn);
    if (typeof beadCount === "string") return beadCount;
    const total = (countsByColor.get(beadCount.colorIndex) ?? 0) + beadCount.count;
    if (total > MAX_STOCK_QUANTITY) return `This color adds up to more than ${MAX_QUANTITY_TEXT}.`;
    countsByColor.set(beadCount.colorIndex, total);
    return undefined;
  }

  const unreadLines = rows.flatMap(({ row, pairs }) => {
    const reason =
      findRowProblem(row, pairs, layout) ?? pairs.map(addPair).filter(Boolean).join(" ");
    return reason ? { lineNumber: row.lineNumber, text: row.text, reason } : [];
  });
  const beadCounts = Array.from(countsByColor, ([colorIndex, count]) => ({ colorIndex, count }));
  beadCounts.sort((first, second) => first.colorIndex - second.colorIndex);
  return { beadCounts, unreadLines };
}
