import { expect, test, type Page } from "@playwright/test";

import type { Pattern } from "@/lib/pattern/pattern";
import { parsePattern, serializePattern } from "@/lib/storage/patternFile";
import { getPatternFilePath } from "@/lib/storage/patternPaths";

/** A static file: loading it gives access to the app's storage without starting the app. */
const STORAGE_PAGE = "/canvaskit.js";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

/** Screens under the current one stay in the page, hidden, so only visible text counts. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Writes files into the preview's file store. Call it before opening the app. */
export async function seedFiles(page: Page, files: Record<string, string | Uint8Array>) {
  await page.goto(STORAGE_PAGE);
  await page.evaluate(async (entries) => {
    const request = indexedDB.open("keyval-store");
    request.onupgradeneeded = () => request.result.createObjectStore("keyval");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction("keyval", "readwrite");
    for (const [path, content] of entries) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      transaction.objectStore("keyval").put(bytes, path);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, Object.entries(files));
}

export async function seedPatterns(page: Page, patterns: Pattern[]) {
  const entries = patterns.map((pattern) => [
    getPatternFilePath(pattern.id),
    serializePattern(pattern),
  ]);
  await seedFiles(page, Object.fromEntries(entries));
}

/** The text of each stored file whose path ends with `pathSuffix`. */
export function readStoredTexts(page: Page, pathSuffix: string): Promise<string[]> {
  return page.evaluate(async (suffix) => {
    const request = indexedDB.open("keyval-store");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const store = request.result.transaction("keyval").objectStore("keyval");
    const [paths, contents] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (contents.onsuccess = resolve));
    return contents.result
      .filter((_, index) => String(paths.result[index]).endsWith(suffix))
      .map((bytes) => new TextDecoder().decode(bytes));
  }, pathSuffix);
}

export async function readStoredPatterns(page: Page): Promise<Pattern[]> {
  return (await readStoredTexts(page, "/pattern.json")).map(parsePattern);
}

/** Makes every write to the file store and the key-value store fail, until it is turned off. */
export async function setDiskFull(page: Page, isFull: boolean) {
  await page.evaluate((shouldFail) => {
    const originals = ((window as any).originalWrites ??= {
      put: IDBObjectStore.prototype.put,
      setItem: Storage.prototype.setItem,
    });
    const throwQuotaError = () => {
      throw new DOMException("the disk is full", "QuotaExceededError");
    };
    IDBObjectStore.prototype.put = shouldFail ? throwQuotaError : originals.put;
    Storage.prototype.setItem = shouldFail ? throwQuotaError : originals.setItem;
  }, isFull);
}

/** Saves `screenshots/<width>/<name>.png`, after sheets and images have settled. */
export async function captureScreenshot(page: Page, name: string) {
  await expect(page.locator("body")).not.toBeEmpty();
  await page.waitForTimeout(900);
  const { width } = test.info().project.use.viewport!;
  await page.screenshot({ path: `screenshots/${width}/${name}.png` });
}
