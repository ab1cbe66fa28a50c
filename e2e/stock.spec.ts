import { readFileSync } from "node:fs";

import { expect, test, type Page } from "@playwright/test";

import { PALETTE } from "@/lib/palette/palette";
import { createPattern } from "@/test/createPattern";

import { getButton, getText, seedPatterns, setDiskFull } from "./support/app";
import { openTab } from "./support/community";
import { captureSharedFile, pickFile } from "./support/files";
import { readStoredQuantities, seedRecord, seedStock, tapTwice } from "./support/stock";

const QUANTITY_LABEL = /^\w+: [\d,]+ in stock$/;

async function typeQuantity(page: Page, code: string, text: string) {
  await getButton(page, new RegExp(`^${code}: `)).click();
  await page.getByLabel("Beads in stock").fill(text);
  await getButton(page, "Save").click();
}

async function openMenuItem(page: Page, title: string) {
  await page.goto("/stock");
  await getButton(page, "Add beads").click();
  await getText(page, title).click();
}

test("acceptance 1: a fresh install shows 291 colors, all at 0, and asks for no sign-in", async ({
  page,
}) => {
  await page.goto("/stock");
  await getButton(page, "A1: 0 in stock").hover();

  const seenLabels = new Set<string | null>();
  await expect
    .poll(
      async () => {
        const labels = await page
          .getByLabel(QUANTITY_LABEL)
          .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
        labels.forEach((label) => seenLabels.add(label));
        await page.mouse.wheel(0, 400);
        return seenLabels;
      },
      { intervals: [50], timeout: 45_000 },
    )
    .toEqual(new Set(PALETTE.map(({ code }) => `${code}: 0 in stock`)));
  await expect(getText(page, /sign in/i)).toHaveCount(0);
});

test("a typed quantity survives a restart", async ({ page }) => {
  await page.goto("/stock");
  await typeQuantity(page, "A1", "1,500");
  await expect(getText(page, "1 of 291 colors · 1,500 beads")).toBeVisible();

  await page.reload();

  await expect(getButton(page, "A1: 1,500 in stock")).toBeVisible();
});

test("an invalid quantity gets a message and keeps the old value", async ({ page }) => {
  await seedStock(page, { A1: 150 });
  await page.goto("/stock");

  await typeQuantity(page, "A1", "10000000");

  await expect(getText(page, "Enter a whole number from 0 to 9,999,999.")).toBeVisible();
  expect(await readStoredQuantities(page)).toEqual({ A1: 150 });
});

test("Next saves a quantity and moves to the following color", async ({ page }) => {
  await page.goto("/stock");
  await getButton(page, "A1: 0 in stock").click();

  await page.getByLabel("Beads in stock").fill("10");
  await getButton(page, "Save and go to A2").click();
  await getButton(page, "Save and go to A3").click();
  await page.getByLabel("Beads in stock").fill("30");
  await getButton(page, "Save").click();

  await expect.poll(() => readStoredQuantities(page)).toEqual({ A1: 10, A3: 30 });
});

test("a failed save is shown and keeps the typed quantity", async ({ page }) => {
  await page.goto("/stock");
  await getButton(page, "A1: 0 in stock").waitFor();
  await setDiskFull(page, true);

  await typeQuantity(page, "A1", "25");

  await expect(getText(page, /^Couldn't save/)).toBeVisible();
  await expect(page.getByLabel("Beads in stock")).toHaveValue("25");
});

test("a tap on + or − changes one bead", async ({ page }) => {
  await seedStock(page, { A2: 5 });
  await page.goto("/stock");

  await tapTwice(getButton(page, "Add one A1"));
  await getButton(page, "Remove one A2").click();

  await expect.poll(() => readStoredQuantities(page)).toEqual({ A1: 2, A2: 4 });
});

test("holding + speeds up, and stops on release", async ({ page }) => {
  await page.goto("/stock");
  await getButton(page, "Add one A1").hover();

  await page.mouse.down();
  await expect
    .poll(async () => (await readStoredQuantities(page)).A1, { timeout: 15_000 })
    .toBeGreaterThan(300);
  await page.mouse.up();

  await page.waitForTimeout(300);
  const quantitiesAfterRelease = await readStoredQuantities(page);
  await page.waitForTimeout(500);
  expect(await readStoredQuantities(page)).toEqual(quantitiesAfterRelease);
});

test("a search for a01 finds A1 first", async ({ page }) => {
  await page.goto("/stock");

  await page.getByLabel("Search by code or name").fill("a01");

  await expect(getButton(page, "A2: 0 in stock")).toHaveCount(0);
  await expect(getButton(page, "A1: 0 in stock")).toBeVisible();
});

test("the Owned and series chips combine", async ({ page }) => {
  await seedStock(page, { A1: 1, B5: 2, B8: 3 });
  await page.goto("/stock");

  await getButton(page, "Owned").click();
  await getButton(page, "B").click();

  await expect(getButton(page, QUANTITY_LABEL)).toHaveCount(2);
});

test("under Owned, a row counted down to 0 stays in place", async ({ page }) => {
  await seedStock(page, { A1: 1, B5: 2 });
  await page.goto("/stock");
  await getButton(page, "Owned").click();

  await getButton(page, "Remove one A1").click();

  await expect(getButton(page, "A1: 0 in stock")).toBeVisible();
});

test("a kit is added once by a double tap, and Undo takes it back", async ({ page }) => {
  await seedStock(page, { H7: 5 });
  await openMenuItem(page, "Add a kit");
  await page.getByRole("radio", { name: "48 colors" }).click();
  await page.getByLabel("Beads of each color").fill("500");

  await tapTwice(getButton(page, "Add to stock"));
  await expect(getText(page, "48 of 291 colors · 24,005 beads")).toBeVisible();

  await getButton(page, "Undo").click();
  await expect.poll(() => readStoredQuantities(page)).toEqual({ H7: 5 });
});

test("a pasted list is previewed, with each unreadable line named", async ({ page }) => {
  await seedStock(page, { A1: 100 });
  await openMenuItem(page, "Paste or import a list");

  await page.getByLabel("Codes and quantities").fill("a01 1,000\nK9 20");

  await expect(page.getByLabel("A1: from 100 to 1,100")).toBeVisible();
  await expect(getText(page, "Line 2: K9 20")).toBeVisible();
  expect(await readStoredQuantities(page)).toEqual({ A1: 100 });
});

test("leaving a pasted list asks first", async ({ page }) => {
  await openMenuItem(page, "Paste or import a list");
  await page.getByLabel("Codes and quantities").fill("A1 10");

  await getButton(page, "Back").click();

  await expect(getText(page, "Discard this list?")).toBeVisible();
});

test("an exported CSV replaces another stock by default", async ({ page }) => {
  await seedStock(page, { A1: 150, ZG8: 1_200_000 });
  await page.goto("/stock");
  await getButton(page, "Add beads").click();
  const file = await captureSharedFile(page, getText(page, "Export as CSV"));
  await seedStock(page, { A1: 1, B5: 9 });

  await openMenuItem(page, "Paste or import a list");
  await pickFile(page, "Choose a file", file.name, file.content);
  await getButton(page, "Replace quantities").click();

  await expect(getButton(page, "A1: 150 in stock")).toBeVisible();
  expect(await readStoredQuantities(page)).toEqual({ A1: 150, ZG8: 1_200_000 });
});

test("the color chart shows a color's name, hex, quantity and other brands", async ({ page }) => {
  await seedStock(page, { A1: 150 });
  await page.goto("/colors");

  await getButton(page, "A1, Buttermilk").click();

  await expect(getText(page, "Buttermilk")).toBeVisible();
  await expect(getText(page, "#FAF5CD")).toBeVisible();
  await expect(getButton(page, "A1: 150 in stock")).toBeVisible();
  await expect(getText(page, /^(Perler|Hama|Artkal) \S+$/)).toHaveCount(3);
});

test("the brand chosen under Me appears beside each code", async ({ page }) => {
  await page.goto("/me");
  await getText(page, "Bead brand").click();
  await getText(page, "Hama").click();
  await expect(getButton(page, "Close")).toHaveCount(0);

  await page.goto("/stock");
  await page.getByLabel("Search by code or name").fill("H7");

  await expect(getText(page, "≈ Hama H18")).toBeVisible();
});

test("a damaged stock is reported, and can be started over", async ({ page }) => {
  await seedRecord(page, "stock", { items: { A1: -1 } });
  await page.goto("/stock");

  await getButton(page, "Start over").click();
  await getButton(page, "Empty the stock").click();

  await expect(getButton(page, "A1: 0 in stock")).toBeVisible();
});

test("a damaged stock is repaired from a backup", async ({ page }) => {
  await seedRecord(page, "stock", { items: { A1: -1 } });
  await page.goto("/stock");

  await getButton(page, "Restore").click();
  await pickFile(
    page,
    "Restore from a backup",
    "backup.zip",
    readFileSync("test/fixtures/backup-v1.zip"),
  );
  await getText(page, "Sets the quantity of 2 colors").waitFor();
  await getButton(page, "Restore").click();
  await getButton(page, "Go to Patterns").click();
  await openTab(page, "Stock");

  await expect(getButton(page, "A1: 150 in stock")).toBeVisible();
});

test("acceptance 6: 400 A1 needed and 150 in stock is 250 short", async ({ page }) => {
  const pattern = createPattern({ width: 20, height: 20, cells: new Uint16Array(400) });
  await seedPatterns(page, [pattern]);
  await page.goto("/stock");
  await typeQuantity(page, "A1", "150");
  await expect(getButton(page, "A1: 150 in stock")).toBeVisible();

  await page.goto(`/pattern/${pattern.id}`);
  await getButton(page, "Bead count").click();

  await expect(getButton(page, "A1: need 400, in stock 150, short 250")).toContainText("250");
});
