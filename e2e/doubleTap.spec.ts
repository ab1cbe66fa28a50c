import { expect, test } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { drawCartoon } from "@/test/pictures";

import { getButton, getText, readStoredPatterns, seedPatterns } from "./support/app";
import { previewPicture } from "./support/convert";
import { reviewStainedChart } from "./support/scan";
import { tapTwice } from "./support/stock";

test("a card opens one editor, so one Back returns to the list", async ({ page }) => {
  await seedPatterns(page, [createPattern({ name: "Fox" })]);
  await page.goto("/");

  await tapTwice(getButton(page, /^Fox/));
  await getButton(page, "Back").click();

  await expect(getText(page, "1 pattern")).toBeVisible();
});

test("Create canvas stores one pattern", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Draw").click();

  await tapTwice(getButton(page, "Create canvas"));
  await getButton(page, "Bead count").waitFor();

  expect(await readStoredPatterns(page)).toHaveLength(1);
});

test("saving a scan stores one pattern", async ({ page }) => {
  await reviewStainedChart(page);

  await tapTwice(getButton(page, "Save pattern"));
  await getButton(page, "Bead count").waitFor();

  expect(await readStoredPatterns(page)).toHaveLength(1);
});

test("saving a converted picture stores one pattern", async ({ page }) => {
  await previewPicture(page, await drawCartoon());

  await tapTwice(getButton(page, "Save pattern"));
  await getButton(page, "Bead count").waitFor();

  expect(await readStoredPatterns(page)).toHaveLength(1);
});
