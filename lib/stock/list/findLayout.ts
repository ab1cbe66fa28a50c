import { findColorByCode } from "@/lib/palette/palette";

import { isCodeLike, splitWords } from "./readPairs";
import type { Row } from "./splitRows";

export type Columns = { codeIndex: number; quantityIndex: number; columnCount: number };

export type Layout = {
  header?: Row;
  /** Known only if the header names exactly one quantity column. */
  columns?: Columns;
  dataRows: Row[];
};

const QUANTITY_HEADING =
  /^((bead|total) ?)?(quantity|qty|count|amount|beads|pieces|pcs|(in )?stock|owned|on hand|数量|库存|颗数)\.?( ?\(?(beads|pcs|owned)\)?)?$/i;
const TOTAL_LABEL = /^((grand |sub)?total|sum)\b|^(合计|总计)/i;

function findQuantityColumns({ cells }: Row): number[] {
  return cells.flatMap((cell, index) =>
    QUANTITY_HEADING.test(cell.replaceAll("_", " ")) ? index : [],
  );
}

function isNamedHeader(row: Row): boolean {
  return row.cells.filter(Boolean).length > 1 && findQuantityColumns(row).length > 0;
}

/** The header names a quantity column or, failing that, is the last line without a digit. */
function findHeaderIndex(rows: Row[]): number {
  const namedIndex = rows.findIndex(isNamedHeader);
  const firstCodeCellIndex = rows.findIndex(({ cells }) => cells.some(findColorByCode));
  if (namedIndex >= 0 && namedIndex < firstCodeCellIndex) return namedIndex;

  const firstCodeIndex = rows.findIndex(({ cells }) => cells.flatMap(splitWords).some(isCodeLike));
  return rows.slice(0, Math.max(0, firstCodeIndex)).findLastIndex(({ text }) => !/\d/.test(text));
}

function findColumns(header: Row, dataRows: Row[]): Columns | undefined {
  const quantityIndexes = findQuantityColumns(header);
  if (!isNamedHeader(header) || quantityIndexes.length > 1) return undefined;
  const codeCounts = header.cells.map(
    (_, index) => dataRows.filter(({ cells }) => findColorByCode(cells[index] ?? "")).length,
  );
  return {
    codeIndex: codeCounts.indexOf(Math.max(...codeCounts)),
    quantityIndex: quantityIndexes[0],
    columnCount: header.cells.length,
  };
}

/** Sets aside the title, the header, its repeats and any total. */
export function findLayout(rows: Row[]): Layout {
  const headerIndex = findHeaderIndex(rows);
  const header: Row | undefined = rows[headerIndex];
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(({ text }) => text !== header?.text)
    .filter(({ cells }) => !TOTAL_LABEL.test(cells.find(Boolean) ?? ""));
  return { header, columns: header && findColumns(header, dataRows), dataRows };
}
