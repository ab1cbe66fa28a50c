import Papa from "papaparse";

import { PALETTE } from "@/lib/palette/palette";

import { getQuantity, type Stock } from "../stock";

/** Lists every color, so the file also serves as a form to fill in. */
export function formatStockCsv(stock: Stock): string {
  return Papa.unparse({
    fields: ["Code", "Name", "Quantity"],
    data: PALETTE.map(({ code, name, sortIndex }) => [code, name, getQuantity(stock, sortIndex)]),
  });
}
