import { expect, test } from "@playwright/test";

import { PALETTE } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import { EMPTY_CELL } from "@/lib/pattern/grid";
import { drawCartoon, drawPhotoTexture, drawSprite } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { getButton, getText, setDiskFull } from "./support/app";
import { openPicture, previewPicture, saveConversion } from "./support/convert";
import { seedStock } from "./support/stock";

test("a sprite is saved cell for cell, offline", async ({ page, context }) => {
  await previewPicture(page, await drawSprite(SAMPLE_ART["Little whale"], 13));
  await context.setOffline(true);

  expect(await saveConversion(page)).toMatchObject(SAMPLE_ART["Little whale"]);
});

test("a sprite at its original size is saved cell for cell", async ({ page }) => {
  await previewPicture(page, await drawSprite(SAMPLE_ART["Little whale"], 1));

  expect(await saveConversion(page)).toMatchObject(SAMPLE_ART["Little whale"]);
});

test("the preview follows the board preset and the color limit", async ({ page }) => {
  await previewPicture(page, await drawPhotoTexture(3));

  await page.getByRole("radio", { name: "78" }).click();
  await getButton(page, "Decrease color limit").click({ clickCount: 4 });

  await expect(getText(page, "78 × 78 · 20 colors · 6,084 beads")).toBeVisible();
});

test("removing the background leaves empty cells around the subject", async ({ page }) => {
  await previewPicture(page, await drawCartoon());

  await page.getByRole("switch", { name: "Remove background" }).click();

  expect((await saveConversion(page)).cells[0]).toBe(EMPTY_CELL);
});

test("with only owned beads, the stock covers the pattern", async ({ page }) => {
  const quantities = { A8: 200, A5: 150, H7: 300, H2: 400, F2: 20, A10: 100 };
  await seedStock(page, quantities);
  await previewPicture(page, await drawCartoon());

  await page.getByRole("radio", { name: "29" }).click();
  await page.getByRole("radio", { name: "My beads" }).click();

  const beadCounts = countBeads((await saveConversion(page)).cells);
  expect(
    beadCounts.filter(({ colorIndex, count }) => !(count <= quantities[PALETTE[colorIndex].code])),
  ).toEqual([]);
});

test("too few owned beads is explained and cannot be saved", async ({ page }) => {
  await seedStock(page, { A8: 100 });
  await previewPicture(page, await drawCartoon());

  await page.getByRole("radio", { name: "My beads" }).click();

  await expect(getText(page, /needs 2,704 beads, and you own 100/)).toBeVisible();
  await expect(getButton(page, "Save pattern")).toBeDisabled();
});

test("a file that is not an image gets a message", async ({ page }) => {
  await openPicture(page, Buffer.from("not a picture"));
  await expect(getText(page, /isn't a picture Peglight can open/)).toBeVisible();
});

test("a full disk keeps the conversion on screen for another try", async ({ page }) => {
  await previewPicture(page, await drawCartoon());
  await setDiskFull(page, true);
  await getButton(page, "Save pattern").click();
  await expect(getText(page, /^Couldn't save/)).toBeVisible();

  await setDiskFull(page, false);

  expect(await saveConversion(page)).toMatchObject({ width: 52, height: 52 });
});
