import { expect, test, type Page } from "@playwright/test";

import { countBeads } from "@/lib/pattern/countBeads";
import { createArtGrid, createPattern } from "@/test/createPattern";
import { createBeadCounts, type Quantities } from "@/test/createStock";

import { getButton, getText, readStoredPatterns, seedPatterns, setDiskFull } from "./support/app";
import { captureSharedFile } from "./support/files";
import { readStoredQuantities, seedStock, tapTwice } from "./support/stock";

/** 15 F5 and 10 H7. */
const flag = createPattern({
  name: "Flag",
  ...createArtGrid(["rrrrr", "rrrrr", "rrrrr", "kkkkk", "kkkkk"], { r: "F5", k: "H7" }),
});
/** 25 H7. */
const square = createPattern({
  name: "Square",
  ...createArtGrid(Array(5).fill("kkkkk"), { k: "H7" }),
});

async function openBeadCount(page: Page, quantities: Quantities) {
  await seedPatterns(page, [flag, square]);
  await seedStock(page, quantities);
  await page.goto(`/pattern/${flag.id}/count`);
}

async function readBeadCounts(page: Page, name: string) {
  const patterns = (await readStoredPatterns(page)).filter((pattern) => pattern.name === name);
  return patterns.map(({ cells }) => countBeads(cells));
}

test("Short only hides the colors that are covered", async ({ page }) => {
  await openBeadCount(page, { F5: 100 });

  await page.getByRole("switch", { name: "Short only" }).click();

  await expect(getButton(page, /^F5: /)).toHaveCount(0);
  await expect(getButton(page, "H7: need 10, in stock 0, short 10")).toBeVisible();
});

test("the shopping list is shared as a text file", async ({ page }) => {
  await openBeadCount(page, { F5: 100, H7: 4 });

  const file = await captureSharedFile(page, getButton(page, "Share shopping list"));

  expect(file.name).toBe("Shopping list Flag.txt");
  expect(file.content.toString()).toContain(
    "1 color · 1 bag of 1,000\n\nH7 Black: 6 beads, 1 bag\n",
  );
});

test("cards show whether the stock covers each pattern", async ({ page }) => {
  await seedPatterns(page, [flag, square]);
  await seedStock(page, { H7: 25 });

  await page.goto("/");

  await expect(getButton(page, /^Square/)).toContainText("Ready");
  await expect(getButton(page, /^Flag/)).toContainText("1 color short");
  await expect(getText(page, "2 patterns · 1 ready to build")).toBeVisible();
});

test.describe("a substitute", () => {
  test.beforeEach(async ({ page }) => {
    await openBeadCount(page, { F5: 100, H6: 50 });
    await getButton(page, /^H7: /).click();
  });

  test("replaces the short color, and Undo brings it back", async ({ page }) => {
    await getButton(page, "Use H6").click();
    await expect(getText(page, "Ready to build")).toBeVisible();
    expect(await readBeadCounts(page, "Flag")).toEqual([createBeadCounts({ F5: 15, H6: 10 })]);

    await getButton(page, "Undo").click();
    await expect(getText(page, "1 color short")).toBeVisible();
    expect(await readBeadCounts(page, "Flag")).toEqual([createBeadCounts({ F5: 15, H7: 10 })]);
  });

  test("goes into one copy on a double tap, and leaves the original", async ({ page }) => {
    await tapTwice(getButton(page, "Use H6 in a copy"));

    await expect(getText(page, "Ready to build")).toBeVisible();
    expect(await readBeadCounts(page, "Flag copy")).toEqual([createBeadCounts({ F5: 15, H6: 10 })]);
    expect(await readBeadCounts(page, "Flag")).toEqual([createBeadCounts({ F5: 15, H7: 10 })]);
  });
});

test("the editor under Bead count shows a substitution", async ({ page }) => {
  await openBeadCount(page, { F5: 100, H6: 50 });
  await page.goto(`/pattern/${flag.id}`);
  await getButton(page, "Bead count").click();
  await getButton(page, /^H7: /).click();
  await getButton(page, "Use H6").click();
  await expect(getButton(page, "Close")).toHaveCount(0);

  await getButton(page, "Back").click();

  await expect(getText(page, "Short only")).toHaveCount(0);
  await expect(getText(page, "H6")).toBeVisible();
});

test.describe("Subtract from stock", () => {
  test.beforeEach(async ({ page }) => {
    await openBeadCount(page, { F5: 100, H7: 4 });
    await getText(page, "Subtract from stock").click();
  });

  test("applies once on a double tap, and says when", async ({ page }) => {
    await tapTwice(getButton(page, "Subtract 19 beads"));

    await expect(getText(page, /^Last subtracted: Today/)).toBeVisible();
    await expect(getButton(page, "Cancel")).toHaveCount(0);
    expect(await readStoredQuantities(page)).toEqual({ F5: 85 });
  });

  test("is undone exactly, even for a color that stopped at 0", async ({ page }) => {
    await getButton(page, "Subtract 19 beads").click();
    await expect(getButton(page, "Cancel")).toHaveCount(0);

    await tapTwice(getButton(page, "Undo"));

    await expect(getText(page, /^Last subtracted/)).toHaveCount(0);
    expect(await readStoredQuantities(page)).toEqual({ F5: 100, H7: 4 });
  });

  test("can be retried after a failed save", async ({ page }) => {
    await setDiskFull(page, true);
    await getButton(page, "Subtract 19 beads").click();
    await expect(getText(page, /^Couldn't save/)).toBeVisible();
    await setDiskFull(page, false);

    await getButton(page, "Subtract 19 beads").click();

    await expect.poll(() => readStoredQuantities(page)).toEqual({ F5: 85 });
  });
});

test.describe("the shopping list", () => {
  test.beforeEach(async ({ page }) => {
    await openBeadCount(page, { H7: 4 });
    await getButton(page, "Shopping list").click();
  });

  test("covers several patterns, at the entered bag size", async ({ page }) => {
    await getText(page, "Patterns").click();
    await getButton(page, /^Square/).click();
    await getButton(page, "Done").click();
    await getText(page, "Bag size").click();
    await page.getByLabel("Beads in one bag").fill("10");
    await getButton(page, "Save").click();

    await expect(page.getByRole("checkbox", { name: "H7, Black: 31 short, 4 bags" })).toBeVisible();
  });

  test("adds the checked bags to stock once on a double tap", async ({ page }) => {
    await page.getByRole("checkbox", { name: /^F5/ }).click();
    await getButton(page, "I bought these").click();

    await tapTwice(getButton(page, "Add 1,000 beads"));

    await expect(getButton(page, "Cancel")).toHaveCount(0);
    expect(await readStoredQuantities(page)).toEqual({ H7: 1004 });
  });
});
