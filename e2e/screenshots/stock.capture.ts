import { test, type Page } from "@playwright/test";

import { getColorByCode } from "@/lib/palette/palette";
import { listKitColors } from "@/lib/stock/kits";
import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { captureScreenshot, getButton, getText, seedPatterns, setDiskFull } from "../support/app";
import { seedRecord, seedStock } from "../support/stock";

const patterns = Object.entries(SAMPLE_ART).map(([name, grid]) => createPattern({ name, ...grid }));
const KIT_QUANTITIES = Object.fromEntries(
  listKitColors(96).map(({ code }, index) => [code, 120 + ((index * 370) % 1900)]),
);

async function closeSheet(page: Page) {
  await getButton(page, "Close").click();
  await getButton(page, "Close").waitFor({ state: "detached" });
}

test("stock", async ({ page }) => {
  await page.goto("/stock");
  await getText(page, "Buttermilk").waitFor();
  await captureScreenshot(page, "stock-empty");
  await getButton(page, "Owned").click();
  await captureScreenshot(page, "stock-none-owned");

  await seedStock(page, { ...KIT_QUANTITIES, A2: 9_999_999 });
  await page.goto("/stock");
  await getText(page, "Buttermilk").waitFor();
  await captureScreenshot(page, "stock-list");
  await getButton(page, "Add beads").click();
  await captureScreenshot(page, "stock-menu");
  await closeSheet(page);
  await getButton(page, /^A1: /).click();
  await page.getByLabel("Beads in stock").fill("12.5");
  await getButton(page, "Save").click();
  await captureScreenshot(page, "stock-quantity");
  await closeSheet(page);
  await page.getByLabel("Search by code or name").fill("Z99");
  await captureScreenshot(page, "stock-no-matches");

  await seedRecord(page, "stock-settings", { brand: "perler", bagSize: 1000 });
  await page.goto("/stock");
  await getText(page, "A1").waitFor();
  await captureScreenshot(page, "stock-other-brand");

  await seedRecord(page, "stock", "damaged");
  await page.goto("/stock");
  await getButton(page, "Start over").waitFor();
  await captureScreenshot(page, "stock-unreadable");
});

test("color chart, kit and import", async ({ page }) => {
  await seedStock(page, KIT_QUANTITIES);
  await page.goto("/colors");
  await getText(page, "A1").waitFor();
  await captureScreenshot(page, "colors-chart");
  await getButton(page, /^A6, /).click();
  await captureScreenshot(page, "colors-detail");

  await page.goto("/stock/kit");
  await page.getByRole("radio", { name: "72 colors" }).click();
  await captureScreenshot(page, "colors-kit");

  await page.goto("/stock/import");
  await getButton(page, "Choose a file").waitFor();
  await captureScreenshot(page, "colors-import-empty");
  await page.getByLabel("Codes and quantities").fill("a01 500\nB12 1,000\nH7 2400");
  await captureScreenshot(page, "colors-import-preview");
  await page.getByLabel("Codes and quantities").fill("A1 500\nK9 20\nH7 2 bags");
  await setDiskFull(page, true);
  await getText(page, "2 lines can't be read").waitFor();
  await getButton(page, "Add to stock").click();
  await captureScreenshot(page, "colors-import-problems");

  await page.goto("/me");
  await getButton(page, /^.?Bead brand/).click();
  await captureScreenshot(page, "colors-brand");
});

test("bead count", async ({ page }) => {
  const emptyPattern = createPattern({ name: "Blank" });
  await seedPatterns(page, [...patterns, emptyPattern]);
  await seedStock(page, { ...KIT_QUANTITIES, A10: 40, A7: 900, H6: 3 });
  await page.goto("/");
  await getText(page, "Toadstool").waitFor();
  await page.locator("img").nth(3).waitFor();
  await captureScreenshot(page, "count-cards");

  await page.goto(`/pattern/${patterns[0].id}/count`);
  await getText(page, "Short only").waitFor();
  await captureScreenshot(page, "count-short");
  await getButton(page, /^.?Subtract from stock/).click();
  await captureScreenshot(page, "count-subtract");
  await closeSheet(page);
  await getButton(page, /short [1-9]\d*$/)
    .first()
    .click();
  await captureScreenshot(page, "count-substitutes");
  await getButton(page, /^Use \w+$/).click();
  await captureScreenshot(page, "count-substituted");

  await seedStock(page, Object.fromEntries(listKitColors(291).map(({ code }) => [code, 1000])));
  await seedRecord(page, "stock-settings", { brand: "hama", bagSize: 1000 });
  await page.goto(`/pattern/${patterns[1].id}/count`);
  await getText(page, "Ready to build").waitFor();
  await captureScreenshot(page, "count-ready");

  await seedStock(page, {});
  await page.goto(`/pattern/${patterns[1].id}/count`);
  await getButton(page, /short [1-9]\d*$/)
    .first()
    .click();
  await captureScreenshot(page, "count-no-substitutes");

  await page.goto(`/pattern/${emptyPattern.id}/count`);
  await getText(page, "No beads yet").waitFor();
  await captureScreenshot(page, "count-empty");
});

test("bead count with the largest figures", async ({ page }) => {
  const cells = new Uint16Array(200 * 200).fill(getColorByCode("B12").sortIndex, 0, 20_000);
  const name = "The whole night sky over the harbor, with every lighthouse 2";
  const pattern = createPattern({ name, width: 200, height: 200, cells });
  await seedPatterns(page, [pattern]);
  await seedStock(page, { A1: 9_999_999, B12: 1500 });
  await seedRecord(page, "stock-settings", { brand: "perler", bagSize: 1000 });
  await page.goto(`/pattern/${pattern.id}/count`);
  await getButton(page, /^B12: /).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "count-largest");
  await getButton(page, "Shopping list").click();
  await captureScreenshot(page, "shopping-long-name");
});

test("shopping list", async ({ page }) => {
  await page.goto("/shopping-list");
  await getText(page, "No patterns yet").waitFor();
  await captureScreenshot(page, "shopping-no-patterns");

  await seedPatterns(page, patterns);
  await page.goto("/shopping-list");
  await getButton(page, "Choose patterns").waitFor();
  await captureScreenshot(page, "shopping-empty");
  await getButton(page, "Choose patterns").click();
  await getButton(page, /^Toadstool/).click();
  await getButton(page, /^Autumn fox/).click();
  await captureScreenshot(page, "shopping-patterns");
  await getButton(page, "Done").click();
  await page.getByRole("checkbox").nth(1).click();
  await captureScreenshot(page, "shopping-list");
  await getButton(page, /^.?Bag size/).click();
  await captureScreenshot(page, "shopping-bag-size");
  await closeSheet(page);
  await page.getByRole("checkbox").nth(1).click();
  await getButton(page, "I bought these").click();
  await captureScreenshot(page, "shopping-bought");
  await getButton(page, /^Add .* beads$/).click();
  await captureScreenshot(page, "shopping-done");
});
