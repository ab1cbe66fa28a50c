import * as fc from "fast-check";

import { MAX_STOCK_QUANTITY } from "@/constants/limits";

import { createNumberTextSchema, parseWholeNumber } from "./parseWholeNumber";
import { quantitySchema } from "./stock";

test("a quantity survives formatting in any of several locales", async () => {
  const localeArbitrary = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "zh-CN");
  await fc.assert(
    fc.property(fc.nat(MAX_STOCK_QUANTITY), localeArbitrary, (quantity, locale) => {
      expect(parseWholeNumber(quantity.toLocaleString(locale))).toBe(quantity);
    }),
  );
});

test.each([" 1200 ", "01200", "1200.0", "1200,00", "1,200.00", "1.200,00", "１２００", "1.2E+03"])(
  "%j is 1200",
  (text) => expect(parseWholeNumber(text)).toBe(1200),
);

test.each([
  "",
  "-1",
  "12.5",
  "1,20",
  "1,200.5",
  "1,200,00",
  "0.500",
  "0x10",
  "1e3",
  "ten",
  "10000000",
])("a typed quantity of %j is refused with the allowed range", (text) => {
  const { error } = createNumberTextSchema(quantitySchema).safeParse(text);

  expect(error?.issues[0].message).toBe("Enter a whole number from 0 to 9,999,999.");
});
