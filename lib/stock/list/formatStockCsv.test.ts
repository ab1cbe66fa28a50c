import { createStock } from "@/test/createStock";

import { formatStockCsv } from "./formatStockCsv";

/** ASCII reads the same in every code page, and a cell that starts with a letter is no formula. */
const PLAIN_ROW = /^[A-Z]{1,2}\d{1,2},[A-Z][a-z -]+,\d+$/;

test("a spreadsheet in any code page keeps every code and name as text", () => {
  const rows = formatStockCsv(createStock({ A1: 1500 }))
    .split("\r\n")
    .slice(1);

  expect(rows.filter((row) => PLAIN_ROW.test(row))).toHaveLength(291);
});
