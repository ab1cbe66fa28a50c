import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { createStorage, exportBytes } from "@/test/backups";
import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { getButton, getText, readStoredPatterns, seedPatterns, setDiskFull } from "./support/app";
import { openTab } from "./support/community";
import { captureSharedFile, pickFile } from "./support/files";
import { readStoredQuantities, seedStock } from "./support/stock";

const RESTORE_BUTTON = "Restore from a backup";
const VERSION_1_BACKUP = readFileSync("test/fixtures/backup-v1.zip");

test("a backup made offline restores on a new phone", async ({ page, browser }) => {
  const fox = createPattern({ name: "Autumn fox", ...SAMPLE_ART["Autumn fox"] });
  await seedPatterns(page, [fox]);
  await seedStock(page, { A1: 150 });
  await page.goto("/me");
  await getText(page, /^Back ?up/).click();
  await page.context().setOffline(true);
  const file = await captureSharedFile(page, getButton(page, "Save a backup"));
  expect(file.name).toMatch(/^Peglight backup \d{4}-\d\d-\d\d\.zip$/);

  const newPhone = await browser.newPage();
  await newPhone.goto("/backup");
  await pickFile(newPhone, RESTORE_BUTTON, file.name, file.content);
  await getButton(newPhone, "Restore").click();
  await getButton(newPhone, "Go to Patterns").click();

  await expect(getText(newPhone, "Autumn fox")).toBeVisible();
  expect(await readStoredPatterns(newPhone)).toEqual([fox]);
  expect(await readStoredQuantities(newPhone)).toEqual({ A1: 150 });
  await newPhone.close();
});

test("the preview says what will be added, before anything changes", async ({ page }) => {
  await page.goto("/backup");

  await pickFile(page, RESTORE_BUTTON, "backup.zip", VERSION_1_BACKUP);

  await expect(getText(page, "Adds 2 patterns")).toBeVisible();
  await expect(getText(page, "Sets the quantity of 2 colors")).toBeVisible();
  expect(await readStoredPatterns(page)).toEqual([]);
});

test("restored build progress shows on the pattern's card", async ({ page }) => {
  await page.goto("/backup");
  await pickFile(page, RESTORE_BUTTON, "backup.zip", VERSION_1_BACKUP);
  await getButton(page, "Restore").click();

  await getButton(page, "Go to Patterns").click();

  await expect(getButton(page, /^Heart/)).toContainText("18% built");
});

test("newer work on the phone is named and kept", async ({ page }) => {
  const olderFox = createPattern({ name: "Fox", updatedAt: "2026-01-01T00:00:00.000Z" });
  const newerFox = {
    ...olderFox,
    cells: new Uint16Array(25),
    updatedAt: "2026-02-01T00:00:00.000Z",
  };
  const storage = createStorage();
  await storage.patterns.put(olderFox);
  await seedPatterns(page, [newerFox]);
  await page.goto("/backup");

  await pickFile(page, RESTORE_BUTTON, "backup.zip", await exportBytes(storage));
  await expect(getText(page, "Newer on this phone: Fox")).toBeVisible();
  await getButton(page, "Restore").click();

  await expect(getText(page, "Backup restored")).toBeVisible();
  expect(await readStoredPatterns(page)).toContainEqual(newerFox);
});

test("a restored opt-out turns off the Usage statistics switch", async ({ page }) => {
  const storage = createStorage();
  await storage.analytics.update(() => ({ isEnabled: false, anonymousId: null }));
  await page.goto("/me");
  await getText(page, /^Back ?up/).click();
  await pickFile(page, RESTORE_BUTTON, "backup.zip", await exportBytes(storage));
  await getText(page, "Turns off usage statistics").waitFor();

  await getButton(page, "Restore").click();
  await getButton(page, "Go to Patterns").click();
  await openTab(page, "Me");

  await expect(page.getByRole("switch", { name: "Usage statistics" })).not.toBeChecked();
});

for (const [description, content, message] of [
  ["a truncated", VERSION_1_BACKUP.subarray(0, 900), /^This file is incomplete/],
  ["a foreign", "Code,Quantity\nA1,100\nB5,200", /^This isn't a Peglight backup/],
] as const) {
  test(`${description} file gets a message and changes nothing`, async ({ page }) => {
    await page.goto("/backup");

    await pickFile(page, RESTORE_BUTTON, "backup.zip", content);

    await expect(getText(page, message)).toBeVisible();
    expect(await readStoredPatterns(page)).toEqual([]);
  });
}

test("a restore that fails on a full disk can be run again", async ({ page }) => {
  await page.goto("/backup");
  await pickFile(page, RESTORE_BUTTON, "backup.zip", VERSION_1_BACKUP);
  await setDiskFull(page, true);
  await getButton(page, "Restore").click();
  await expect(getText(page, /^Couldn't finish/)).toBeVisible();
  await setDiskFull(page, false);

  await getButton(page, "Restore").click();

  await expect(getText(page, "Backup restored")).toBeVisible();
  expect(await readStoredPatterns(page)).toHaveLength(2);
});
