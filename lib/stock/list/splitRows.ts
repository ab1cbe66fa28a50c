import Papa from "papaparse";

import { findColorByCode } from "@/lib/palette/palette";

export type Row = { lineNumber: number; text: string; cells: string[]; hasOpenQuote: boolean };

const DELIMITERS = ["\t", ";", "|", ","];
const DETECTION_ROW_COUNT = 50;
/** Invisible, such as the zero-width spaces and direction marks in text copied from a chat. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

function countRowsWithCodeCell(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: DETECTION_ROW_COUNT });
  return data.filter((cells) => cells.length > 1 && cells.some(findColorByCode)).length;
}

/**
 * Chooses the delimiter that leaves a color code alone in a cell most often. Papa's own detection
 * compares cell counts, which a title or a thousands separator misleads.
 */
function detectDelimiter(text: string): string {
  const rowCounts = DELIMITERS.map((delimiter) => countRowsWithCodeCell(text, delimiter));
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** The rows with a letter or digit, with trimmed cells. A row without a delimiter has one cell. */
export function splitRows(input: string): Row[] {
  const text = input.normalize("NFKC").replace(FORMAT_CHARACTERS, "").replace(/\r\n?/g, "\n");
  const delimiter = detectDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  const brokenRowIndexes = new Set(errors.map((error) => error.row));

  let nextLineNumber = 1;
  return data
    .map((cells, rowIndex) => {
      const lines = cells.join(delimiter).split("\n");
      const lineNumber = nextLineNumber;
      nextLineNumber += lines.length;
      return {
        lineNumber,
        text: lines[0].trim(),
        cells: cells.map((cell) => cell.trim()),
        hasOpenQuote: brokenRowIndexes.has(rowIndex),
      };
    })
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}
