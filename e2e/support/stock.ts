import type { Locator, Page } from "@playwright/test";

import { createStock, getQuantities, type Quantities } from "@/test/createStock";
import { EMPTY_STOCK } from "@/lib/stock/stock";

import { seedFiles } from "./app";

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

/** Two taps that both arrive before the next render. */
export async function tapTwice(button: Locator) {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}
