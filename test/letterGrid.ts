import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

const FIRST_LETTER_CODE = "a".charCodeAt(0);

/** Builds a grid from rows of letters: "a" is palette index 0, "b" is 1, and "." is empty. */
export function parseLetterGrid(rows: string[]): Grid {
  const cells = Uint16Array.from(rows.join(""), (letter) =>
    letter === "." ? EMPTY_CELL : letter.charCodeAt(0) - FIRST_LETTER_CODE,
  );
  return { width: rows[0].length, height: rows.length, cells };
}

export function formatLetterGrid({ width, height, cells }: Grid): string[] {
  const letters = Array.from(cells, (cell) =>
    cell === EMPTY_CELL ? "." : String.fromCharCode(FIRST_LETTER_CODE + cell),
  ).join("");
  return Array.from({ length: height }, (_, row) => letters.slice(row * width, (row + 1) * width));
}
