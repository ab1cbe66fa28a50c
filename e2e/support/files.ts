import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { getButton } from "./app";

/** Presses a button that opens a picker, and picks the file. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  buffer: Buffer,
  name = "picture.png",
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name, mimeType: "", buffer });
}

/** Presses a button that shares a file, which the preview downloads. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent("download", { timeout: 120_000 });
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
