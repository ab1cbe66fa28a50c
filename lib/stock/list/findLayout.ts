import { findColorByCode } from "@/lib/palette/palette";

import { containsMardName, findOtherBrand, type BrandHeading } from "./otherBrands";
import { hasOnlyPairs, isCodeLike, splitWords } from "./readPairs";
import type { Row } from "./splitRows";

export type Columns = { codeIndex: number; quantityIndex: number; columnCount: number };

type DataRow = Row & { brandHeading?: BrandHeading };

export type Layout = {
  header?: Row;
  /** Known only if the header names exactly one quantity column. */
  columns?: Columns;
  dataRows: DataRow[];
};

const QUANTITY_HEADING =
  /^((bead|total) ?)?(quantity|qty|count|amount|beads|pieces|pcs|(in )?stock|owned|on hand|数量|库存|颗数)\.?( ?\(?(beads|pcs|owned)\)?)?$/i;
const CODE_HEADING = /code|colou?r|色号/i;
const TOTAL_LABEL = /^((grand |sub)?total|sum)\b|^(合计|总计)/i;

function findQuantityColumns({ cells }: Row): number[] {
  return cells.flatMap((cell, index) =>
    QUANTITY_HEADING.test(cell.replaceAll("_", " ")) ? index : [],
  );
}

function isNamedHeader(row: Row): boolean {
  return row.cells.filter(Boolean).length > 1 && findQuantityColumns(row).length > 0;
}

function hasCodeLikeWord({ cells }: Row): boolean {
  return cells.flatMap(splitWords).some(isCodeLike);
}

/** The header names a quantity column or, failing that, is the last line without a digit. */
function findHeaderIndex(rows: Row[]): number {
  const namedIndex = rows.findIndex(isNamedHeader);
  const firstCodeCellIndex = rows.findIndex(({ cells }) => cells.some(findColorByCode));
  if (namedIndex >= 0 && namedIndex < firstCodeCellIndex) return namedIndex;

  const firstCodeIndex = rows.findIndex(hasCodeLikeWord);
  return rows.slice(0, Math.max(0, firstCodeIndex)).findLastIndex(({ text }) => !/\d/.test(text));
}

/** Box numbers and another brand's codes can look like MARD codes, so the heading counts first. */
function rankCodeHeading(heading: string): number {
  if (containsMardName(heading)) return 3;
  if (findOtherBrand(heading)) return 0;
  return CODE_HEADING.test(heading) ? 2 : 1;
}

function findCodeColumn(header: Row, dataRows: Row[]): number {
  const candidates = header.cells
    .map((heading, index) => ({
      index,
      rank: rankCodeHeading(heading),
      codeCount: dataRows.filter(({ cells }) => findColorByCode(cells[index] ?? "")).length,
    }))
    .filter(({ codeCount }) => codeCount > 0)
    .sort((first, second) => second.rank - first.rank || second.codeCount - first.codeCount);
  return candidates.at(0)?.index ?? 0;
}

function findColumns(header: Row, dataRows: Row[]): Columns | undefined {
  const quantityIndexes = findQuantityColumns(header);
  if (!isNamedHeader(header) || quantityIndexes.length > 1) return undefined;
  return {
    codeIndex: findCodeColumn(header, dataRows),
    quantityIndex: quantityIndexes[0],
    columnCount: header.cells.length,
  };
}

/** Gives each row the nearest brand heading above it. A heading that names MARD ends its scope. */
function addBrandHeadings(rows: Row[], headerIndex: number): DataRow[] {
  let brandHeading: BrandHeading | undefined;
  return rows.map((row, index) => {
    const text = row.cells.join(" ");
    const brand = findOtherBrand(text);
    const namesMard = containsMardName(text);
    if ((brand || namesMard) && (index <= headerIndex || !hasCodeLikeWord(row))) {
      brandHeading = brand && !namesMard ? { brand, lineNumber: row.lineNumber } : undefined;
    }
    return { ...row, brandHeading };
  });
}

/** Removes the title, the header, its repeats and any total from the data rows. */
export function findLayout(rows: Row[]): Layout {
  const headerIndex = findHeaderIndex(rows);
  const header: Row | undefined = rows[headerIndex];
  const dataRows = addBrandHeadings(rows, headerIndex)
    .filter(({ cells }, index) => index > headerIndex || hasOnlyPairs(cells))
    .filter(({ text }) => text !== header?.text)
    .filter(({ cells }) => !TOTAL_LABEL.test(cells.find(Boolean) ?? ""));
  return { header, columns: header && findColumns(header, dataRows), dataRows };
}
