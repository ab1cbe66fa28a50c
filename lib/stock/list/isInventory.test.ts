import { createStock } from "@/test/createStock";

import { formatStockCsv } from "./formatStockCsv";
import { isInventory } from "./isInventory";
import { parseStockList } from "./parseStockList";

test.each([
  ["the app's own export", formatStockCsv(createStock({ A1: 150 })), true],
  ["a list with a count of 0", "A1 150\nB5 0", true],
  ["a few purchased colors", "A1 150\nB5 1000", false],
])("isInventory classifies %s", (_description, text, expected) => {
  expect(isInventory(parseStockList(text).beadCounts)).toBe(expected);
});
