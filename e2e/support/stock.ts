import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { createStock, getQuantities, type Quantities } from "@/test/createStock";
import { EMPTY_STOCK } from "@/lib/stock/stock";

import { getButton, seedFiles } from "./app";

/** Writes one record into the preview's key-value store. Call it before opening the app. */
export async function seedRecord(page: Page, key: string, data: unknown) {
  await seedFiles(page, {});
  const text = JSON.stringify({ formatVersion: 1, data });
  await page.evaluate(([name, value]) => localStorage.setItem(name, value), [key, text]);
}

export async function seedStock(page: Page, quantities: Quantities, updatedAt?: string) {
  await seedRecord(page, "stock", createStock(quantities, updatedAt));
}

/** The quantities above 0, by code. */
export async function readStoredQuantities(page: Page): Promise<Quantities> {
  const text = await page.evaluate(() => localStorage.getItem("stock"));
  return getQuantities(text === null ? EMPTY_STOCK : JSON.parse(text).data);
}

export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Uint8Array,
) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

export async function captureSharedFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Two taps that both arrive before the next render. */
export async function tapTwice(button: Locator) {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}
