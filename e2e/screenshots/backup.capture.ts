import { test } from "@playwright/test";

import { createSessionWithProgress, createStorage, exportBytes } from "@/test/backups";
import { createPattern } from "@/test/createPattern";
import { createStock } from "@/test/createStock";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText, seedPatterns, setDiskFull } from "../support/app";
import { pickFile } from "../support/files";
import { seedRecord, seedStock } from "../support/stock";

const FILE_NAME = "Peglight backup 2027-01-10.zip";
const RESTORE_BUTTON = "Restore from a backup";

test("backup and restore", async ({ page }) => {
  const patterns = Object.entries(SAMPLE_ART).map(([name, grid]) =>
    createPattern({ name, ...grid, updatedAt: "2026-06-01T00:00:00.000Z" }),
  );
  const storage = createStorage();
  for (const pattern of patterns) await storage.patterns.put(pattern);
  await storage.buildSessions.put(createSessionWithProgress(patterns[2], 30));
  await storage.stock.update(() =>
    createStock({ A1: 500, B5: 900, H7: 2000 }, "2026-06-01T00:00:00.000Z"),
  );
  await storage.analytics.update(() => ({ isEnabled: false, anonymousId: null }));
  const backup = await exportBytes(storage);

  await seedPatterns(page, [
    { ...patterns[0], updatedAt: "2026-07-01T00:00:00.000Z" },
    { ...patterns[1], updatedAt: "2026-05-01T00:00:00.000Z" },
  ]);
  await seedStock(page, { A1: 120 });
  await page.goto("/backup");
  await getText(page, "2 patterns").waitFor();
  await captureScreenshot(page, "backup-start");
  await getButton(page, "Save a backup").click();
  await captureScreenshot(page, "backup-made");
  await pickFile(page, RESTORE_BUTTON, FILE_NAME, backup.subarray(0, 500));
  await captureScreenshot(page, "backup-truncated");
  await pickFile(page, RESTORE_BUTTON, FILE_NAME, backup);
  await captureScreenshot(page, "backup-preview");
  await getText(page, "Turns off usage statistics").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "backup-preview-settings");
  await setDiskFull(page, true);
  await getButton(page, "Restore").click();
  await captureScreenshot(page, "backup-failed");
  await setDiskFull(page, false);
  await getButton(page, "Restore").click();
  await getText(page, "Backup restored").waitFor();
  await captureScreenshot(page, "backup-restored");
});

test("progress", async ({ page }) => {
  const storage = createStorage();
  for (let index = 0; index < 600; index++)
    await storage.patterns.put(createPattern({ name: `Coaster ${index}` }));
  await page.goto("/backup");
  await pickFile(page, RESTORE_BUTTON, FILE_NAME, await exportBytes(storage));
  await getText(page, /of 600 patterns$/).waitFor();
  await captureScreenshot(page, "backup-progress");
  // The button appears once all 600 patterns are checked.
  await getButton(page, "Restore").click({ timeout: 180_000 });
  await getButton(page, "Stop").click();
  await getText(page, /^Stopped/).waitFor();
  await captureScreenshot(page, "backup-stopped");
});

test("nothing to restore, and a backup without damaged data", async ({ page }) => {
  await page.goto("/backup");
  await pickFile(page, RESTORE_BUTTON, FILE_NAME, await exportBytes(createStorage()));
  await getText(page, "Nothing to restore").waitFor();
  await captureScreenshot(page, "backup-nothing");

  await seedRecord(page, "stock", "damaged");
  await page.goto("/backup");
  await getButton(page, "Save a backup").click();
  await getText(page, /It leaves out your stock/).waitFor();
  await captureScreenshot(page, "backup-omissions");
});
