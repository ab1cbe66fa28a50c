import { findColorByCode } from "@/lib/palette/palette";

import type { Columns } from "./findLayout";

/** A code as written, and each number written with it. */
export type Pair = { codeText: string; numberTexts: string[] };

const CODE_LIKE = /^[a-z]{1,2}[- ]?\d{1,3}$/i;
const NUMBER_LIKE = /^[-−+~<>]?[.,]?\d/;
const BEAD_UNIT = /(?<=\d) ?(beads?|pieces?|pcs?\.?|颗|粒|个|x\b)/gi;
const MULTIPLICATION_SIGN = /[×*]|(?<![a-z])x(?= ?\d)/gi;
const LIST_NUMBERING = /^\d+[.)] +(?=[a-z])/i;
const SPACED_CODE = /^([a-z]{1,2}) (\d{1,2})\b(?=.*\d)/i;
/** A comma between two digits is part of a number, unless it ends a code. */
const WORD_SEPARATOR = /[\s:=;|、()"]+|,(?!\d)|(?<!\d),|(?<=[a-z]-?\d{1,3}),|(?<=[a-z]\d{1,3})-/i;

export function isCodeLike(word: string): boolean {
  return CODE_LIKE.test(word);
}

/** Whether `cells` hold codes and numbers and no other word, which a title would have. */
export function hasOnlyPairs(cells: string[]): boolean {
  const words = cells.flatMap(splitWords);
  const codeCount = words.filter(isCodeLike).length;
  const numberCount = words.filter((word) => NUMBER_LIKE.test(word)).length;
  return codeCount > 0 && numberCount > 0 && codeCount + numberCount === words.length;
}

export function splitWords(cell: string): string[] {
  if (findColorByCode(cell) && !/\d[\s-]/.test(cell)) return [cell];
  return cell
    .replace(LIST_NUMBERING, "")
    .replace(MULTIPLICATION_SIGN, " ")
    .replace(BEAD_UNIT, " ")
    .replace(SPACED_CODE, "$1$2")
    .split(WORD_SEPARATOR)
    .filter(Boolean);
}

/** For a row without known columns, such as "A1: 100", "100 × A1" or "A1 100, A2 50". */
export function readFreeFormPairs(cells: string[]): Pair[] {
  const pairs: Pair[] = [];
  const leadingNumbers: string[] = [];
  for (const word of cells.flatMap(splitWords)) {
    if (isCodeLike(word)) pairs.push({ codeText: word, numberTexts: [] });
    else if (NUMBER_LIKE.test(word)) (pairs.at(-1)?.numberTexts ?? leadingNumbers).push(word);
  }
  if (leadingNumbers.length === 0) return pairs;

  // Each quantity stands before its code, so numbers after the last code make it ambiguous.
  return pairs.map(({ codeText, numberTexts }, index) => ({
    codeText,
    numberTexts: [
      ...(index === 0 ? leadingNumbers : pairs[index - 1].numberTexts),
      ...(index === pairs.length - 1 && numberTexts.length > 0 ? ["", ...numberTexts] : []),
    ],
  }));
}

export function readColumnPair(cells: string[], columns: Columns): Pair {
  const { codeIndex, quantityIndex, columnCount } = columns;
  // An unquoted "1,000" in a comma-separated row spills into the next cell.
  let spillCount = 0;
  while (
    spillCount < cells.length - columnCount &&
    /^\d+$/.test(cells[quantityIndex + spillCount + 1])
  ) {
    spillCount++;
  }
  const quantityText = cells
    .slice(quantityIndex, quantityIndex + spillCount + 1)
    .join(",")
    .replace(BEAD_UNIT, "");
  return {
    codeText: cells[codeIndex > quantityIndex ? codeIndex + spillCount : codeIndex] ?? "",
    numberTexts: quantityText === "" ? [] : [quantityText],
  };
}
