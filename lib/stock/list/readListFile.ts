import { MAX_STOCK_LIST_SIZE } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";
import type { PickedDocument } from "@/lib/services/documentPicker";

/** The message is for the user. */
export class ListFileError extends Error {}

export async function readListFile(
  document: Pick<PickedDocument, "size" | "readBytes">,
): Promise<string> {
  if (document.size > MAX_STOCK_LIST_SIZE) {
    const limit = formatNumber(MAX_STOCK_LIST_SIZE / 1000);
    throw new ListFileError(`That file is too large for a bead list. The limit is ${limit} KB.`);
  }
  const text = new TextDecoder().decode(await document.readBytes(0, document.size));
  if (text.includes("\0")) {
    throw new ListFileError(
      "That file isn't plain UTF-8 text. Save it as “CSV UTF-8” and try again.",
    );
  }
  if (text.trim() === "") throw new ListFileError("That file is empty.");
  return text;
}
