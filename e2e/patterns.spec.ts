import { expect, test } from "@playwright/test";

import { getPatternFilePath } from "@/lib/storage/patternPaths";
import { createPattern } from "@/test/createPattern";

import { getButton, getText, readStoredPatterns, seedFiles, seedPatterns } from "./support/app";

test("acceptance 1: a fresh install shows the empty state and asks for no sign-in", async ({
  page,
}) => {
  await page.goto("/");

  await expect(getText(page, "No patterns yet")).toBeVisible();
  await expect(getButton(page, "Scan")).toBeVisible();
  await expect(getButton(page, "Draw")).toBeVisible();
  await expect(getText(page, /sign in/i)).toHaveCount(0);
});

test("search ignores case and accents", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Café sign" }), createPattern({ name: "Fox" })]);
  await page.goto("/");

  await getButton(page, "Search").click();
  await page.getByLabel("Search by name").fill("CAFE");

  await expect(getText(page, "Fox")).toHaveCount(0);
  await expect(getText(page, "Café sign")).toBeVisible();
});

test("deleting the last pattern ends the search", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Fox" })]);
  await page.goto("/");
  await getButton(page, "Search").click();
  await page.getByLabel("Search by name").fill("fox");
  await getButton(page, "Actions for Fox").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete pattern").click();

  await getButton(page, "Draw").click();
  await getButton(page, "Create canvas").click();
  await getButton(page, "Back").click();

  await expect(getText(page, "1 pattern")).toBeVisible();
  await expect(getButton(page, "Actions for My pattern")).toBeVisible();
});

test("a pattern is renamed from its card", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Fox" })]);
  await page.goto("/");
  await getButton(page, "Actions for Fox").click();
  await getButton(page, "Rename").click();

  await page.getByLabel("Name", { exact: true }).fill("Vixen");
  await getButton(page, "Save name").click();

  await expect(getText(page, "Vixen")).toBeVisible();
});

test.describe("Delete", () => {
  test.beforeEach(async ({ page }) => {
    await seedPatterns(page, [createPattern({ name: "Fox" })]);
    await page.goto("/");
    await getButton(page, "Actions for Fox").click();
    await getButton(page, "Delete").click();
  });

  test("removes the pattern once confirmed", async ({ page }) => {
    await getButton(page, "Delete pattern").click();

    await expect(getText(page, "No patterns yet")).toBeVisible();
    expect(await readStoredPatterns(page)).toEqual([]);
  });

  test("keeps the pattern when canceled", async ({ page }) => {
    await getButton(page, "Cancel").click();

    await expect(getButton(page, "Cancel")).toHaveCount(0);
    expect(await readStoredPatterns(page)).toHaveLength(1);
  });
});

test("a corrupt file is reported, and the other patterns are listed", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Fox" })]);
  await seedFiles(page, { [getPatternFilePath(createPattern().id)]: "{" });
  await page.goto("/");

  await expect(getText(page, /^1 pattern couldn't be opened/)).toBeVisible();
  await expect(getText(page, "Fox")).toBeVisible();
});
