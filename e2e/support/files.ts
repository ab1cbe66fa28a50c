import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { getButton } from "./app";

/** Presses a button that opens a picker, and picks the file. */
export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Uint8Array,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}

export async function pickLibraryPhoto(page: Page, content: Uint8Array, name = "photo") {
  await pickFile(page, "Library", name, content);
}

/** Presses a button that shares a file, which the preview downloads. */
export async function captureSharedFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
