import { expect, test, type Page } from "@playwright/test";

import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { createArtGrid, createPattern } from "@/test/createPattern";

import { getButton, getText, readStoredPatterns, seedPatterns, setDiskFull } from "./support/app";
import { chooseMenuItem } from "./support/editor";
import { seedStock } from "./support/stock";

const pattern = createPattern({
  name: "Square",
  ...createArtGrid(Array(5).fill("kkkkk"), { k: "H7" }),
});

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

const WRITES: { name: string; url: string; startWrite: (page: Page) => Promise<void> }[] = [
  {
    name: "a new canvas",
    url: "/",
    startWrite: (page) => pressButtons(page, "New pattern", /^New canvas/, "Create canvas"),
  },
  {
    name: "a duplicate",
    url: `/pattern/${pattern.id}`,
    startWrite: (page) => chooseMenuItem(page, "Duplicate"),
  },
  {
    name: "a new name",
    url: `/pattern/${pattern.id}`,
    async startWrite(page) {
      await chooseMenuItem(page, "Rename");
      await page.getByLabel("Name", { exact: true }).fill("Box");
      await pressButtons(page, "Save name");
    },
  },
  {
    name: "a substitution",
    url: `/pattern/${pattern.id}/count`,
    startWrite: (page) => pressButtons(page, /^H7: /, "Use H6"),
  },
  {
    name: "a kit",
    url: "/stock/kit",
    startWrite: (page) => pressButtons(page, "Add to stock"),
  },
  {
    name: "the bag size",
    url: "/shopping-list",
    startWrite: (page) => pressButtons(page, /^Bag size/, "Save"),
  },
  {
    name: "the bead brand",
    url: "/me",
    startWrite: (page) => pressButtons(page, /^Bead brand/, /^Hama/),
  },
  {
    name: "the Usage statistics switch",
    url: "/me",
    startWrite: (page) => page.getByRole("switch", { name: "Usage statistics" }).click(),
  },
];

for (const { name, url, startWrite } of WRITES) {
  test(`on a full disk, ${name} shows a message and leaves the patterns`, async ({ page }) => {
    await seedPatterns(page, [pattern]);
    await seedStock(page, { H6: 100 });
    await page.goto(url);
    await page.getByRole("heading").first().waitFor();
    await setDiskFull(page, true);

    await startWrite(page);

    await expect(getText(page, SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(await readStoredPatterns(page)).toEqual([pattern]);
  });
}
