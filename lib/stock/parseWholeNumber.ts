import { z } from "zod";

const PLAIN_NUMBER = /^(\d+)(?:[.,]0{1,2})?$/;
/** Beads are whole, so a separator before exactly three digits always groups thousands. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’_ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0{1,2})?$/;
/** As a spreadsheet writes it, such as "1.2E+03". */
const SCIENTIFIC_NUMBER = /^\d(\.\d+)?e\+\d+$/i;

/** "1200", "1,200", "1.200", "1 200" and "1200.0" give 1200. Text that is no count gives NaN. */
export function parseWholeNumber(text: string): number {
  const trimmedText = text.normalize("NFKC").trim();
  if (SCIENTIFIC_NUMBER.test(trimmedText)) return Number(trimmedText);
  const match = PLAIN_NUMBER.exec(trimmedText) ?? GROUPED_NUMBER.exec(trimmedText);
  return match ? Number(match[1].replace(/\D/g, "")) : Number.NaN;
}

/** A whole number as typed in a text field, within the range of `schema`. */
export function createNumberTextSchema(schema: z.ZodInt): z.ZodType<number, string> {
  return z.string().transform(parseWholeNumber).pipe(schema);
}
