import * as fc from "fast-check";

import { createBeadCounts } from "@/test/createStock";
import { stockArbitrary } from "@/test/stockArbitraries";

import { listOwnedBeads } from "../stock";
import { formatStockCsv } from "./formatStockCsv";
import { parseStockList } from "./parseStockList";

test.each([
  ["a clean CSV", "Code,Quantity\nA1,1500\nB12,250\n"],
  ["no header", "A1,1500\nB12,250"],
  ["semicolons", "Code;Quantity\nA1;1.500\nB12;250"],
  ["tabs", "Code\tQty\nA1\t1,500\nB12\t250"],
  ["a Markdown table", "| Code | Count |\n|---|---|\n| A1 | 1,500 |\n| B12 | 250 |"],
  ["a byte order mark and Windows line ends", "\uFEFFCode,Quantity\r\nA1,1500\r\nB12,250\r\n"],
  ["lower case and leading zeros", "a01,1500\nb012,250"],
  ["a quoted thousands separator", 'Code,Quantity\nA1,"1,500"\nB12,250'],
  ["an unquoted thousands separator", "Code,Quantity\nA1,1,500\nB12,250"],
  ["an unquoted thousands separator before the code", "Quantity,Code\n1,500,A1\n250,B12"],
  ["an unquoted thousands separator and no header", "A1,1,500\nB12,250"],
  ["a space between thousands", "A1 1 500\nB12 250"],
  ["blank rows", "\nCode,Quantity\n\nA1,1500\n,\nB12,250\n\n"],
  ["a title that looks like an entry", "Stock Q1 2027\n\nCode,Quantity\nA1,1500\nB12,250"],
  ["a title without a header", "My beads\nA1 1500\nB12 250"],
  ["a header in another language", "Perlen 2027\nFarbe;Menge\nA1;1500\nB12;250"],
  ["a Chinese header and full-width text", "色号，数量\nＡ１，１５００颗\nB12，250"],
  ["other numeric columns", "No.,Code,Price,In stock\n1,A1,2.50,1500\n2,B12,3,250"],
  ["a note of several lines", 'Code,Note,Quantity\nA1,"top drawer\nC3 20",1500\nB12,,250'],
  ["a repeated header and a total", "Code,Qty\nA1,1500\nCode,Qty\nB12,250\nTotal,1750"],
  ["columns side by side", "Code,Qty,Code,Qty\nA1,1500,B12,250"],
  ["colons and units", "A1: 1,500 beads\nB12=250pcs"],
  ["multiplication signs", "A1 x1500\nB12×250"],
  ["dashes and bullets", "- A1 - 1500\n• B12-250"],
  ["a numbered list", "1. A1 1500\n2. B12 250"],
  ["a space or hyphen inside the code", "A 1 1500\nB-12 250"],
  ["color names", "A1 Buttermilk 1500\nB12 (pine green) 250"],
  ["quantities first", "1500 A1\n250x B12"],
  ["one line", "A1 1,500, B12 250"],
  ["invisible characters from a chat", "\u200EA1 1500\n\u200BB12 250"],
  ["an entry above the header", "A1 1500\nCode,Quantity\nB12,250"],
  ["box numbers that look like codes", "Box,Code,Qty\nC1,A1,1500\nC2,B12,250"],
  ["a column of another brand's codes", "Hama,MARD,Qty\nH02,A1,1500\nH10,B12,250"],
  ["a brand as the word for fuse beads", "My perler beads\nA1 1500\nB12 250"],
  ["a hyphenated code before a multiplication sign", "A-1 x1500\nB 12 x 250"],
  ["a repeated code", "A1 1000\nB12 250\nA1 500"],
])("reads a list with %s", (_description, text) => {
  expect(parseStockList(text)).toEqual({
    beadCounts: createBeadCounts({ A1: 1500, B12: 250 }),
    unreadLines: [],
  });
});

test.each([
  ["K9 20", "“K9” isn't in the color chart."],
  ["A1", "No quantity for A1."],
  ["red 20", "No color code."],
  ["A1 -20", "“-20” isn't a whole number from 0 to 9,999,999."],
  ["A1 12.5", "“12.5” isn't a whole number from 0 to 9,999,999."],
  ["A1 10,000,000", "“10,000,000” isn't a whole number from 0 to 9,999,999."],
  ["A1 2 bags", "Give the quantity as a number of beads."],
  ["A1 10g", "Give the quantity as a number of beads."],
  ["A1 3 packets", "Give the quantity as a number of beads."],
  ["A1 1 lb", "Give the quantity as a number of beads."],
  ["A1 2x500", "Give the quantity as a number of beads."],
  ["A1 2k", "Give the quantity as a number of beads."],
  ["Hama H01 500", "This is another brand's code. Use MARD codes."],
  ["A1 20 30", "More than one number for A1. Keep one, or head its column “Quantity”."],
  ["2 A1 300", "More than one number for A1. Keep one, or head its column “Quantity”."],
  ["B12 9999999", "This color adds up to more than 9,999,999."],
])("names the line %j and reads the rest", (text, reason) => {
  expect(parseStockList(`B12 250\n\n${text}`)).toEqual({
    beadCounts: createBeadCounts({ B12: 250 }),
    unreadLines: [{ lineNumber: 3, text, reason }],
  });
});

test.each([
  ["two unnamed number columns", "A1,100,200\nB12,300,400"],
  ["a column of bags", "Code,Bags\nA1,2\nB12,1"],
  ["a column of units", "Code,Quantity,Unit\nA1,2,bags\nB12,10,g"],
  ["a unit in the heading", "Code,Quantity (g)\nA1,20\nB12,10"],
  ["another brand in the title", "Hama beads\nH01 500\nH18 200"],
  ["another brand in the code heading", "Artkal code,Quantity\nC01,500\nC12,200"],
  ["a decimal comma", "Code,Quantity\nA1,12,5\nB12,2,5"],
  ["another brand's column value", "Brand,Code,Quantity\nHama Midi,H01,100\nArtkal,C12,100"],
])("does not guess with %s", (_description, text) => {
  const { beadCounts, unreadLines } = parseStockList(text);

  expect(beadCounts).toEqual([]);
  expect(unreadLines).toHaveLength(2);
});

test("a code under another brand's heading names that heading's line", () => {
  expect(parseStockList("H7 10\nHama\nH01 500").unreadLines.at(-1)).toMatchObject({
    lineNumber: 3,
    reason: expect.stringMatching(/^Line 2 says Hama, whose H1 is another bead/),
  });
});

test("a MARD heading ends another brand's section", () => {
  expect(parseStockList("Hama\nH01 500\nMARD\nH7 10").beadCounts).toEqual(
    createBeadCounts({ H7: 10 }),
  );
});

test("an unknown code above a section title is reported, not taken for a title", () => {
  expect(parseStockList("K9 20\nReds\nF5 10").unreadLines[0].text).toBe("K9 20");
});

test("an unclosed quotation mark is reported on its line", () => {
  const { unreadLines } = parseStockList('A1,100\nB12,"250\nC3,10');

  expect(unreadLines).toMatchObject([
    { lineNumber: 2, reason: expect.stringMatching(/quotation/) },
  ]);
});

test("an exported CSV imports as the same stock", async () => {
  await fc.assert(
    fc.property(stockArbitrary, (stock) => {
      const { beadCounts, unreadLines } = parseStockList(formatStockCsv(stock));

      expect(beadCounts.filter(({ count }) => count > 0)).toEqual(listOwnedBeads(stock));
      expect(unreadLines).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test("any text gives whole, non-negative quantities", async () => {
  const unit = fc.constantFrom(
    "A1",
    "h07",
    "x",
    "1",
    "000",
    "-",
    ".",
    ",",
    ";",
    " ",
    '"',
    "\n",
    "Qty",
  );
  await fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: "max" }), (text) => {
      const { beadCounts } = parseStockList(text);

      expect(beadCounts.filter(({ count }) => !Number.isInteger(count) || count < 0)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
